import type { Coordinates } from '@inlay/core/rules/geo';

export interface MapPin extends Coordinates {
  id: string;
  /** The name that a screen reader announces. */
  title: string;
  /** Short text drawn on the pin. */
  label?: string;
}

/** A center, and the height and width of the visible area in degrees. */
export interface MapRegion extends Coordinates {
  latDelta: number;
  lngDelta: number;
}

/** The map fills its parent. */
export interface ClinicMapProps {
  initialRegion: MapRegion;
  pins: MapPin[];
  /** Disables panning and zooming. */
  isFixed?: boolean;
  onPressPin?(pinId: string): void;
  /** Called with the visible region after a pan or zoom ends. */
  onChangeRegion?(region: MapRegion): void;
}
