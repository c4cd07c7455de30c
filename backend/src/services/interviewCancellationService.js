import { deleteUpcomingInterviews } from '../models/interviewModel.js';
import { modifyApplication } from './applicationAccessService.js';
import { notifyCounterpart } from './applicationNotificationService.js';
import { queueCalendarInvitations } from './calendarInvitationService.js';

async function announceCancellation(dependencies, transaction, { application, interview, actorId }) {
  await notifyCounterpart(dependencies, transaction, { application, actorId, type: 'interview_cancelled' });
  if (interview.startsAt) {
    await queueCalendarInvitations(transaction, { application, interview, actorId, method: 'CANCEL' });
  }
}

/** Cancels as a side effect of a change that has its own notification, so a mere proposal is deleted silently. */
export async function cancelUpcomingInterviews(dependencies, transaction, { applications, actorId }) {
  const applicationsById = new Map(applications.map((application) => [application.id, application]));
  const interviews = await deleteUpcomingInterviews(transaction, [...applicationsById.keys()]);
  for (const interview of interviews.filter(({ startsAt }) => startsAt)) {
    const application = applicationsById.get(interview.applicationId);
    await announceCancellation(dependencies, transaction, { application, interview, actorId });
  }
}

/** Lets either participant cancel a proposal or a future interview. The application keeps its status. */
export function cancelInterview(dependencies, { applicationId, actorId }) {
  return modifyApplication(dependencies, { applicationId, actorId }, async (transaction, application) => {
    const [interview] = await deleteUpcomingInterviews(transaction, [applicationId]);
    if (interview) {
      await announceCancellation(dependencies, transaction, { application, interview, actorId });
    }
  });
}
