import type { Bounds } from '@inlay/core/api/search';
import type { Coordinates } from '@inlay/core/rules/geo';
import type { MapPin, MapRegion } from '@/device/mapTypes';

export interface MapSize {
  width: number;
  height: number;
}

interface Point {
  x: number;
  y: number;
}

/** About 2 km, so that a single clinic is shown with its surroundings. */
const MIN_REGION_DELTA = 0.02;
/** Keeps the outermost pins clear of the map's sides, and of the status text at its top. */
const PADDING_FACTORS = { lat: 1.8, lng: 1.4 };
/** The space that one label takes, in dp. */
const LABEL_SIZE: MapSize = { width: 76, height: 34 };

/** Five decimals are about one metre. */
export function roundDegrees(degrees: number): number {
  return Number(degrees.toFixed(5));
}

export function fitRegion({ south, north, west, east }: Bounds): MapRegion {
  return {
    lat: (south + north) / 2,
    lng: (west + east) / 2,
    latDelta: Math.max((north - south) * PADDING_FACTORS.lat, MIN_REGION_DELTA),
    lngDelta: Math.max((east - west) * PADDING_FACTORS.lng, MIN_REGION_DELTA),
  };
}

/** Clamps the edges to valid coordinates, which a map that is zoomed far out can exceed. */
export function toBounds({ lat, lng, latDelta, lngDelta }: MapRegion): Bounds {
  return {
    south: roundDegrees(Math.max(lat - latDelta / 2, -90)),
    north: roundDegrees(Math.min(lat + latDelta / 2, 90)),
    west: roundDegrees(Math.max(lng - lngDelta / 2, -180)),
    east: roundDegrees(Math.min(lng + lngDelta / 2, 180)),
  };
}

/** Returns dp per degree of longitude (`x`) and latitude (`y`) when `region` just fits in `size`. */
export function getMapScale(region: MapRegion, size: MapSize): Point {
  const longitudeRatio = Math.cos((region.lat * Math.PI) / 180);
  const y = Math.min(size.height / region.latDelta, size.width / region.lngDelta / longitudeRatio);
  return { x: y * longitudeRatio, y };
}

/** Returns the position in dp from the map's top left corner, by equirectangular projection. */
export function projectCoordinates(
  { lat, lng }: Coordinates,
  region: MapRegion,
  size: MapSize,
): Point {
  const scale = getMapScale(region, size);
  return {
    x: size.width / 2 + (lng - region.lng) * scale.x,
    y: size.height / 2 - (lat - region.lat) * scale.y,
  };
}

/** Removes the label of each pin whose label would overlap that of an earlier pin. */
export function removeOverlappingLabels(
  pins: MapPin[],
  region: MapRegion,
  size: MapSize,
): MapPin[] {
  const labelPoints: Point[] = [];
  return pins.map((pin) => {
    const point = projectCoordinates(pin, region, size);
    const hasOverlap = labelPoints.some(
      ({ x, y }) =>
        Math.abs(x - point.x) < LABEL_SIZE.width && Math.abs(y - point.y) < LABEL_SIZE.height,
    );
    if (hasOverlap) return { ...pin, label: undefined };
    labelPoints.push(point);
    return pin;
  });
}
