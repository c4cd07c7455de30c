import { listAllowedActions } from '@chairwell/common/reportActions.js';
import { runInTransaction } from '../models/database.js';
import { listRecentActions } from '../models/moderationActionModel.js';
import { markReportResolved, markTargetReportsResolved } from '../models/reportModel.js';
import { findQueuedReport, lockReport } from '../models/reportQueueModel.js';
import { ApiError, NotFoundError } from '../utils/apiError.js';
import { removeListing } from './listingRemovalService.js';
import { removeMessage } from './messageRemovalService.js';
import { recordModerationAction } from './moderationActionService.js';
import { suspendUser } from './suspensionService.js';

const SANCTIONS = {
  // Applicants see the owner, not the moderator, as the author of their rejection.
  remove_listing: (dependencies, transaction, { targetId, authorId }) =>
    removeListing(dependencies, transaction, { listingId: targetId, actorId: authorId }),
  remove_message: (dependencies, transaction, { targetId }) =>
    removeMessage(dependencies, transaction, targetId),
  suspend_user: (dependencies, transaction, { authorId }) => suspendUser(dependencies, transaction, authorId),
};

/** Returns a report as a moderator sees it, with the recent `authorActions` against its author. */
export async function getReportForReview(database, { reportId, moderatorId }) {
  const report = await findQueuedReport(database, { reportId, moderatorId });
  if (!report) {
    throw new NotFoundError('report', reportId);
  }
  return { ...report, authorActions: await listRecentActions(database, report.authorId) };
}

/** Returns the id of the person affected: the reporter for a dismissal, and otherwise the author. */
async function executeAction(dependencies, transaction, { report, action }) {
  if (action === 'dismiss') {
    const { reporterId } = await markReportResolved(transaction, report.id);
    return reporterId;
  }
  await SANCTIONS[action](dependencies, transaction, report);
  await markTargetReportsResolved(transaction, report);
  return report.authorId;
}

export function applyReportAction(dependencies, { reportId, moderatorId, action }) {
  return runInTransaction(dependencies.pool, async (transaction) => {
    await lockReport(transaction, reportId);
    const report = await getReportForReview(transaction, { reportId, moderatorId });
    if (!listAllowedActions(report).includes(action)) {
      throw new ApiError(
        409,
        'action_not_allowed',
        `action "${action}" is not allowed on report "${reportId}"`,
      );
    }
    const recipientId = await executeAction(dependencies, transaction, { report, action });
    const { targetId, authorId } = report;
    await recordModerationAction(transaction, {
      moderatorId,
      action,
      reportId,
      targetId,
      authorId,
      recipientId,
    });
    return getReportForReview(transaction, { reportId, moderatorId });
  });
}
