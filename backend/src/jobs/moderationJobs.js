import { deleteExpiredReports } from '../models/reportModel.js';
import { MODERATION_EMAIL_JOB_NAME, sendModerationEmails } from '../services/moderationActionService.js';

export const moderationJobs = [
  { name: MODERATION_EMAIL_JOB_NAME, schedule: '* * * * *', run: sendModerationEmails },
  { name: 'delete_expired_reports', schedule: '40 * * * *', run: ({ pool }) => deleteExpiredReports(pool) },
];
