import assert from 'node:assert/strict';
import { beforeEach, describe, test } from 'node:test';
import { AUSTIN_COORDINATES, createAccount } from '../factories/accountFactory.js';
import { createBlock } from '../factories/chatFactory.js';
import { createJobListing, createOwner, createRentalListing } from '../factories/listingFactory.js';
import { buildCriteria, closeAllListings, insertListingCopies } from '../factories/searchFactory.js';
import { getBody } from '../support/getBody.js';
import { setUpBackend } from '../support/setUpBackend.js';

const backend = await setUpBackend();
const professional = await createAccount(backend, { role: 'pro' });

beforeEach(() => closeAllListings(backend));

function requestSearch(criteria, path = '/listings') {
  return professional.api.get(path).query(buildCriteria(criteria));
}

async function searchListingIds(criteria, path) {
  const { items } = await getBody(requestSearch(criteria, path));
  return items.map((item) => item.id);
}

test('a result has its distance and its business', async () => {
  await createJobListing(await createOwner(backend, { name: 'Fade Factory', distanceKm: 8 }));

  const { items } = await getBody(requestSearch());

  assert.deepEqual([items[0].distanceKm.toFixed(6), items[0].business.name], ['8.000000', 'Fade Factory']);
});

for (const path of ['/listings', '/listings/pins']) {
  describe(`GET ${path}`, () => {
    for (const [radiusKm, expectedCount] of [
      [10, 1],
      [8, 1],
      [7.999, 0],
      [5, 0],
    ]) {
      test(`radiusKm ${radiusKm} finds ${expectedCount} of 1 job at 8 km`, async () => {
        await createJobListing(await createOwner(backend, { distanceKm: 8 }));

        assert.equal((await searchListingIds({ radiusKm }, path)).length, expectedCount);
      });
    }

    for (const assignment of [
      `status = 'draft'`,
      `status = 'paused'`,
      `expires_at = now() - interval '1 second'`,
      'available_until = current_date - 2',
      'is_hidden = true',
    ]) {
      test(`excludes a listing with ${assignment}`, async () => {
        const listing = await createRentalListing(await createOwner(backend));
        await backend.pool.query(`UPDATE listings SET ${assignment} WHERE id = $1`, [listing.id]);

        assert.deepEqual(await searchListingIds({ kind: 'rental' }, path), []);
      });
    }

    test('excludes the listings of owners blocked in either direction', async () => {
      const owners = [await createOwner(backend), await createOwner(backend), await createOwner(backend)];
      const listings = await Promise.all(owners.map((owner) => createJobListing(owner)));
      await createBlock(professional, owners[0]);
      await createBlock(owners[1], professional);

      assert.deepEqual(await searchListingIds({}, path), [listings[2].id]);
    });

    test('postedWithinDays excludes an older listing', async () => {
      const listing = await createJobListing(await createOwner(backend));
      await insertListingCopies(backend, listing, [{ publishedAt: '2020-01-01' }]);

      assert.deepEqual(await searchListingIds({ postedWithinDays: 7 }, path), [listing.id]);
    });
  });
}

for (const [listingCount, isCapped] of [
  [500, false],
  [501, true],
]) {
  test(`${listingCount} listings give 500 pins with isCapped ${isCapped}`, async () => {
    const listing = await createJobListing(await createOwner(backend));
    await insertListingCopies(backend, listing, Array(listingCount - 1).fill({}));

    const pins = await getBody(requestSearch({}, '/listings/pins'));

    assert.deepEqual([pins.items.length, pins.isCapped], [500, isCapped]);
  });
}

for (const criteria of [{ employmentType: 'contract' }, { query: 'bridal' }]) {
  test(`${JSON.stringify(criteria)} pages through matches beyond 3,000 nearer listings`, async () => {
    // The points are scattered, because a cube index degenerates when it is filled along a line.
    const nearerPoints = Array.from({ length: 3100 }, (_, index) => ({
      lat: AUSTIN_COORDINATES.lat + Math.sin(index) / 10,
      lng: AUSTIN_COORDINATES.lng + Math.cos(index ** 2) / 10,
    }));
    await insertListingCopies(backend, await createJobListing(await createOwner(backend)), nearerPoints);
    for (const distanceKm of [0, 20, 40, 40.001]) {
      const owner = await createOwner(backend, { distanceKm });
      await createJobListing(owner, { title: 'Bridal team', employmentType: 'contract' });
    }

    const firstPage = await getBody(requestSearch({ ...criteria, radiusKm: 40, limit: 1 }));
    const secondPage = await getBody(
      requestSearch({ ...criteria, radiusKm: 40, cursor: firstPage.nextCursor }),
    );

    const distances = [...firstPage.items, ...secondPage.items].map((item) => item.distanceKm.toFixed(3));
    assert.deepEqual(distances, ['0.000', '20.000', '40.000']);
  });
}

describe('keywords', () => {
  test('follow an edited title', async () => {
    const owner = await createOwner(backend);
    const listing = await createJobListing(owner, { title: 'Bridal team' });

    await getBody(owner.api.put(`/listings/${listing.id}`).send({ ...listing, title: 'Extensions team' }));

    assert.deepEqual(await searchListingIds({ query: 'extensions' }), [listing.id]);
    assert.deepEqual(await searchListingIds({ query: 'bridal' }), []);
  });

  test('follow a renamed business', async () => {
    const owner = await createOwner(backend, { name: 'Juniper Salon' });
    const listing = await createJobListing(owner);

    await getBody(
      owner.api.put(`/businesses/${owner.business.id}`).send({ ...owner.business, name: 'Marigold' }),
    );

    assert.deepEqual(await searchListingIds({ query: 'marigold' }), [listing.id]);
    assert.deepEqual(await searchListingIds({ query: 'juniper' }), []);
  });

  test('may be of any length', async () => {
    assert.equal((await requestSearch({ query: 'a'.repeat(5000) })).status, 200);
  });
});

for (const [fieldName, criteria] of [
  ['kind', { kind: 'gig' }],
  ['lat', { lat: '' }],
  ['lng', { lng: 181 }],
  ['radiusKm', { radiusKm: 0 }],
  ['radiusKm', { radiusKm: 201 }],
  ['profession', { profession: ['barber', 'pilot'] }],
  ['postedWithinDays', { postedWithinDays: 1e12 }],
  ['minPay', { minPay: 20 }],
  ['minPay', { minPay: 20, payType: ['hourly', 'salary'] }],
  ['minPay', { minPay: 20, payType: 'rent' }],
  ['availableBy', { availableBy: '2030-02-30' }],
  ['endDate', { startDate: '2030-06-10', endDate: '2030-06-09' }],
  ['limit', { limit: 101 }],
  ['cursor', { cursor: 'malformed' }],
]) {
  test(`GET /listings rejects ${JSON.stringify(criteria)} at ${fieldName}`, async () => {
    const response = await requestSearch(criteria);

    assert.deepEqual([response.status, Object.keys(response.body.error.fields)], [400, [fieldName]]);
  });
}
