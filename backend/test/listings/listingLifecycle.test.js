import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { LISTING_STATUSES } from '@chairwell/common/enums/listingEnums.js';
import { getDateAfterDays } from '@chairwell/common/listingExpiry.js';
import {
  createJobListing,
  createListingWithStatus,
  createOwner,
  setHoursUntilExpiry,
} from '../factories/listingFactory.js';
import { getBody } from '../support/getBody.js';
import { setUpBackend } from '../support/setUpBackend.js';

const backend = await setUpBackend();
const owner = await createOwner(backend, { timeZone: 'Asia/Tokyo' });

const ACCEPTED_STATUSES = {
  draft: ['draft', 'active'],
  active: ['active', 'paused', 'closed'],
  paused: ['paused', 'active', 'closed'],
  closed: ['closed', 'active'],
  expired: ['expired', 'active', 'closed'],
};

function getLocalDate(dayCount) {
  return getDateAfterDays(dayCount, owner.business.timeZone);
}

function changeStatus(listing, change) {
  return owner.api.put(`/listings/${listing.id}/status`).send(change);
}

describe('status graph', () => {
  for (const fromStatus of LISTING_STATUSES) {
    for (const toStatus of LISTING_STATUSES) {
      const expectedResult = ACCEPTED_STATUSES[fromStatus].includes(toStatus)
        ? toStatus
        : 'invalid_listing_transition';

      test(`${fromStatus} to ${toStatus} results in ${expectedResult}`, async () => {
        const listing = await createListingWithStatus(owner, fromStatus);

        const { body } = await changeStatus(listing, { status: toStatus, expiresOn: getLocalDate(30) });

        assert.equal(body.status ?? body.error.code, expectedResult);
      });
    }

    const expectedStatus = fromStatus === 'draft' ? 204 : 409;

    test(`DELETE returns ${expectedStatus} when the listing is ${fromStatus}`, async () => {
      const listing = await createListingWithStatus(owner, fromStatus);

      assert.equal((await owner.api.delete(`/listings/${listing.id}`)).status, expectedStatus);
    });
  }
});

describe('expiry date', () => {
  test('the default is 30 days from today', async () => {
    assert.equal((await createJobListing(owner)).expiresOn, getLocalDate(30));
  });

  test("a listing expires at the end of the date in the business's time zone", async () => {
    const listing = await createJobListing(owner, { expiresOn: getLocalDate(10) });

    assert.equal(listing.expiresAt, `${getLocalDate(10)}T14:59:59.999Z`);
  });

  for (const [dayCount, expectedStatus] of [
    [6, 400],
    [7, 200],
    [90, 200],
    [91, 400],
  ]) {
    test(`extending to ${dayCount} days from today returns ${expectedStatus}`, async () => {
      const listing = await createJobListing(owner);

      const response = await changeStatus(listing, { status: 'active', expiresOn: getLocalDate(dayCount) });

      assert.equal(response.status, expectedStatus);
    });
  }

  test('a draft is published with its stored date', async () => {
    const draft = await createJobListing(owner, { status: 'draft', expiresOn: getLocalDate(14) });

    assert.equal((await getBody(changeStatus(draft, { status: 'active' }))).expiresOn, getLocalDate(14));
  });

  test('pausing and resuming change neither publishedAt nor expiresAt', async () => {
    const listing = await createJobListing(owner, { expiresOn: getLocalDate(14) });
    await getBody(changeStatus(listing, { status: 'paused' }));

    assert.deepEqual(await getBody(changeStatus(listing, { status: 'active' })), listing);
  });

  for (const status of ['active', 'paused']) {
    test(`extending keeps publishedAt when the listing is ${status}`, async () => {
      const listing = await createListingWithStatus(owner, status);

      const { publishedAt, expiresOn } = await getBody(
        changeStatus(listing, { status, expiresOn: getLocalDate(60) }),
      );

      assert.deepEqual([publishedAt, expiresOn], [listing.publishedAt, getLocalDate(60)]);
    });
  }

  for (const status of ['closed', 'expired']) {
    test(`reactivating renews publishedAt when the listing is ${status}`, async () => {
      const listing = await createListingWithStatus(owner, status);

      const { publishedAt } = await getBody(
        changeStatus(listing, { status: 'active', expiresOn: getLocalDate(7) }),
      );

      assert.ok(publishedAt > listing.publishedAt);
    });
  }

  test('resuming past the expiry requires a new date, even before the expiry job runs', async () => {
    const listing = await createListingWithStatus(owner, 'paused');
    await setHoursUntilExpiry(backend, listing, -1);

    const response = await changeStatus(listing, { status: 'active' });

    assert.equal(response.body.error.fields.expiresOn.code, 'expiry_range');
  });
});
