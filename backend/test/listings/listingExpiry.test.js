import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { getDateAfterDays } from '@chairwell/common/listingExpiry.js';
import {
  createJobListing,
  createListingWithStatus,
  createOwner,
  createRentalListing,
  setHoursUntilExpiry,
} from '../factories/listingFactory.js';
import { getBody } from '../support/getBody.js';
import { setUpBackend } from '../support/setUpBackend.js';

const backend = await setUpBackend();

function getListing(account, listing) {
  return getBody(account.api.get(`/listings/${listing.id}`));
}

async function listNotificationTypes(account) {
  const { items } = await getBody(account.api.get('/notifications'));
  return items.map(({ type }) => type);
}

describe('expire_listings', () => {
  for (const [status, hourCount, expectedStatus] of [
    ['active', -1, 'expired'],
    ['active', 1, 'active'],
    ['paused', -1, 'expired'],
    ['closed', -1, 'closed'],
    ['draft', -1, 'draft'],
  ]) {
    test(`status ${status} with an expiry in ${hourCount} hours becomes ${expectedStatus}`, async () => {
      const owner = await createOwner(backend);
      const listing = await createListingWithStatus(owner, status);
      await setHoursUntilExpiry(backend, listing, hourCount);

      await backend.runJob('expire_listings');

      assert.equal((await getListing(owner, listing)).status, expectedStatus);
    });
  }

  test('concurrent runs notify the owner once', async () => {
    const owner = await createOwner(backend);
    await setHoursUntilExpiry(backend, await createJobListing(owner), -1);

    await Promise.all([backend.runJob('expire_listings'), backend.runJob('expire_listings')]);

    assert.deepEqual(await listNotificationTypes(owner), ['listing_expired']);
  });
});

describe('availableUntil', () => {
  async function createGuestSpot({ timeZone = 'America/Chicago', remainingDayCount }) {
    const owner = await createOwner(backend, { timeZone });
    const listing = await createRentalListing(owner, { rentPeriod: 'day' });
    await backend.pool.query('UPDATE listings SET available_until = $2 WHERE id = $1', [
      listing.id,
      getDateAfterDays(remainingDayCount, timeZone),
    ]);
    return { owner, listing };
  }

  // At any instant, the date in at least one of these zones differs from the UTC date.
  for (const [timeZone, remainingDayCount, isVisible] of [
    ['Pacific/Kiritimati', 0, true],
    ['Pacific/Kiritimati', -1, false],
    ['Pacific/Pago_Pago', 0, true],
    ['Pacific/Pago_Pago', -1, false],
  ]) {
    test(`isVisible is ${isVisible} with ${remainingDayCount} days remaining in ${timeZone}`, async () => {
      const { owner, listing } = await createGuestSpot({ timeZone, remainingDayCount });

      assert.equal((await getListing(owner, listing)).isVisible, isVisible);
    });
  }

  test('a rental expires after its last available day', async () => {
    const { owner, listing } = await createGuestSpot({ remainingDayCount: -1 });

    await backend.runJob('expire_listings');

    assert.equal((await getListing(owner, listing)).status, 'expired');
  });

  test('a rental cannot be reactivated after its last available day', async () => {
    const { owner, listing } = await createGuestSpot({ remainingDayCount: -1 });

    const response = await owner.api
      .put(`/listings/${listing.id}/status`)
      .send({ status: 'active', expiresOn: listing.expiresOn });

    assert.equal(response.body.error.fields.availableUntil.code, 'availability_ended');
  });
});

describe('send_expiry_reminders', () => {
  for (const [status, hourCount, expectedTypes] of [
    ['active', 72, ['listing_expiring']],
    ['active', 96, []],
    ['active', -1, []],
    ['paused', 72, []],
  ]) {
    test(`two runs send ${expectedTypes.length} for status ${status} and an expiry in ${hourCount} hours`, async () => {
      const owner = await createOwner(backend);
      await setHoursUntilExpiry(backend, await createListingWithStatus(owner, status), hourCount);

      await backend.runJob('send_expiry_reminders');
      await backend.runJob('send_expiry_reminders');

      assert.deepEqual(await listNotificationTypes(owner), expectedTypes);
    });
  }

  test('an extended listing gets another reminder', async () => {
    const owner = await createOwner(backend);
    const listing = await createJobListing(owner);
    await setHoursUntilExpiry(backend, listing, 72);
    await backend.runJob('send_expiry_reminders');
    await owner.api
      .put(`/listings/${listing.id}/status`)
      .send({ status: 'active', expiresOn: listing.expiresOn });
    await setHoursUntilExpiry(backend, listing, 72);

    await backend.runJob('send_expiry_reminders');

    assert.deepEqual(await listNotificationTypes(owner), ['listing_expiring', 'listing_expiring']);
  });
});
