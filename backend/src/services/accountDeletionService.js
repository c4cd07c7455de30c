import { markUserDeleted } from '../models/accountDeletionModel.js';
import { runInTransaction } from '../models/database.js';
import { enqueueJob } from '../models/jobModel.js';
import { findCredentials } from '../models/userModel.js';
import { ERASURE_JOB_NAME } from './accountErasureService.js';
import { closeUserApplications } from './applicationClosureService.js';
import { revokeUserSessions } from './sessionService.js';
import { consumeSignInCode } from './signInCodeService.js';

/** Closes and hides the account at once, and queues the erasure of its data. */
export function deleteAccount(dependencies, userId) {
  return runInTransaction(dependencies.pool, async (transaction) => {
    await markUserDeleted(transaction, userId);
    await revokeUserSessions(dependencies, transaction, { userId });
    await closeUserApplications(dependencies, transaction, userId);
    await enqueueJob(transaction, ERASURE_JOB_NAME);
  });
}

/** Needs no session, so a suspended user can call it. Succeeds whether or not `email` has an account. */
export async function deleteAccountByCode(dependencies, { email, code, clientAddress }) {
  await consumeSignInCode(dependencies, { email, code, clientAddress });
  const account = await findCredentials(dependencies.pool, email);
  if (account) {
    await deleteAccount(dependencies, account.id);
  }
}
