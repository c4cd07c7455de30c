import * as Location from 'expo-location';

// getCurrentPositionAsync has no timeout, and may never settle indoors.
const POSITION_TIMEOUT_MS = 15_000;
// With only the approximate location permission, a position is accurate to a few kilometres.
const MAX_EXACT_ERROR_METERS = 500;

/** `code` is "location_denied", "location_unavailable" or "location_approximate". */
class DeviceLocationError extends Error {
  constructor(code, message) {
    super(message);
    this.name = 'DeviceLocationError';
    this.code = code;
  }
}

function readPosition(accuracy) {
  return new Promise((resolve, reject) => {
    function rejectAsUnavailable(message) {
      reject(new DeviceLocationError('location_unavailable', message));
    }

    const timeoutId = setTimeout(
      rejectAsUnavailable,
      POSITION_TIMEOUT_MS,
      `no position within ${POSITION_TIMEOUT_MS} ms`,
    );
    Location.getCurrentPositionAsync({ accuracy })
      .then(resolve, (error) => rejectAsUnavailable(error.message))
      .finally(() => clearTimeout(timeoutId));
  });
}

/**
 * Requests the location permission if necessary, and returns the phone's `{ lat, lng }`. With `isExact`, it
 * rejects an approximate position.
 */
export async function readDeviceCoordinates({ isExact }) {
  const { granted, status } = await Location.requestForegroundPermissionsAsync();
  if (!granted) {
    throw new DeviceLocationError('location_denied', `location permission status is "${status}"`);
  }
  const { coords } = await readPosition(isExact ? Location.Accuracy.High : Location.Accuracy.Balanced);
  if (isExact && coords.accuracy > MAX_EXACT_ERROR_METERS) {
    throw new DeviceLocationError(
      'location_approximate',
      `accuracy of ${coords.accuracy} m exceeds ${MAX_EXACT_ERROR_METERS} m`,
    );
  }
  return { lat: coords.latitude, lng: coords.longitude };
}
