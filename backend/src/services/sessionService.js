import { createHash, randomBytes } from 'node:crypto';
import * as sessionModel from '../models/sessionModel.js';
import { findUser } from '../models/userModel.js';
import { ApiError } from '../utils/apiError.js';

const TOKEN_BYTES = 32;

export function hashSessionToken(token) {
  return createHash('sha256').update(token).digest();
}

/** Returns `{ token, user }`. Only the token's hash is stored. */
export async function createSession(database, userId) {
  const token = randomBytes(TOKEN_BYTES).toString('base64url');
  await sessionModel.insertSession(database, { userId, tokenHash: hashSessionToken(token) });
  return { token, user: await findUser(database, userId) };
}

export async function authenticateToken({ pool }, token) {
  const user =
    typeof token === 'string' && (await sessionModel.findSessionUser(pool, hashSessionToken(token)));
  if (!user) {
    throw new ApiError(401, 'invalid_session', 'session token is missing, expired or revoked');
  }
  if (user.needsRenewal) {
    await sessionModel.renewSession(pool, user.sessionId);
  }
  return user;
}

export async function revokeSession({ pool, eventPublisher }, sessionId) {
  await sessionModel.deleteSession(pool, sessionId);
  eventPublisher.disconnectSession(sessionId);
}

/** Revokes every session of `userId` other than `exceptSessionId`, and closes their sockets after the commit. */
export async function revokeUserSessions({ eventPublisher }, transaction, { userId, exceptSessionId }) {
  const sessions = await sessionModel.deleteUserSessions(transaction, { userId, exceptSessionId });
  transaction.afterCommit(() => sessions.forEach((session) => eventPublisher.disconnectSession(session.id)));
}
