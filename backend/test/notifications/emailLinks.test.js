import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createAccount } from '../factories/accountFactory.js';
import { createWaitingReminder } from '../factories/notificationFactory.js';
import { getBody } from '../support/getBody.js';
import { setUpBackend } from '../support/setUpBackend.js';
import { runDigestJobs } from './runDigestJobs.js';

const backend = await setUpBackend();
const otherAccount = await createAccount(backend);

/** Returns an `account`, the list headers of its email about applications, and their `unsubscribePath`. */
async function receiveDigest(accountValues) {
  const account = await createAccount(backend, accountValues);
  await createWaitingReminder(account);
  await runDigestJobs(backend);
  const listHeaders = backend.inbox.listMessages(account.email)[0].headers.get('list');
  return {
    account,
    listHeaders,
    unsubscribePath: listHeaders.unsubscribe.url.replace('https://chairwell.test', ''),
  };
}

async function getNotificationSettings(account) {
  return (await getBody(account.api.get('/me'))).notificationSettings;
}

test('a digest has the one-click header of RFC 8058', async () => {
  const { listHeaders } = await receiveDigest();

  assert.equal(listHeaders['unsubscribe-post'].name, 'List-Unsubscribe=One-Click');
});

test("a one-click POST without a session disables only the email's categories", async () => {
  const { account, unsubscribePath } = await receiveDigest();

  await getBody(backend.api.post(unsubscribePath).type('form').send('List-Unsubscribe=One-Click'));

  assert.deepEqual(await getNotificationSettings(account), { applications: { device: true, email: false } });
});

test('unsubscribing keeps a disabled device channel', async () => {
  const { account, unsubscribePath } = await receiveDigest();
  await getBody(
    account.api.patch('/me').send({ notificationSettings: { applications: { device: false, email: true } } }),
  );

  await backend.api.post(unsubscribePath);

  assert.deepEqual(await getNotificationSettings(account), { applications: { device: false, email: false } });
});

test('a GET does not unsubscribe', async () => {
  const { account, unsubscribePath } = await receiveDigest();

  await getBody(backend.api.get(unsubscribePath));

  assert.deepEqual(await getNotificationSettings(account), {});
});

test("a GET shows a confirmation form in the recipient's language", async () => {
  const { unsubscribePath } = await receiveDigest({ locale: 'es' });

  const response = await backend.api.get(unsubscribePath);

  assert.match(response.text, /<form method="post">.*Darme de baja/);
});

for (const [title, alterPath] of [
  ['a truncated signature', (path) => path.slice(0, -1)],
  ['another category', (path) => path.replace('applications', 'messages')],
  ["another user's id", (path) => path.replace(/userId=[^&]+/, `userId=${otherAccount.id}`)],
  ['no parameters', () => '/unsubscribe'],
]) {
  test(`a link with ${title} gets an error page`, async () => {
    const { unsubscribePath } = await receiveDigest();

    const response = await backend.api.post(alterPath(unsubscribePath));

    assert.deepEqual([response.status, response.type], [400, 'text/html']);
  });
}

test("GET /open links to the app in the browser's language", async () => {
  const response = await backend.api.get('/open').set('Accept-Language', 'vi');

  assert.match(response.text, /href="chairwell:\/\/">Mở Chairwell/);
});
