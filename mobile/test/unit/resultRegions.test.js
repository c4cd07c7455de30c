import { KM_PER_LATITUDE_DEGREE } from '@chairwell/common/distance.js';
import { isInRegion } from '../../src/utils/mapGeometry';
import { buildResultRegions } from '../../src/utils/resultRegions';

const SEARCH_CIRCLE = { lat: 30, lng: -97, radiusKm: 40 };

function buildPin(distanceKm) {
  return { distanceKm, lat: SEARCH_CIRCLE.lat + distanceKm / KM_PER_LATITUDE_DEGREE, lng: SEARCH_CIRCLE.lng };
}

function listVisibleDistances(regionName, distancesKm) {
  const pins = distancesKm.map(buildPin);
  const region = buildResultRegions(SEARCH_CIRCLE, pins)[regionName];
  return pins.filter((pin) => isInRegion(pin, region)).map((pin) => pin.distanceKm);
}

test('nearestRegion contains the six nearest distinct points', () => {
  expect(listVisibleDistances('nearestRegion', [1, 1, 1, 2, 3, 4, 5, 9, 30])).toEqual([
    1, 1, 1, 2, 3, 4, 5, 9,
  ]);
});

test('fullRegion contains the farthest pin', () => {
  expect(listVisibleDistances('fullRegion', [1, 2, 3, 4, 5, 9, 30])).toContain(30);
});

test('without pins, nearestRegion contains the search circle', () => {
  const { nearestRegion } = buildResultRegions(SEARCH_CIRCLE, []);

  expect(isInRegion(buildPin(40), nearestRegion)).toBe(true);
});

test('a region extends across the antimeridian', () => {
  expect(isInRegion({ lat: 0, lng: -179.9 }, { lat: 0, lng: 179.9, latSpan: 1, lngSpan: 1 })).toBe(true);
});
