import { isPairBlocked } from '../models/blockModel.js';
import {
  deleteCalendarInvitation,
  insertCalendarInvitations,
  lockNextCalendarInvitation,
} from '../models/calendarInvitationModel.js';
import { runInTransaction } from '../models/database.js';
import { enqueueJob } from '../models/jobModel.js';
import { buildCalendarEmail } from '../views/calendarEmail.js';
import { attemptEmailDelivery } from './emailDeliveryService.js';

export const CALENDAR_JOB_NAME = 'send_calendar_invitations';

/** Queues an email with the iTIP `method` for both participants. Under a block, only `actorId` receives it. */
export async function queueCalendarInvitations(transaction, { application, interview, actorId, method }) {
  const participantIds = [application.proId, application.ownerId];
  const isBlocked = await isPairBlocked(transaction, ...participantIds);
  const recipientIds = participantIds.filter((userId) => !isBlocked || userId === actorId);
  await insertCalendarInvitations(transaction, { recipientIds, method, application, interview });
  await enqueueJob(transaction, CALENDAR_JOB_NAME);
}

/** Returns false if the invitation must be attempted again. A deleted recipient has no `email`. */
async function deliverInvitation(dependencies, invitation) {
  return (
    !invitation.email ||
    attemptEmailDelivery(dependencies, buildCalendarEmail(dependencies.config, invitation))
  );
}

function sendNextInvitation(dependencies, afterId) {
  return runInTransaction(dependencies.pool, async (transaction) => {
    const invitation = await lockNextCalendarInvitation(transaction, afterId);
    if (invitation && (await deliverInvitation(dependencies, invitation))) {
      await deleteCalendarInvitation(transaction, invitation.id);
    }
    return invitation?.id;
  });
}

export async function sendCalendarInvitations(dependencies) {
  let lastId = 0;
  while (lastId !== undefined) {
    lastId = await sendNextInvitation(dependencies, lastId);
  }
}
