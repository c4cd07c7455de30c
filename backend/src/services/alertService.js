import * as alertModel from '../models/alertModel.js';
import { runInTransaction } from '../models/database.js';
import { enqueueJob } from '../models/jobModel.js';
import { createNotifications } from './notificationService.js';

export const ALERT_JOB_NAME = 'send_listing_alerts';

/** Defers matching to a job, so that publishing takes the same time with any number of saved searches. */
export async function scheduleListingAlerts(transaction, listingId) {
  await alertModel.insertPendingAlert(transaction, listingId);
  await enqueueJob(transaction, ALERT_JOB_NAME);
}

/** Returns false if no listing was pending. */
function sendNextListingAlerts(dependencies) {
  return runInTransaction(dependencies.pool, async (transaction) => {
    const listing = await alertModel.claimPendingListing(transaction);
    if (!listing) {
      return false;
    }
    const userIds = await alertModel.insertSentAlerts(transaction, listing);
    await createNotifications(dependencies, transaction, {
      type: 'saved_search_match',
      recipients: userIds.map((userId) => ({ userId, actorId: listing.ownerId, listingId: listing.id })),
    });
    return true;
  });
}

export async function sendPendingAlerts(dependencies) {
  let hasPendingListing = true;
  while (hasPendingListing) {
    hasPendingListing = await sendNextListingAlerts(dependencies);
  }
}
