import { computeDistanceKm } from '@chairwell/common/distance.js';
import { buildRegion } from './mapGeometry';

// Leaves room for the label of the farthest pin.
const MARGIN_FACTOR = 1.3;
const MIN_VISIBLE_RADIUS_KM = 4;
// A phone's map fits about this many pay labels before they merge into clusters.
const NEAREST_POINT_COUNT = 6;

/** Returns the distance from `origin` of each distinct point in `pins`, ascending. */
function listPointDistances(origin, pins) {
  const distances = new Set(pins.map((pin) => computeDistanceKm(origin, pin)));
  return [...distances].sort((first, second) => first - second);
}

/**
 * Returns two regions centred on `searchCircle`: `nearestRegion` contains the nearest `pins`, and `fullRegion`
 * contains all of them. Without pins, both contain the circle.
 */
export function buildResultRegions(searchCircle, pins) {
  const distances = listPointDistances(searchCircle, pins);

  function buildEnclosingRegion(distanceKm = searchCircle.radiusKm) {
    return buildRegion(searchCircle, Math.max(distanceKm, MIN_VISIBLE_RADIUS_KM) * MARGIN_FACTOR);
  }

  return {
    nearestRegion: buildEnclosingRegion(distances.slice(0, NEAREST_POINT_COUNT).at(-1)),
    fullRegion: buildEnclosingRegion(distances.at(-1)),
  };
}
