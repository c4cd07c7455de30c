import { accountJobs } from './accountJobs.js';
import { alertJobs } from './alertJobs.js';
import { applicationJobs } from './applicationJobs.js';
import { authJobs } from './authJobs.js';
import { listingJobs } from './listingJobs.js';
import { mediaJobs } from './mediaJobs.js';
import { moderationJobs } from './moderationJobs.js';
import { notificationJobs } from './notificationJobs.js';

/**
 * A job is `{ name, schedule, run(dependencies) }`, where `schedule` is a cron expression in UTC. Jobs take
 * no payload and are idempotent: pending work is a state in our own tables, so a killed process loses none.
 */
export const JOBS = [
  ...accountJobs,
  ...alertJobs,
  ...applicationJobs,
  ...authJobs,
  ...listingJobs,
  ...mediaJobs,
  ...moderationJobs,
  ...notificationJobs,
];
