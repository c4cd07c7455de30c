import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createAccount, signInAccount } from '../factories/accountFactory.js';
import { setUpBackend } from '../support/setUpBackend.js';
import { connectSocket, waitForEvent } from '../support/testSocket.js';

const backend = await setUpBackend();

function advanceIdleTime(account, days) {
  return backend.pool.query(
    'UPDATE sessions SET last_used_at = last_used_at - make_interval(days => $2) WHERE user_id = $1',
    [account.id, days],
  );
}

test('signing out revokes the session', async () => {
  const account = await createAccount(backend);

  await account.api.post('/auth/signout');

  assert.equal((await account.api.get('/me')).status, 401);
});

test('signing out keeps the sessions of other devices', async () => {
  const firstDevice = await createAccount(backend);
  const secondDevice = await signInAccount(firstDevice);

  await firstDevice.api.post('/auth/signout');

  assert.equal((await secondDevice.api.get('/me')).status, 200);
});

test('signing out closes the sockets of the session', async () => {
  const account = await createAccount(backend);
  const disconnection = waitForEvent(await connectSocket(account), 'disconnect');

  await account.api.post('/auth/signout');

  assert.equal(await disconnection, 'io server disconnect');
});

test('the socket handshake rejects an unknown token', async () => {
  await assert.rejects(connectSocket({ backend, token: 'unknown' }), { data: { code: 'invalid_session' } });
});

test('a session expires after 90 idle days', async () => {
  const account = await createAccount(backend);

  await advanceIdleTime(account, 91);

  assert.equal((await account.api.get('/me')).status, 401);
});

test('using a session resets its idle time', async () => {
  const account = await createAccount(backend);
  await advanceIdleTime(account, 89);

  await account.api.get('/me');

  await advanceIdleTime(account, 89);
  assert.equal((await account.api.get('/me')).status, 200);
});

test('delete_expired_auth_records deletes only expired sessions', async () => {
  const [expiredAccount, activeAccount] = [await createAccount(backend), await createAccount(backend)];
  await advanceIdleTime(expiredAccount, 91);

  await backend.runJob('delete_expired_auth_records');

  const { rows } = await backend.pool.query('SELECT user_id FROM sessions WHERE user_id IN ($1, $2)', [
    expiredAccount.id,
    activeAccount.id,
  ]);
  assert.deepEqual(rows, [{ user_id: activeAccount.id }]);
});
