import { eraseOwnerText, lockActiveApplications } from '../models/applicationModel.js';
import { notifyCounterparts } from './applicationNotificationService.js';
import { transitionApplications } from './applicationStatusService.js';

/** Rejects the active applications to a locked listing. */
export async function closeListingApplications(dependencies, transaction, { listingId, actorId }) {
  const applications = await lockActiveApplications(transaction, { listingId });
  await transitionApplications(dependencies, transaction, { applications, status: 'rejected', actorId });
}

/** For account deletion: withdraws the applications that `userId` sent, and rejects those that it received. */
export async function closeUserApplications(dependencies, transaction, userId) {
  const applications = await lockActiveApplications(transaction, { userId });
  await eraseOwnerText(transaction, userId);
  await transitionApplications(dependencies, transaction, {
    applications: applications.filter(({ proId }) => proId === userId),
    status: 'withdrawn',
    actorId: userId,
  });
  await transitionApplications(dependencies, transaction, {
    applications: applications.filter(({ ownerId }) => ownerId === userId),
    status: 'rejected',
    actorId: userId,
  });
}

/** Tells each professional with an active application that the listing has ended. */
export async function notifyWaitingApplicants(dependencies, transaction, listingId) {
  const applications = await lockActiveApplications(transaction, { listingId });
  await notifyCounterparts(dependencies, transaction, { applications, type: 'listing_ended' });
}
