import { runInTransaction } from '../models/database.js';
import { isEmailSuspended } from '../models/suspendedEmailModel.js';
import { lockUser, updatePasswordHash, upsertUser } from '../models/userModel.js';
import { ApiError } from '../utils/apiError.js';
import { computeEmailHmac } from '../utils/hmac.js';
import { hashNewPassword, InvalidCredentialsError, verifyCredentials } from './passwordService.js';
import { createSession, revokeUserSessions } from './sessionService.js';
import { consumeSignInCode } from './signInCodeService.js';

async function assertNotSuspended({ config }, transaction, email) {
  if (await isEmailSuspended(transaction, computeEmailHmac(config, email))) {
    throw new ApiError(403, 'account_suspended', 'the account for this email address is suspended', {
      details: { supportEmail: config.supportEmail },
    });
  }
}

/** Creates the account on first use. With a `password`, stores it and revokes the other sessions. */
export async function signInWithCode(dependencies, { email, code, password, clientAddress }) {
  // The password is checked first, so that a rejected password does not consume the code.
  const passwordHash = password ? await hashNewPassword(password) : null;
  const { locale } = await consumeSignInCode(dependencies, { email, code, clientAddress });

  return runInTransaction(dependencies.pool, async (transaction) => {
    const userId = await upsertUser(transaction, { email, locale });
    await assertNotSuspended(dependencies, transaction, email);
    if (passwordHash) {
      await updatePasswordHash(transaction, { userId, passwordHash });
      await revokeUserSessions(dependencies, transaction, { userId });
    }
    return createSession(transaction, userId);
  });
}

export async function signInWithPassword(dependencies, { email, password, clientAddress }) {
  const credentials = await verifyCredentials(dependencies, { email, password, clientAddress });

  return runInTransaction(dependencies.pool, async (transaction) => {
    // The row lock serializes this sign-in with a password change, suspension or deletion.
    const user = await lockUser(transaction, credentials.id);
    await assertNotSuspended(dependencies, transaction, email);
    if (user?.passwordHash !== credentials.passwordHash) {
      throw new InvalidCredentialsError();
    }
    return createSession(transaction, user.id);
  });
}
