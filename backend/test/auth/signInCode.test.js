import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createAccount, generateEmail } from '../factories/accountFactory.js';
import { setUpBackend } from '../support/setUpBackend.js';

const backend = await setUpBackend({ environment: { LOG_LEVEL: 'silent' } });

async function requestCode(email = generateEmail()) {
  await backend.api.post('/auth/code/request').send({ email }).expect(204);
  return { email, code: backend.inbox.getLatestCode(email) };
}

function verifyCode(body) {
  return backend.api.post('/auth/code/verify').send(body);
}

function sendIncorrectCodes({ email, code }, attemptCount) {
  const incorrectCode = code === '000000' ? '111111' : '000000';
  return Promise.all(Array.from({ length: attemptCount }, () => verifyCode({ email, code: incorrectCode })));
}

test('the first verified code creates an account without a role', async () => {
  const { email, code } = await requestCode();

  const { user } = (await verifyCode({ email, code })).body;

  assert.deepEqual({ email: user.email, role: user.role }, { email, role: null });
});

test('a verified code signs in to the existing account, whatever the case of the address', async () => {
  const account = await createAccount(backend, { email: 'maya@example.test' });
  const { code } = await requestCode('maya@example.test');

  const response = await verifyCode({ email: ' Maya@Example.TEST ', code });

  assert.equal(response.body.user.id, account.id);
});

test('a code is accepted with a space between its digits', async () => {
  const { email, code } = await requestCode();

  const response = await verifyCode({ email, code: `${code.slice(0, 3)} ${code.slice(3)}` });

  assert.equal(response.status, 200);
});

test('concurrent requests with one code create one session', async () => {
  const credentials = await requestCode();

  const responses = await Promise.all([1, 2, 3].map(() => verifyCode(credentials)));

  assert.deepEqual(responses.map((response) => response.status).sort(), [200, 401, 401]);
});

for (const { failureCount, expectedStatus } of [
  { failureCount: 4, expectedStatus: 200 },
  { failureCount: 5, expectedStatus: 401 },
]) {
  test(`the correct code returns ${expectedStatus} after ${failureCount} failed attempts`, async () => {
    const { email, code } = await requestCode();
    await sendIncorrectCodes({ email, code }, failureCount);

    const response = await verifyCode({ email, code });

    assert.equal(response.status, expectedStatus);
  });
}

test('a new code works after 5 failed attempts at the earlier one', async () => {
  const { email, code } = await requestCode();
  await sendIncorrectCodes({ email, code }, 5);

  const response = await verifyCode(await requestCode(email));

  assert.equal(response.status, 200);
});

test('a newer request invalidates the earlier code', async () => {
  const { email, code } = await requestCode();
  await requestCode(email);

  const response = await verifyCode({ email, code });

  assert.equal(response.body.error.code, 'invalid_code');
});

test('a code expires after 10 minutes', async () => {
  const credentials = await requestCode();
  await backend.pool.query("UPDATE sign_in_codes SET expires_at = expires_at - interval '10 minutes'");

  const response = await verifyCode(credentials);

  assert.equal(response.body.error.code, 'invalid_code');
});

for (const { password, expectedCode } of [
  { password: 'short', expectedCode: 'too_short' },
  { password: 'x'.repeat(129), expectedCode: 'too_long' },
  { password: 'Password1', expectedCode: 'common_password' },
]) {
  test(`a new password is rejected as ${expectedCode}`, async () => {
    const credentials = await requestCode();

    const response = await verifyCode({ ...credentials, password });

    assert.equal(response.body.error.fields.password.code, expectedCode);
  });
}

test('a rejected password does not consume the code', async () => {
  const credentials = await requestCode();
  await verifyCode({ ...credentials, password: 'password1' }).expect(400);

  const response = await verifyCode({ ...credentials, password: 'amber shears 42' });

  assert.equal(response.status, 200);
});

test('a code without a password keeps the other sessions', async () => {
  const account = await createAccount(backend);

  await verifyCode(await requestCode(account.email)).expect(200);

  assert.equal((await account.api.get('/me')).status, 200);
});

test('a code without a password keeps the stored password', async () => {
  const { email } = await createAccount(backend, { password: 'amber shears 42' });

  await verifyCode(await requestCode(email)).expect(200);

  const response = await backend.api.post('/auth/password').send({ email, password: 'amber shears 42' });
  assert.equal(response.status, 200);
});

test('setting a password revokes the other sessions', async () => {
  const account = await createAccount(backend);
  const credentials = await requestCode(account.email);

  await verifyCode({ ...credentials, password: 'amber shears 42' });

  assert.equal((await account.api.get('/me')).status, 401);
});

for (const { locale, expectedSubject } of [
  { locale: 'es', expectedSubject: 'Tu código de Chairwell' },
  { locale: 'es-MX', expectedSubject: 'Tu código de Chairwell' },
  { locale: 'fr', expectedSubject: 'Your Chairwell code' },
]) {
  test(`the code email for the locale "${locale}" has the subject "${expectedSubject}"`, async () => {
    const email = generateEmail();

    await backend.api.post('/auth/code/request').send({ email, locale });

    assert.equal(backend.inbox.listMessages(email)[0].subject, expectedSubject);
  });
}

test('POST /auth/code/request returns 503 when SMTP is unavailable', async (context) => {
  backend.inbox.setAvailable(false);
  context.after(() => backend.inbox.setAvailable(true));

  const response = await backend.api.post('/auth/code/request').send({ email: generateEmail() });

  assert.equal(response.status, 503);
});

test('requests during an SMTP outage do not count toward the limit of 5 codes', async (context) => {
  const email = generateEmail();
  backend.inbox.setAvailable(false);
  context.after(() => backend.inbox.setAvailable(true));
  await Promise.all(
    Array.from({ length: 5 }, () => backend.api.post('/auth/code/request').send({ email }).expect(503)),
  );
  backend.inbox.setAvailable(true);

  const response = await backend.api.post('/auth/code/request').send({ email });

  assert.equal(response.status, 204);
});
