import { isInJapan, type Coordinates } from '@inlay/core/rules/geo';
import * as Location from 'expo-location';

export type LocationFailure = 'denied' | 'outside_japan' | 'unavailable';
export type LocationResult =
  { coordinates: Coordinates; failure: null } | { coordinates: null; failure: LocationFailure };

/** Five decimals are about one metre. */
function roundDegrees(degrees: number): number {
  return Number(degrees.toFixed(5));
}

/** Asks for permission if needed, then reads the phone's position. */
export async function requestCurrentLocation(): Promise<LocationResult> {
  try {
    const { granted } = await Location.requestForegroundPermissionsAsync();
    if (!granted) return { coordinates: null, failure: 'denied' };
    const { coords } = await Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.Balanced,
    });
    const coordinates = { lat: roundDegrees(coords.latitude), lng: roundDegrees(coords.longitude) };
    return isInJapan(coordinates)
      ? { coordinates, failure: null }
      : { coordinates: null, failure: 'outside_japan' };
  } catch {
    // expo-location throws when location services are off or no position is available.
    return { coordinates: null, failure: 'unavailable' };
  }
}
