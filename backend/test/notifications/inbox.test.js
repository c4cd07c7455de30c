import assert from 'node:assert/strict';
import { test } from 'node:test';
import { runInTransaction } from '../../src/models/database.js';
import { createNotification, createNotifications } from '../../src/services/notificationService.js';
import { createAccount } from '../factories/accountFactory.js';
import { createApplication } from '../factories/applicationFactory.js';
import { createBlock } from '../factories/chatFactory.js';
import { createJobListing, createOwner } from '../factories/listingFactory.js';
import { createWaitingReminder } from '../factories/notificationFactory.js';
import { createProfessional } from '../factories/profileFactory.js';
import { getBody } from '../support/getBody.js';
import { setUpBackend } from '../support/setUpBackend.js';
import { connectSocket, waitForEvent } from '../support/testSocket.js';

const backend = await setUpBackend();

async function listInbox(account) {
  return (await getBody(account.api.get('/notifications'))).items;
}

async function getUnreadCount(account) {
  return (await getBody(account.api.get('/notifications/unread-count'))).unreadCount;
}

async function createApplicant(owner) {
  const professional = await createProfessional(backend);
  return { professional, application: await createApplication(professional, await createJobListing(owner)) };
}

async function createAccountWithReminders(reminderCount) {
  const account = await createAccount(backend);
  for (let applicantCount = 1; applicantCount <= reminderCount; applicantCount += 1) {
    await createWaitingReminder(account, applicantCount);
  }
  return account;
}

test('a notification has the names that its text needs', async () => {
  const owner = await createOwner(backend);
  await createApplicant(owner);

  const [{ proName, listingTitle, businessName }] = await listInbox(owner);

  assert.deepEqual(
    [proName, listingTitle, businessName],
    ['Maya Torres', 'Senior hairstylist', 'Juniper Salon'],
  );
});

test('notification.new carries the same entity as the inbox', async (context) => {
  const owner = await createOwner(backend);
  const socket = await connectSocket(owner);
  context.after(() => socket.disconnect());
  const event = waitForEvent(socket, 'notification.new');

  await createApplicant(owner);

  assert.deepEqual([await event], await listInbox(owner));
});

test('a transaction that rolls back leaves no notification', async () => {
  const account = await createAccount(backend);

  const result = runInTransaction(backend.pool, async (transaction) => {
    await createNotification(backend.dependencies, transaction, {
      userId: account.id,
      type: 'applicants_waiting',
    });
    throw new Error('rollback');
  });

  await assert.rejects(result, /rollback/);
  assert.deepEqual(await listInbox(account), []);
});

test('createNotifications stores nothing for a user who has a block with the actor', async () => {
  const [actor, blocker, otherUser] = await Promise.all([1, 2, 3].map(() => createAccount(backend)));
  await createBlock(blocker, actor);
  const recipients = [blocker, otherUser].map(({ id }) => ({ userId: id, actorId: actor.id }));

  await runInTransaction(backend.pool, (transaction) =>
    createNotifications(backend.dependencies, transaction, { type: 'saved_search_match', recipients }),
  );

  await getBody(blocker.api.delete(`/blocks/${actor.id}`));
  assert.deepEqual([await getUnreadCount(blocker), await getUnreadCount(otherUser)], [0, 1]);
});

test('createNotifications stores nothing for a deleted account', async () => {
  const account = await createAccount(backend);
  await getBody(account.api.delete('/me'));

  await createWaitingReminder(account);

  const { rowCount } = await backend.pool.query('SELECT FROM notifications WHERE user_id = $1', [account.id]);
  assert.equal(rowCount, 0);
});

test('a later block hides a notification from the inbox', async () => {
  const owner = await createOwner(backend);
  const { professional } = await createApplicant(owner);

  await createBlock(professional, owner);

  assert.deepEqual(await listInbox(owner), []);
});

test('a later block removes a notification from the unread count', async () => {
  const owner = await createOwner(backend);
  const { professional } = await createApplicant(owner);

  await createBlock(professional, owner);

  assert.equal(await getUnreadCount(owner), 0);
});

test('a deleted account has no name in the inbox', async () => {
  const owner = await createOwner(backend);
  const { professional } = await createApplicant(owner);

  await getBody(professional.api.delete('/me'));

  assert.doesNotMatch(JSON.stringify(await listInbox(owner)), /Maya/);
});

test('the inbox pages from newest to oldest', async () => {
  const account = await createAccountWithReminders(3);
  await backend.pool.query(
    `UPDATE notifications SET created_at = created_at - make_interval(days => (details->>'count')::integer) WHERE user_id = $1`,
    [account.id],
  );

  const firstPage = await getBody(account.api.get('/notifications').query({ limit: 2 }));
  const secondPage = await getBody(account.api.get('/notifications').query({ cursor: firstPage.nextCursor }));

  const agesInDays = [firstPage, secondPage].map(({ items }) => items.map(({ details }) => details.count));
  assert.deepEqual(agesInDays, [[1, 2], [3]]);
});

for (const [title, buildSelection, expectedUnreadCount] of [
  ['no selection marks every notification', () => ({}), 0],
  ['notificationIds marks only those notifications', ([{ id }]) => ({ notificationIds: [id] }), 2],
  ['empty notificationIds marks none', () => ({ notificationIds: [] }), 3],
]) {
  test(`POST /notifications/read with ${title}`, async () => {
    const account = await createAccountWithReminders(3);

    await getBody(account.api.post('/notifications/read').send(buildSelection(await listInbox(account))));

    assert.equal(await getUnreadCount(account), expectedUnreadCount);
  });
}

test('POST /notifications/read with applicationId marks only the notifications of that application', async () => {
  const owner = await createOwner(backend);
  const [first, second] = [await createApplicant(owner), await createApplicant(owner)];

  await owner.api.post('/notifications/read').send({ applicationId: first.application.id });

  const unreadNotifications = (await listInbox(owner)).filter(({ readAt }) => readAt === null);
  assert.deepEqual(
    unreadNotifications.map(({ applicationId }) => applicationId),
    [second.application.id],
  );
});

test("POST /notifications/read ignores another user's notification", async () => {
  const [recipient, otherUser] = [await createAccountWithReminders(1), await createAccount(backend)];
  const [notification] = await listInbox(recipient);

  await otherUser.api.post('/notifications/read').send({ notificationIds: [notification.id] });

  assert.equal(await getUnreadCount(recipient), 1);
});

for (const [title, sendRequest] of [
  ['a malformed cursor', (api) => api.get('/notifications?cursor=abc')],
  ['a malformed id', (api) => api.post('/notifications/read').send({ notificationIds: ['abc'] })],
]) {
  test(`${title} is a 400`, async () => {
    const account = await createAccount(backend);

    assert.equal((await sendRequest(account.api)).status, 400);
  });
}

for (const [method, path] of [
  ['get', '/notifications'],
  ['get', '/notifications/unread-count'],
  ['post', '/notifications/read'],
]) {
  test(`${path} requires a session`, async () => {
    assert.equal((await backend.api[method](path)).status, 401);
  });
}
