import { isInJapan, type Coordinates } from '@inlay/core/rules/geo';
import * as Location from 'expo-location';
import { roundDegrees } from '@/utils/mapGeometry';

export type LocationPermission = `${Location.PermissionStatus}`;
export type LocationFailure = 'denied' | 'outside_japan' | 'unavailable';
type LocationResult =
  { coordinates: Coordinates; failure: null } | { coordinates: null; failure: LocationFailure };

const POSITION_TIMEOUT_MS = 15_000;

/** Reads the permission without showing a prompt. */
export async function getLocationPermission(): Promise<LocationPermission> {
  return (await Location.getForegroundPermissionsAsync()).status;
}

/** expo-location has no timeout option of its own. */
function getPositionWithTimeout(): Promise<Location.LocationObject> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`No position within ${POSITION_TIMEOUT_MS} ms`)),
      POSITION_TIMEOUT_MS,
    );
    Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced })
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

/** Asks for permission if needed, then reads the phone's position. */
export async function requestCurrentLocation(): Promise<LocationResult> {
  try {
    const { granted } = await Location.requestForegroundPermissionsAsync();
    if (!granted) return { coordinates: null, failure: 'denied' };
    const { coords } = await getPositionWithTimeout();
    const coordinates = { lat: roundDegrees(coords.latitude), lng: roundDegrees(coords.longitude) };
    return isInJapan(coordinates)
      ? { coordinates, failure: null }
      : { coordinates: null, failure: 'outside_japan' };
  } catch {
    // expo-location throws when location services are off or no position is available.
    return { coordinates: null, failure: 'unavailable' };
  }
}
