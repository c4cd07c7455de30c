import { deleteExpiredQuotaCounters } from '../models/quotaModel.js';
import { deleteExpiredSessions } from '../models/sessionModel.js';
import { deleteExpiredSignInCodes } from '../models/signInCodeModel.js';

async function deleteExpiredAuthRecords({ pool }) {
  await deleteExpiredSessions(pool);
  await deleteExpiredSignInCodes(pool);
  await deleteExpiredQuotaCounters(pool);
}

export const authJobs = [
  { name: 'delete_expired_auth_records', schedule: '20 * * * *', run: deleteExpiredAuthRecords },
];
