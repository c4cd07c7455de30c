export const EARTH_RADIUS_KM = 6371.0088;

const KM_PER_UNIT = { km: 1, mi: 1.609344 };

export function convertToKm(distance, unit) {
  return distance * KM_PER_UNIT[unit];
}

export function convertFromKm(distanceKm, unit) {
  return distanceKm / KM_PER_UNIT[unit];
}
