import { runInTransaction } from '../models/database.js';
import { setOwnerListingsHidden } from '../models/listingModel.js';
import { markTargetReportsResolved } from '../models/reportModel.js';
import { deleteSuspendedEmail, insertSuspendedEmail } from '../models/suspendedEmailModel.js';
import { clearSuspension, markUserSuspended } from '../models/suspensionModel.js';
import { NotFoundError } from '../utils/apiError.js';
import { computeEmailHmac } from '../utils/hmac.js';
import { recordModerationAction } from './moderationActionService.js';
import { revokeUserSessions } from './sessionService.js';

/** Bars the address by its HMAC, so that deleting the account and signing up again does not end the suspension. */
export async function suspendUser(dependencies, transaction, userId) {
  const { email } = await markUserSuspended(transaction, userId);
  await insertSuspendedEmail(transaction, {
    emailHmac: computeEmailHmac(dependencies.config, email),
    userId,
  });
  await revokeUserSessions(dependencies, transaction, { userId });
  await setOwnerListingsHidden(transaction, { ownerId: userId, isHidden: true });
  await markTargetReportsResolved(transaction, { targetType: 'user', targetId: userId });
}

export function reinstateUser({ pool }, { userId, moderatorId }) {
  return runInTransaction(pool, async (transaction) => {
    const rowCount = await clearSuspension(transaction, userId);
    if (rowCount === 0) {
      throw new NotFoundError('suspended user', userId);
    }
    await deleteSuspendedEmail(transaction, userId);
    await setOwnerListingsHidden(transaction, { ownerId: userId, isHidden: false });
    await recordModerationAction(transaction, {
      moderatorId,
      action: 'reinstate_user',
      targetId: userId,
      authorId: userId,
      recipientId: userId,
    });
  });
}
