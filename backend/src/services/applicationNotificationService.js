import { createNotifications } from './notificationService.js';

/** The recipient is the owner if `actorId` is the professional. Any other actor, such as a moderator, counts as the owner. */
function buildRecipient({ id: applicationId, listingId, proId, ownerId }, actorId) {
  return actorId === proId
    ? { userId: ownerId, actorId: proId, listingId, applicationId }
    : { userId: proId, actorId: ownerId, listingId, applicationId };
}

export function notifyCounterparts(dependencies, transaction, { applications, actorId, type, details }) {
  const recipients = applications.map((application) => buildRecipient(application, actorId));
  return createNotifications(dependencies, transaction, { type, details, recipients });
}

export function notifyCounterpart(dependencies, transaction, { application, ...values }) {
  return notifyCounterparts(dependencies, transaction, { ...values, applications: [application] });
}
