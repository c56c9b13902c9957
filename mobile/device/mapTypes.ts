import type { Coordinates } from '@inlay/core/rules/geo';
import type { IconName } from '@/components/Icon';

/** A pin with neither `label` nor `icon` is drawn as a dot. */
export interface MapPin extends Coordinates {
  id: string;
  /** The name that a screen reader announces. */
  title: string;
  label?: string;
  icon?: IconName;
}

/** A center, and the height and width of the visible area in degrees. */
export interface MapRegion extends Coordinates {
  latDelta: number;
  lngDelta: number;
}

export interface MapCircle extends Coordinates {
  radiusKm: number;
}

/** The map fills its parent. */
export interface ClinicMapProps {
  /** Read only on mount. */
  initialRegion: MapRegion;
  pins: MapPin[];
  circle?: MapCircle;
  /** Disables panning and zooming. */
  isFixed?: boolean;
  onPressPin?(pinId: string): void;
  /** Called with the visible region after a pan or zoom ends. */
  onChangeRegion?(region: MapRegion): void;
}
