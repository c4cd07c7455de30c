export const EARTH_RADIUS_KM = 6371.0088;
export const KM_PER_LATITUDE_DEGREE = (Math.PI * EARTH_RADIUS_KM) / 180;

/** The search radii that the app offers, in the user's distance unit. */
export const RADIUS_OPTIONS = [5, 10, 25, 50];

const KM_PER_UNIT = { km: 1, mi: 1.609344 };
const RADIANS_PER_DEGREE = Math.PI / 180;

export function convertToKm(distance, unit) {
  return distance * KM_PER_UNIT[unit];
}

export function convertFromKm(distanceKm, unit) {
  return distanceKm / KM_PER_UNIT[unit];
}

function computeHaversine(degrees) {
  return Math.sin((degrees * RADIANS_PER_DEGREE) / 2) ** 2;
}

/** Returns the great-circle distance between two `{ lat, lng }` points. */
export function computeDistanceKm(origin, destination) {
  const cosineProduct =
    Math.cos(origin.lat * RADIANS_PER_DEGREE) * Math.cos(destination.lat * RADIANS_PER_DEGREE);
  const haversine =
    computeHaversine(destination.lat - origin.lat) +
    cosineProduct * computeHaversine(destination.lng - origin.lng);
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}
