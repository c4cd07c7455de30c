import { isEqual } from 'date-fns/isEqual';
import { isFuture } from 'date-fns/isFuture';
import { writeStatusChanges } from '../models/applicationModel.js';
import { findInterview, replaceInterview, updateInterviewStart } from '../models/interviewModel.js';
import { findReadableListing } from '../models/listingReadModel.js';
import { ApiError } from '../utils/apiError.js';
import { modifyApplication } from './applicationAccessService.js';
import { notifyCounterpart } from './applicationNotificationService.js';
import { assertTransitionAllowed } from './applicationStatusService.js';
import { queueCalendarInvitations } from './calendarInvitationService.js';
import { cancelUpcomingInterviews } from './interviewCancellationService.js';

/** Replaces any earlier interview with `proposal`, and sets the status "interview". */
export function proposeInterview(dependencies, { applicationId, actorId, proposal }) {
  const access = { applicationId, actorId, requiredRole: 'owner' };
  return modifyApplication(dependencies, access, async (transaction, application) => {
    if (application.status !== 'interview') {
      assertTransitionAllowed({ application, status: 'interview', actorId });
      // interview_proposed is the notification for this status change.
      await writeStatusChanges(transaction, {
        applicationIds: [applicationId],
        status: 'interview',
        actorId,
      });
    }
    await cancelUpcomingInterviews(dependencies, transaction, { applications: [application], actorId });
    await replaceInterview(transaction, { application, ...proposal });
    await notifyCounterpart(dependencies, transaction, { application, actorId, type: 'interview_proposed' });
  });
}

function isTimeSelectable(interview, startsAt) {
  return (
    interview?.startsAt === null &&
    isFuture(startsAt) &&
    interview.proposedTimes.some((proposedTime) => isEqual(proposedTime, startsAt))
  );
}

async function announceSchedule(dependencies, transaction, { application, interview }) {
  for (const actorId of [application.proId, application.ownerId]) {
    await notifyCounterpart(dependencies, transaction, {
      application,
      actorId,
      type: 'interview_scheduled',
      details: { startsAt: interview.startsAt },
    });
  }
  await queueCalendarInvitations(transaction, {
    application,
    interview,
    actorId: application.proId,
    method: 'REQUEST',
  });
}

/** Schedules the interview at one of its proposed times. Repeating the scheduled time changes nothing. */
export function scheduleInterview(dependencies, { applicationId, actorId, startsAt }) {
  const access = { applicationId, actorId, requiredRole: 'pro' };
  return modifyApplication(dependencies, access, async (transaction, application) => {
    const proposal = await findInterview(transaction, applicationId);
    if (proposal?.startsAt && isEqual(proposal.startsAt, startsAt)) {
      return;
    }
    // A block or the owner's suspension hides the listing. Both are silent, so they have no error of their own.
    const listing = await findReadableListing(transaction, {
      listingId: application.listingId,
      viewerId: actorId,
    });
    if (!listing || !isTimeSelectable(proposal, startsAt)) {
      const message = `startsAt "${startsAt.toISOString()}" is not a future time of a pending proposal`;
      throw new ApiError(409, 'interview_time_unavailable', message);
    }
    const interview = await updateInterviewStart(transaction, { interviewId: proposal.id, startsAt });
    await announceSchedule(dependencies, transaction, { application, interview });
  });
}
