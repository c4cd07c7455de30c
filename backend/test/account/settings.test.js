import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { createAccount, signInAccount } from '../factories/accountFactory.js';
import { createApplicationContext, createJobContext } from '../factories/applicationFactory.js';
import { createBlock } from '../factories/chatFactory.js';
import { createProfessional } from '../factories/profileFactory.js';
import { getBody } from '../support/getBody.js';
import { setUpBackend } from '../support/setUpBackend.js';

const backend = await setUpBackend();

test('GET /me returns the User entity', async () => {
  const { api, id, email } = await createAccount(backend, { role: 'pro' });

  const { createdAt, ...user } = await getBody(api.get('/me'));

  assert.equal(new Date(createdAt).toISOString(), createdAt);
  assert.deepEqual(user, {
    id,
    email,
    role: 'pro',
    locale: 'en',
    theme: 'system',
    unit: 'mi',
    notificationSettings: {},
    deletedAt: null,
    hasPassword: false,
    isModerator: false,
    isSetupComplete: false,
  });
});

describe('PATCH /me', () => {
  for (const [name, value] of [
    ['locale', 'vi'],
    ['theme', 'dark'],
    ['unit', 'km'],
  ]) {
    test(`${name} follows the account to another device`, async () => {
      const account = await createAccount(backend);

      await account.api.patch('/me').send({ [name]: value });

      const secondDevice = await signInAccount(account);
      assert.equal((await getBody(secondDevice.api.get('/me')))[name], value);
    });
  }

  test('changing one notification category keeps the others', async () => {
    const { api } = await createAccount(backend);
    const messages = { device: true, email: false };
    const alerts = { device: false, email: false };
    await api.patch('/me').send({ notificationSettings: { messages } });

    const user = await getBody(api.patch('/me').send({ notificationSettings: { alerts } }));

    assert.deepEqual(user.notificationSettings, { messages, alerts });
  });

  for (const body of [{ locale: 'fr' }, { theme: null }, { notificationSettings: { messages: true } }]) {
    test(`rejects ${JSON.stringify(body)}`, async () => {
      const { api } = await createAccount(backend);

      assert.equal((await api.patch('/me').send(body)).status, 400);
    });
  }

  test('ignores role and isModerator', async () => {
    const { api } = await createAccount(backend, { role: 'pro' });

    const { role, isModerator } = await getBody(api.patch('/me').send({ role: 'owner', isModerator: true }));

    assert.deepEqual({ role, isModerator }, { role: 'pro', isModerator: false });
  });
});

describe('PUT /me/role', () => {
  function requestRole(account, role) {
    return account.api.put('/me/role').send({ role });
  }

  function setListingStatus(owner, listing, status) {
    return getBody(owner.api.put(`/listings/${listing.id}/status`).send({ status, keepApplications: true }));
  }

  test('a new role needs its own setup', async () => {
    const professional = await createProfessional(backend);

    assert.equal((await getBody(requestRole(professional, 'owner'))).isSetupComplete, false);
  });

  test('switching back restores the earlier setup', async () => {
    const professional = await createProfessional(backend);
    await getBody(requestRole(professional, 'owner'));

    assert.equal((await getBody(requestRole(professional, 'pro'))).isSetupComplete, true);
  });

  for (const [status, expectedStatus] of [
    ['active', 409],
    ['paused', 409],
    ['closed', 200],
  ]) {
    test(`returns ${expectedStatus} to an owner whose listing is ${status}`, async () => {
      const { owner, listing } = await createJobContext(backend);
      await setListingStatus(owner, listing, status);

      assert.equal((await requestRole(owner, 'pro')).status, expectedStatus);
    });
  }

  for (const [status, expectedStatus] of [
    ['submitted', 409],
    ['offered', 409],
    ['hired', 200],
    ['withdrawn', 200],
  ]) {
    test(`returns ${expectedStatus} to a professional whose application is ${status}`, async () => {
      const { professional } = await createApplicationContext(backend, status);

      assert.equal((await requestRole(professional, 'owner')).status, expectedStatus);
    });
  }

  test('a refusal counts the received applications that block it', async () => {
    const { owner, listing } = await createApplicationContext(backend);
    await setListingStatus(owner, listing, 'closed');

    const { body } = await requestRole(owner, 'pro');

    assert.deepEqual(body.error.details, { openListingCount: 0, activeApplicationCount: 1 });
  });

  test('an application from a blocked user does not block the owner', async () => {
    const { professional, owner, listing } = await createApplicationContext(backend);
    await setListingStatus(owner, listing, 'closed');
    await createBlock(owner, professional);

    assert.equal((await requestRole(owner, 'pro')).status, 200);
  });

  test('repeating the current role is allowed despite an open listing', async () => {
    const { owner } = await createJobContext(backend);

    assert.equal((await requestRole(owner, 'owner')).status, 200);
  });

  test('of a concurrent switch and application, exactly one succeeds', async () => {
    const { professional, listing } = await createJobContext(backend);

    const responses = await Promise.all([
      requestRole(professional, 'owner'),
      professional.api.post(`/listings/${listing.id}/applications`),
    ]);

    assert.equal(responses.filter((response) => response.ok).length, 1);
  });
});

describe('PUT /me/password', () => {
  const currentPassword = 'amber shears 42';
  const password = 'navy clippers 77';

  test('the new password signs in', async () => {
    const { api, email } = await createAccount(backend, { password: currentPassword });

    await api.put('/me/password').send({ currentPassword, password });

    assert.equal((await backend.api.post('/auth/password').send({ email, password })).status, 200);
  });

  test('revokes only the other sessions', async () => {
    const account = await createAccount(backend, { password: currentPassword });
    const secondDevice = await signInAccount(account);

    await account.api.put('/me/password').send({ currentPassword, password });

    assert.equal((await account.api.get('/me')).status, 200);
    assert.equal((await secondDevice.api.get('/me')).status, 401);
  });

  test('an account without a password needs no currentPassword', async () => {
    const { api } = await createAccount(backend);

    await api.put('/me/password').send({ password });

    assert.equal((await getBody(api.get('/me'))).hasPassword, true);
  });

  for (const [fieldName, expectedCode, body] of [
    ['currentPassword', 'incorrect_password', { currentPassword: 'incorrect', password }],
    ['currentPassword', 'required', { password }],
    ['password', 'common_password', { currentPassword, password: 'password' }],
    ['password', 'too_short', { currentPassword, password: 'short' }],
  ]) {
    test(`returns 400 with ${expectedCode} on ${fieldName}`, async () => {
      const { api } = await createAccount(backend, { password: currentPassword });

      const response = await api.put('/me/password').send(body);

      assert.equal(response.status, 400);
      assert.equal(response.body.error.fields[fieldName].code, expectedCode);
    });
  }

  test('returns 429 after 10 incorrect values of currentPassword', async () => {
    const { api } = await createAccount(backend, { password: currentPassword });
    for (let attempt = 0; attempt < 10; attempt += 1) {
      await api.put('/me/password').send({ currentPassword: 'incorrect', password });
    }

    assert.equal((await api.put('/me/password').send({ currentPassword, password })).status, 429);
  });
});
