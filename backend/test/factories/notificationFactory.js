import { runInTransaction } from '../../src/models/database.js';
import { createNotification } from '../../src/services/notificationService.js';

/** Stores and publishes a notification for `account`. `values` are those of `createNotification`. */
export function createInboxNotification({ backend, id }, values) {
  return runInTransaction(backend.pool, (transaction) =>
    createNotification(backend.dependencies, transaction, { userId: id, ...values }),
  );
}

export function createWaitingReminder(account, applicantCount = 1) {
  return createInboxNotification(account, { type: 'applicants_waiting', details: { count: applicantCount } });
}

export function createSearchMatch(account, listing) {
  return createInboxNotification(account, {
    type: 'saved_search_match',
    listingId: listing.id,
    actorId: listing.ownerId,
  });
}
