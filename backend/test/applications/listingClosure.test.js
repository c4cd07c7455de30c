import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createApplication, createApplicationContext } from '../factories/applicationFactory.js';
import { deactivateListing, setHoursUntilExpiry } from '../factories/listingFactory.js';
import { createProfessional } from '../factories/profileFactory.js';
import { getBody } from '../support/getBody.js';
import { setUpBackend } from '../support/setUpBackend.js';
import { fetchApplication, fetchNotifications } from './applicationRequests.js';

const backend = await setUpBackend();

test('closing the job notifies each applicant of their own application', async () => {
  const { professional, owner, listing, application } = await createApplicationContext(backend);
  const otherProfessional = await createProfessional(backend);
  const otherApplication = await createApplication(otherProfessional, listing);

  await deactivateListing(owner, listing, 'closed');

  const notifications = [
    ...(await fetchNotifications(professional, 'application_status_changed')),
    ...(await fetchNotifications(otherProfessional, 'application_status_changed')),
  ];
  assert.deepEqual(
    notifications.map(({ applicationId }) => applicationId),
    [application.id, otherApplication.id],
  );
});

for (const [fromStatus, keepApplications, expectedStatus] of [
  ['submitted', false, 'rejected'],
  ['hired', false, 'hired'],
  ['shortlisted', true, 'shortlisted'],
]) {
  test(`closing the job with keepApplications ${keepApplications} leaves ${fromStatus} as ${expectedStatus}`, async () => {
    const { professional, owner, listing, application } = await createApplicationContext(backend, fromStatus);

    await getBody(
      owner.api.put(`/listings/${listing.id}/status`).send({ status: 'closed', keepApplications }),
    );

    const { status, statusEvents } = await fetchApplication(professional, application);
    const [notification] = await fetchNotifications(professional, 'application_status_changed');
    assert.deepEqual(
      [status, statusEvents.at(-1).to, notification.details.status],
      Array(3).fill(expectedStatus),
    );
  });
}

test('expiry tells a waiting applicant that the listing ended', async () => {
  const { professional, listing, application } = await createApplicationContext(backend, 'viewed');
  await setHoursUntilExpiry(backend, listing, -1);

  await backend.runJob('expire_listings');

  const notifications = await fetchNotifications(professional, 'listing_ended');
  assert.deepEqual(
    notifications.map(({ applicationId }) => applicationId),
    [application.id],
  );
});

test('expiry keeps the status of an active application', async () => {
  const { professional, listing, application } = await createApplicationContext(backend, 'viewed');
  await setHoursUntilExpiry(backend, listing, -1);

  await backend.runJob('expire_listings');

  assert.equal((await fetchApplication(professional, application)).status, 'viewed');
});

test('expiry does not notify a rejected applicant', async () => {
  const { professional, listing } = await createApplicationContext(backend, 'rejected');
  await setHoursUntilExpiry(backend, listing, -1);

  await backend.runJob('expire_listings');

  assert.deepEqual(await fetchNotifications(professional, 'listing_ended'), []);
});
