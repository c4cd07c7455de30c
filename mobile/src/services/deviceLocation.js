import * as Location from 'expo-location';

// getCurrentPositionAsync has no timeout, and may never settle indoors.
const POSITION_TIMEOUT_MS = 15_000;

/** `code` is "location_denied" or "location_unavailable". */
class DeviceLocationError extends Error {
  constructor(code, message) {
    super(message);
    this.name = 'DeviceLocationError';
    this.code = code;
  }
}

function readPosition() {
  return new Promise((resolve, reject) => {
    function rejectAsUnavailable(message) {
      reject(new DeviceLocationError('location_unavailable', message));
    }

    const timeoutId = setTimeout(
      rejectAsUnavailable,
      POSITION_TIMEOUT_MS,
      `no position within ${POSITION_TIMEOUT_MS} ms`,
    );
    Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced })
      .then(resolve, (error) => rejectAsUnavailable(error.message))
      .finally(() => clearTimeout(timeoutId));
  });
}

/** Requests the location permission if necessary, and returns the phone's `{ lat, lng }`. */
export async function readDeviceCoordinates() {
  const { granted, status } = await Location.requestForegroundPermissionsAsync();
  if (!granted) {
    throw new DeviceLocationError('location_denied', `location permission status is "${status}"`);
  }
  const { coords } = await readPosition();
  return { lat: coords.latitude, lng: coords.longitude };
}
