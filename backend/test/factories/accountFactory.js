import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import { updatePasswordHash, updateRole, upsertUser } from '../../src/models/userModel.js';
import { hashNewPassword } from '../../src/services/passwordService.js';
import { createSession } from '../../src/services/sessionService.js';

export const AUSTIN_COORDINATES = { lat: 30.2672, lng: -97.7431 };

export function generateEmail() {
  return `user-${randomUUID()}@example.test`;
}

/** Returns `account` with a new session, as on a second phone. Its `api` sends that session's token. */
export async function signInAccount(account) {
  const { token } = await createSession(account.backend.pool, account.id);
  return { ...account, token, api: supertest.agent(account.backend.url).auth(token, { type: 'bearer' }) };
}

/** Returns a signed-in account, `{ backend, id, email, token, api }`, that has not completed setup. */
export async function createAccount(
  backend,
  { email = generateEmail(), role = null, locale = 'en', password } = {},
) {
  const userId = await upsertUser(backend.pool, { email, locale });
  await updateRole(backend.pool, { userId, role });
  if (password) {
    await updatePasswordHash(backend.pool, { userId, passwordHash: await hashNewPassword(password) });
  }
  return signInAccount({ backend, id: userId, email });
}
