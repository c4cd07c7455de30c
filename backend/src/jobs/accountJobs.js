import { eraseDeletedAccounts, ERASURE_JOB_NAME } from '../services/accountErasureService.js';

export const accountJobs = [{ name: ERASURE_JOB_NAME, schedule: '*/5 * * * *', run: eraseDeletedAccounts }];
