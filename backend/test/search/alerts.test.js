import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createAccount } from '../factories/accountFactory.js';
import { createBlock } from '../factories/chatFactory.js';
import { createJobListing, createOwner } from '../factories/listingFactory.js';
import { createSavedSearch } from '../factories/searchFactory.js';
import { getBody } from '../support/getBody.js';
import { setUpBackend } from '../support/setUpBackend.js';
import { connectSocket, waitForEvent } from '../support/testSocket.js';

const backend = await setUpBackend();
const backendWithWorker = await setUpBackend({ environment: { JOB_CONCURRENCY: '1' } });
const owner = await createOwner(backend);

async function createSubscriber(targetBackend = backend) {
  const professional = await createAccount(targetBackend, { role: 'pro' });
  return { ...professional, savedSearch: await createSavedSearch(professional) };
}

function setListingStatus(listing, status, expiresOn) {
  return getBody(owner.api.put(`/listings/${listing.id}/status`).send({ status, expiresOn }));
}

function sendAlerts() {
  return backend.runJob('send_listing_alerts');
}

async function getAnnouncedListingIds(subscriber) {
  const { rows } = await backend.pool.query('SELECT listing_id FROM notifications WHERE user_id = $1', [
    subscriber.id,
  ]);
  return rows.map((row) => row.listing_id);
}

test('publishing a match pushes a notification without waiting for the schedule', async () => {
  const socket = await connectSocket(await createSubscriber(backendWithWorker));
  const notificationEvent = waitForEvent(socket, 'notification.new');

  const listing = await createJobListing(await createOwner(backendWithWorker));

  const { type, listingId } = await notificationEvent;
  assert.deepEqual({ type, listingId }, { type: 'saved_search_match', listingId: listing.id });
});

test('a listing that matches two searches is announced once', async () => {
  const subscriber = await createSubscriber();
  await createSavedSearch(subscriber, { profession: 'hairstylist' });
  const listing = await createJobListing(owner, { profession: 'hairstylist' });

  await sendAlerts();

  assert.deepEqual(await getAnnouncedListingIds(subscriber), [listing.id]);
});

for (const status of ['paused', 'closed']) {
  test(`a ${status} listing that becomes active again is not announced twice`, async () => {
    const subscriber = await createSubscriber();
    const listing = await createJobListing(owner);
    await sendAlerts();
    await setListingStatus(listing, status);
    await setListingStatus(listing, 'active', listing.expiresOn);

    await sendAlerts();

    assert.deepEqual(await getAnnouncedListingIds(subscriber), [listing.id]);
  });
}

test('a listing that was paused before matching is announced when it resumes', async () => {
  const subscriber = await createSubscriber();
  const listing = await createJobListing(owner);
  await setListingStatus(listing, 'paused');
  await sendAlerts();
  await setListingStatus(listing, 'active');

  await sendAlerts();

  assert.deepEqual(await getAnnouncedListingIds(subscriber), [listing.id]);
});

test('concurrent workers announce a listing that is queued twice once', async () => {
  const subscriber = await createSubscriber();
  const listing = await createJobListing(owner);
  await setListingStatus(listing, 'paused');
  await setListingStatus(listing, 'active');

  await Promise.all([sendAlerts(), sendAlerts(), sendAlerts()]);

  assert.deepEqual(await getAnnouncedListingIds(subscriber), [listing.id]);
});

test('a listing published before the search was saved is not announced', async () => {
  await createJobListing(owner);
  const subscriber = await createSubscriber();

  await sendAlerts();

  assert.deepEqual(await getAnnouncedListingIds(subscriber), []);
});

for (const [description, applyChange] of Object.entries({
  'the listing is closed': (subscriber, listing) => setListingStatus(listing, 'closed'),
  'the subscriber blocks the owner': (subscriber) => createBlock(subscriber, owner),
  'the owner blocks the subscriber': (subscriber) => createBlock(owner, subscriber),
  'the search is deleted': ({ api, savedSearch }) => getBody(api.delete(`/saved-searches/${savedSearch.id}`)),
  'the subscriber is suspended': ({ id }) =>
    backend.pool.query('UPDATE users SET suspended_at = now() WHERE id = $1', [id]),
  'the subscriber becomes an owner': ({ api }) => getBody(api.put('/me/role').send({ role: 'owner' })),
})) {
  test(`nothing is announced after ${description}`, async () => {
    const subscriber = await createSubscriber();
    await applyChange(subscriber, await createJobListing(owner));

    await sendAlerts();

    assert.deepEqual(await getAnnouncedListingIds(subscriber), []);
  });
}
