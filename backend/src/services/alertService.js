import * as alertModel from '../models/alertModel.js';
import { enqueueJob } from '../models/jobModel.js';

export const ALERT_JOB_NAME = 'send_listing_alerts';

/** Defers matching to a job, so that publishing takes the same time with any number of saved searches. */
export async function scheduleListingAlerts(transaction, listingId) {
  await alertModel.insertPendingAlert(transaction, listingId);
  await enqueueJob(transaction, ALERT_JOB_NAME);
}
