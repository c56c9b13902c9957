export const EARTH_RADIUS_KM = 6371.0088;

export interface Coordinates {
  lat: number;
  lng: number;
}

function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Haversine distance, unrounded. The SQL function `distance_km` computes the same value. */
export function getDistanceKm(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(haversine));
}

// A single bounding box around Japan would also contain Korea and Vladivostok.
const JAPAN_BOUNDING_BOXES = [
  { south: 41.2, north: 45.6, west: 139.2, east: 146.0 }, // Hokkaido
  { south: 32.3, north: 41.7, west: 135.0, east: 142.2 }, // Eastern Honshu, Izu Islands
  { south: 32.3, north: 36.5, west: 130.7, east: 135.0 }, // Western Honshu, Shikoku
  { south: 34.0, north: 34.8, west: 129.1, east: 130.7 }, // Tsushima
  { south: 27.0, north: 34.0, west: 127.8, east: 132.3 }, // Kyushu, Amami
  { south: 24.0, north: 27.2, west: 122.9, east: 131.4 }, // Okinawa
  { south: 24.0, north: 27.8, west: 140.8, east: 142.4 }, // Ogasawara
];

export function isInJapan({ lat, lng }: Coordinates): boolean {
  return JAPAN_BOUNDING_BOXES.some(
    (box) => lat >= box.south && lat <= box.north && lng >= box.west && lng <= box.east,
  );
}

export function toCoordinates({
  lat,
  lng,
}: {
  lat?: number | null;
  lng?: number | null;
}): Coordinates | null {
  return typeof lat === 'number' && typeof lng === 'number' ? { lat, lng } : null;
}
