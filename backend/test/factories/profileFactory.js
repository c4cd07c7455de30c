import { getBody } from '../support/getBody.js';
import { AUSTIN_COORDINATES, createAccount } from './accountFactory.js';

/** Returns a signed-in professional with a `profile` in Austin. */
export async function createProfessional(backend, profileValues) {
  const account = await createAccount(backend, { role: 'pro' });
  const values = {
    displayName: 'Maya Torres',
    primaryProfession: 'hairstylist',
    ...AUSTIN_COORDINATES,
    ...profileValues,
  };
  return { ...account, profile: await getBody(account.api.put('/me/profile').send(values)) };
}
