import { getBody } from '../support/getBody.js';
import { AUSTIN_COORDINATES, createAccount } from './accountFactory.js';

/** Returns the request PUT /me/profile, for a hairstylist in Austin unless `values` say otherwise. */
export function sendProfile(account, values) {
  return account.api
    .put('/me/profile')
    .send({ displayName: 'Maya Torres', primaryProfession: 'hairstylist', ...AUSTIN_COORDINATES, ...values });
}

export function saveProfile(account, values) {
  return getBody(sendProfile(account, values));
}

/** Returns a signed-in professional with a `profile` in Austin. */
export async function createProfessional(backend, profileValues) {
  const account = await createAccount(backend, { role: 'pro' });
  return { ...account, profile: await saveProfile(account, profileValues) };
}
