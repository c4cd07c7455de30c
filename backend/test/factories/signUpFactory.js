import supertest from 'supertest';
import { getBody } from '../support/getBody.js';
import { AUSTIN_COORDINATES, generateEmail } from './accountFactory.js';
import { createBusiness } from './listingFactory.js';

// These factories use only HTTP and `server.inbox`, so `server` can be the real backend or the fake API.

export function createApiClient(server, token) {
  return token ? supertest.agent(server.url).auth(token, { type: 'bearer' }) : supertest(server.url);
}

export async function signUpAccount(server, { role, password } = {}) {
  const email = generateEmail();
  await getBody(createApiClient(server).post('/auth/code/request').send({ email }));
  const code = server.inbox.getLatestCode(email);
  const { token, user } = await getBody(
    createApiClient(server).post('/auth/code/verify').send({ email, code, password }),
  );
  const api = createApiClient(server, token);
  if (role) {
    await getBody(api.put('/me/role').send({ role }));
  }
  return { id: user.id, email, token, api };
}

export async function signUpProfessional(server) {
  const account = await signUpAccount(server, { role: 'pro' });
  const profile = { displayName: 'Maya Torres', primaryProfession: 'hairstylist', ...AUSTIN_COORDINATES };
  return { ...account, profile: await getBody(account.api.put('/me/profile').send(profile)) };
}

export async function signUpOwner(server, businessValues) {
  const account = await signUpAccount(server, { role: 'owner' });
  return { ...account, business: await createBusiness(account, businessValues) };
}
