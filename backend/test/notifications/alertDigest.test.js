import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getEmailDueDate } from '../../src/utils/emailSchedule.js';
import { createAccount } from '../factories/accountFactory.js';
import { createBlock } from '../factories/chatFactory.js';
import { createJobListing, createOwner, createRentalListing } from '../factories/listingFactory.js';
import { createSearchMatch, createWaitingReminder } from '../factories/notificationFactory.js';
import { getBody } from '../support/getBody.js';
import { setUpBackend } from '../support/setUpBackend.js';
import { runDigestJobs } from './runDigestJobs.js';

const backend = await setUpBackend();

async function createMatchedAccount() {
  const [account, owner] = await Promise.all([createAccount(backend), createOwner(backend)]);
  const listing = await createJobListing(owner);
  await createSearchMatch(account, listing);
  return { account, owner, listing };
}

function listSubjects(account) {
  return backend.inbox.listMessages(account.email).map(({ subject }) => subject);
}

for (const [createdAt, expectedDueAt] of [
  ['2030-03-09T14:59:59.999Z', '2030-03-09T15:00:00.000Z'],
  ['2030-03-09T15:00:00.000Z', '2030-03-10T15:00:00.000Z'],
  ['2030-12-31T23:30:00.000Z', '2031-01-01T15:00:00.000Z'],
]) {
  test(`a match created at ${createdAt} is due at ${expectedDueAt}`, () => {
    assert.equal(getEmailDueDate('saved_search_match', new Date(createdAt)).toISOString(), expectedDueAt);
  });
}

test("a day's matches are sent once, in one email", async () => {
  const { account, owner } = await createMatchedAccount();
  await createSearchMatch(account, await createRentalListing(owner));

  await runDigestJobs(backend, '24 hours');
  await runDigestJobs(backend, '24 hours');

  assert.deepEqual(listSubjects(account), ['2 new matches for your saved searches']);
});

test('a match links to the share page of its listing', async () => {
  const { account, listing } = await createMatchedAccount();

  await runDigestJobs(backend, '24 hours');

  const [firstEntry] = backend.inbox.listMessages(account.email)[0].text.split('\n\n');
  assert.equal(
    firstEntry,
    `Senior hairstylist\nJuniper Salon: https://chairwell.test/share/listings/${listing.id}`,
  );
});

test('a match that is not due is in no email', async () => {
  const { account } = await createMatchedAccount();
  await backend.pool.query("UPDATE notifications SET email_due_at = now() + '1 hour' WHERE user_id = $1", [
    account.id,
  ]);
  await createWaitingReminder(account);

  await runDigestJobs(backend, '6 minutes');

  assert.deepEqual(listSubjects(account), ['You have an update on Chairwell']);
});

for (const [title, changeState] of [
  [
    'the listing has ended',
    ({ owner, listing }) =>
      getBody(owner.api.put(`/listings/${listing.id}/status`).send({ status: 'closed' })),
  ],
  ['the owner is blocked', ({ account, owner }) => createBlock(account, owner)],
  [
    'alert emails are disabled',
    ({ account }) =>
      getBody(
        account.api.patch('/me').send({ notificationSettings: { alerts: { device: true, email: false } } }),
      ),
  ],
]) {
  test(`a match is not emailed when ${title}`, async () => {
    const match = await createMatchedAccount();
    await changeState(match);

    await runDigestJobs(backend, '24 hours');

    assert.deepEqual(listSubjects(match.account), []);
  });
}
