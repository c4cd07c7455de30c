import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createAccount, generateEmail } from '../factories/accountFactory.js';
import { setUpBackend } from '../support/setUpBackend.js';

const backend = await setUpBackend({ environment: { TRUST_PROXY_HOPS: '1' } });

function postFromAddress(clientAddress, path, body) {
  return backend.api.post(path).set('X-Forwarded-For', clientAddress).send(body);
}

async function countAllowedRequests(requestCount, sendRequest) {
  const responses = await Promise.all(Array.from({ length: requestCount }, (_, index) => sendRequest(index)));
  return responses.filter((response) => response.status !== 429).length;
}

for (const { path, body, limit } of [
  { path: '/auth/code/request', body: {}, limit: 5 },
  { path: '/auth/code/verify', body: { code: '123456' }, limit: 20 },
  { path: '/auth/password', body: { password: 'incorrect password' }, limit: 10 },
]) {
  test(`${path} allows ${limit} attempts per email address from one client`, async () => {
    const email = generateEmail();

    const allowedCount = await countAllowedRequests(limit + 2, () =>
      postFromAddress('127.0.1.1', path, { email, ...body }),
    );

    assert.equal(allowedCount, limit);
  });

  test(`${path} allows ${limit * 3} attempts per email address from all clients`, async () => {
    const email = generateEmail();

    const allowedCount = await countAllowedRequests(limit * 3 + 2, (index) =>
      postFromAddress(`127.0.2.${index}`, path, { email, ...body }),
    );

    assert.equal(allowedCount, limit * 3);
  });
}

test('successful sign-ins do not count as password failures', async () => {
  const credentials = { email: generateEmail(), password: 'amber shears 42' };
  await createAccount(backend, credentials);
  await countAllowedRequests(10, () => postFromAddress('127.0.3.1', '/auth/password', credentials));

  const response = await postFromAddress('127.0.3.1', '/auth/password', credentials);

  assert.equal(response.status, 200);
});

test('failures from one client do not lock the account for other clients', async () => {
  const { email } = await createAccount(backend, { password: 'amber shears 42' });
  await countAllowedRequests(40, () =>
    postFromAddress('127.0.4.1', '/auth/password', { email, password: 'incorrect' }),
  );

  const response = await postFromAddress('127.0.4.2', '/auth/password', {
    email,
    password: 'amber shears 42',
  });

  assert.equal(response.status, 200);
});

test('a client may send 300 auth requests an hour', async () => {
  const allowedCount = await countAllowedRequests(302, () =>
    postFromAddress('127.0.5.1', '/auth/password', {}),
  );

  assert.equal(allowedCount, 300);
});

test('an account may send 600 API requests a minute', async () => {
  const account = await createAccount(backend);

  const allowedCount = await countAllowedRequests(602, () => account.api.get('/me'));

  assert.equal(allowedCount, 600);
});

test('a 429 response has a Retry-After header', async () => {
  const body = { email: generateEmail() };
  await countAllowedRequests(5, () => postFromAddress('127.0.6.1', '/auth/code/request', body));

  const response = await postFromAddress('127.0.6.1', '/auth/code/request', body);

  assert.match(response.headers['retry-after'], /^[1-9]\d*$/);
});
