import { runInTransaction } from '../models/database.js';
import { markListingBatchExpired, markListingBatchReminded } from '../models/listingExpiryModel.js';
import { notifyWaitingApplicants } from './applicationClosureService.js';
import { createNotification } from './notificationService.js';

/** Calls `markBatch` until it returns no listing. Each batch commits together with its notifications. */
async function processListingBatches(pool, markBatch, sendNotifications) {
  let listingCount;
  do {
    listingCount = await runInTransaction(pool, async (transaction) => {
      const listings = await markBatch(transaction);
      for (const listing of listings.filter(({ isHidden }) => !isHidden)) {
        await sendNotifications(transaction, { userId: listing.ownerId, listingId: listing.id });
      }
      return listings.length;
    });
  } while (listingCount > 0);
}

export function expireListings(dependencies) {
  return processListingBatches(dependencies.pool, markListingBatchExpired, async (transaction, values) => {
    await createNotification(dependencies, transaction, { ...values, type: 'listing_expired' });
    await notifyWaitingApplicants(dependencies, transaction, values.listingId);
  });
}

export function sendExpiryReminders(dependencies) {
  return processListingBatches(dependencies.pool, markListingBatchReminded, (transaction, values) =>
    createNotification(dependencies, transaction, { ...values, type: 'listing_expiring' }),
  );
}
