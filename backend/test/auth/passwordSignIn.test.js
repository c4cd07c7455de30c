import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createAccount, generateEmail } from '../factories/accountFactory.js';
import { setUpBackend } from '../support/setUpBackend.js';

const backend = await setUpBackend();

function signIn(email, password) {
  return backend.api.post('/auth/password').send({ email, password });
}

test('the correct password returns a token for the account', async () => {
  const account = await createAccount(backend, { password: 'amber shears 42' });

  const { token } = (await signIn(account.email, 'amber shears 42')).body;

  const response = await backend.api.get('/me').auth(token, { type: 'bearer' });
  assert.equal(response.body.id, account.id);
});

test('a password matches with decomposed accents', async () => {
  const account = await createAccount(backend, { password: 'peluquería azul' });

  const response = await signIn(account.email, 'peluquería azul'.normalize('NFD'));

  assert.equal(response.status, 200);
});

for (const { description, accountValues } of [
  { description: 'an incorrect password', accountValues: { password: 'amber shears 42' } },
  { description: 'an account without a password', accountValues: {} },
  { description: 'an address without an account', accountValues: { email: generateEmail() } },
]) {
  test(`${description} returns invalid_credentials`, async () => {
    const email = generateEmail();
    await createAccount(backend, { email, ...accountValues });

    const response = await signIn(email, 'incorrect password');

    assert.deepEqual([response.status, response.body.error.code], [401, 'invalid_credentials']);
  });
}
