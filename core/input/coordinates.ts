import type { Coordinates } from '../rules/geo.ts';
import { normalizeNumericText } from './text.ts';

const NUMBER = String.raw`(\d{1,3}(?:\.\d+)?)`;
// Degrees, then optional minutes and seconds. NFKC turns the double prime into two primes.
const ANGLE = String.raw`${NUMBER} ?(?:[°度] ?(?:${NUMBER}['′’分] ?(?:${NUMBER}(?:["”秒]|′′))?)?)?`;
const PAIR_PATTERN = new RegExp(
  String.raw`^\(?(?:N|北緯?)? ?${ANGLE} ?N?[,、/ ]+(?:E|東経?)? ?${ANGLE} ?E?\)?$`,
  'i',
);

function toDegrees([degrees, minutes, seconds]: (string | undefined)[]): number {
  return Number(degrees) + Number(minutes ?? 0) / 60 + Number(seconds ?? 0) / 3600;
}

/**
 * Parses a pair as map apps copy it: `35.681, 139.767`, `(35.681, 139.767)`, `北35.681°, 東139.767°`
 * or `35°40'52.4"N 139°46'01.6"E`. A first value over 90 can only be the longitude.
 */
export function parseCoordinates(text: string): Coordinates | null {
  const match = PAIR_PATTERN.exec(normalizeNumericText(text).replace(/\s+/g, ' '));
  if (!match) return null;
  const first = toDegrees(match.slice(1, 4));
  const second = toDegrees(match.slice(4, 7));
  return first > 90 ? { lat: second, lng: first } : { lat: first, lng: second };
}
