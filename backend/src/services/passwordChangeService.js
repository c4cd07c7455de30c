import { runInTransaction } from '../models/database.js';
import { lockUser, updatePasswordHash } from '../models/userModel.js';
import { ValidationError } from '../utils/apiError.js';
import { hashNewPassword, InvalidCredentialsError, verifyCredentials } from './passwordService.js';
import { revokeUserSessions } from './sessionService.js';

// A 400, because the app ends its session on a 401.
class IncorrectPasswordError extends ValidationError {
  constructor() {
    super({ currentPassword: { code: 'incorrect_password', message: 'currentPassword is incorrect' } });
  }
}

async function getVerifiedPasswordHash(dependencies, credentials) {
  try {
    const { passwordHash } = await verifyCredentials(dependencies, credentials);
    return passwordHash;
  } catch (error) {
    throw error instanceof InvalidCredentialsError ? new IncorrectPasswordError() : error;
  }
}

/** Stores `password`, and revokes every session of `user` other than `sessionId`. */
export async function changePassword(
  dependencies,
  { user, sessionId, currentPassword, password, clientAddress },
) {
  const verifiedHash = user.hasPassword
    ? await getVerifiedPasswordHash(dependencies, {
        email: user.email,
        password: currentPassword,
        clientAddress,
      })
    : null;
  const passwordHash = await hashNewPassword(password);

  await runInTransaction(dependencies.pool, async (transaction) => {
    // A password reset that committed after the verification must not be overwritten.
    const lockedUser = await lockUser(transaction, user.id);
    if (lockedUser?.passwordHash !== verifiedHash) {
      throw new IncorrectPasswordError();
    }
    await updatePasswordHash(transaction, { userId: user.id, passwordHash });
    await revokeUserSessions(dependencies, transaction, { userId: user.id, exceptSessionId: sessionId });
  });
}
