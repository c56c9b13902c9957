import type { Coordinates } from '@inlay/core/rules/geo';

export interface MapPin extends Coordinates {
  id: string;
  title: string;
}

export interface MapRegion extends Coordinates {
  latDelta: number;
  lngDelta: number;
}

/** The map fills its parent. */
export interface ClinicMapProps {
  initialRegion: MapRegion;
  pins: MapPin[];
  onPressPin?(pinId: string): void;
}
