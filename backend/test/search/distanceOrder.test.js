import assert from 'node:assert/strict';
import { test } from 'node:test';
import { computeDistanceKm, EARTH_RADIUS_KM } from '@chairwell/common/distance.js';
import fc from 'fast-check';
import { AUSTIN_COORDINATES, createAccount } from '../factories/accountFactory.js';
import { createJobListing, createOwner } from '../factories/listingFactory.js';
import { closeAllListings, insertListingCopies } from '../factories/searchFactory.js';
import { fetchAllPages } from '../support/fetchAllPages.js';
import { setUpBackend } from '../support/setUpBackend.js';

const RADIANS_PER_DEGREE = Math.PI / 180;
const TOLERANCE_KM = 1e-6;
const ORIGINS = {
  Austin: AUSTIN_COORDINATES,
  'the equator': { lat: 0, lng: 0 },
  'the antimeridian': { lat: -16.8, lng: 180 },
  'east of the antimeridian': { lat: 51.9, lng: -179.99 },
  'the North Pole': { lat: 89.9, lng: 45 },
};

const backend = await setUpBackend();
const templateListing = await createJobListing(await createOwner(backend));

// A point has several listings, which tie on distance, and often on publishedAt too.
const pointArbitrary = fc.record({
  percentOfRadius: fc.oneof(fc.constantFrom(0, 99.999, 100, 100.001), fc.integer({ min: 1, max: 150 })),
  bearingDegrees: fc.integer({ min: 0, max: 359 }),
  publicationDates: fc.array(fc.constantFrom('2024-01-01', '2024-01-02', '2024-01-03'), {
    minLength: 1,
    maxLength: 7,
  }),
});
const searchArbitrary = fc.record({
  points: fc.uniqueArray(pointArbitrary, { minLength: 4, selector: (point) => point.percentOfRadius }),
  radiusKm: fc.constantFrom(5, 8.047, 40.234, 200),
  limit: fc.integer({ min: 1, max: 12 }),
});

function computeDestination(origin, distanceKm, bearingDegrees) {
  const { sin, cos } = Math;
  const [originLat, bearing] = [origin.lat * RADIANS_PER_DEGREE, bearingDegrees * RADIANS_PER_DEGREE];
  const angle = distanceKm / EARTH_RADIUS_KM;
  const lat = Math.asin(sin(originLat) * cos(angle) + cos(originLat) * sin(angle) * cos(bearing));
  const lngOffset = Math.atan2(
    sin(bearing) * sin(angle) * cos(originLat),
    cos(angle) - sin(originLat) * sin(lat),
  );
  return {
    lat: lat / RADIANS_PER_DEGREE,
    lng: ((origin.lng + lngOffset / RADIANS_PER_DEGREE + 540) % 360) - 180,
  };
}

async function replaceListings(origin, { points, radiusKm }) {
  const overrides = points.flatMap(({ percentOfRadius, bearingDegrees, publicationDates }) => {
    const distanceKm = (radiusKm * percentOfRadius) / 100;
    const coordinates = distanceKm === 0 ? origin : computeDestination(origin, distanceKm, bearingDegrees);
    return publicationDates.map((publishedAt) => ({ ...coordinates, publishedAt }));
  });
  await closeAllListings(backend);
  return insertListingCopies(backend, templateListing, overrides);
}

function searchByBruteForce(listings, origin, radiusKm) {
  return listings
    .map((listing) => ({ ...listing, distanceKm: computeDistanceKm(origin, listing) }))
    .filter((listing) => listing.distanceKm <= radiusKm + TOLERANCE_KM)
    .sort(
      (first, second) =>
        first.distanceKm - second.distanceKm ||
        second.publishedAt - first.publishedAt ||
        second.id.localeCompare(first.id, 'en'),
    );
}

function summarizeResult({ id, distanceKm }) {
  return `${id} at ${distanceKm.toFixed(5)} km`;
}

for (const [originName, origin] of Object.entries(ORIGINS)) {
  test(`paged search around ${originName} equals a brute-force haversine search`, async () => {
    const account = await createAccount(backend, { role: 'pro' });
    const property = fc.asyncProperty(searchArbitrary, async ({ points, radiusKm, limit }) => {
      const listings = await replaceListings(origin, { points, radiusKm });

      const results = await fetchAllPages(account, '/listings', { kind: 'job', ...origin, radiusKm, limit });

      const expectedResults = searchByBruteForce(listings, origin, radiusKm);
      assert.deepEqual(results.map(summarizeResult), expectedResults.map(summarizeResult));
    });

    await fc.assert(property, { seed: 20_240_601, numRuns: 20 });
  });
}
