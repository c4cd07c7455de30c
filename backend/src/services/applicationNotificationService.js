import { createNotification } from './notificationService.js';

/** Notifies the owner if `actorId` is the professional. Any other actor, such as a moderator, counts as the owner. */
export function notifyCounterpart(dependencies, transaction, { application, actorId, type, details }) {
  const { proId, ownerId } = application;
  return createNotification(dependencies, transaction, {
    ...(actorId === proId ? { userId: ownerId, actorId: proId } : { userId: proId, actorId: ownerId }),
    type,
    details,
    listingId: application.listingId,
    applicationId: application.id,
  });
}
