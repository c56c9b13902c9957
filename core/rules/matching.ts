import type { PostingStatus, Qualification } from './enums.ts';
import { getDistanceKm, toCoordinates, type Coordinates } from './geo.ts';
import { getPostingStatusAt } from './postings.ts';
import type { DatedTimeRange } from './time.ts';

export const RADIUS_KM_RANGE = { min: 1, max: 100 };

/** A posting is in the area if it is within `radiusKm` of `center`, or in one of `prefectures`. */
export interface SearchArea {
  center: Coordinates | null;
  radiusKm: number | null;
  prefectures: number[];
}

export interface AreaSettings {
  lat: number | null;
  lng: number | null;
  radiusKm: number;
  homePrefecture: number;
  selectedPrefecture: number | null;
}

/** `start` and `end` are both null when the worker is free all day. */
export interface AvailableDay {
  date: string;
  start: string | null;
  end: string | null;
}

interface MatchablePosting extends DatedTimeRange, Coordinates {
  role: Qualification;
  status: PostingStatus;
  prefecture: number;
}

/** Without a location, the home prefecture replaces the radius. */
export function getSearchArea(settings: AreaSettings): SearchArea {
  const center = toCoordinates(settings);
  const prefectures = center ? [] : [settings.homePrefecture];
  if (settings.selectedPrefecture !== null) prefectures.push(settings.selectedPrefecture);
  return { center, radiusKm: settings.radiusKm, prefectures: [...new Set(prefectures)] };
}

function isInArea(area: SearchArea, posting: MatchablePosting): boolean {
  if (area.prefectures.includes(posting.prefecture)) return true;
  if (area.center === null || area.radiusKm === null) return false;
  return getDistanceKm(area.center, posting) <= area.radiusKm;
}

export function isWithinAvailability(day: AvailableDay, posting: DatedTimeRange): boolean {
  if (day.date !== posting.date) return false;
  if (day.start === null || day.end === null) return true;
  return day.start <= posting.start && posting.end <= day.end;
}

/**
 * The reference definition of calendar matching. `server/matching/predicates.ts` holds the indexed
 * SQL form, and a property test keeps the two equal.
 */
export function isMatchingPosting(
  worker: AreaSettings & { qualification: Qualification },
  day: AvailableDay,
  posting: MatchablePosting,
  now: Date,
): boolean {
  return (
    posting.role === worker.qualification &&
    getPostingStatusAt(posting, now) === 'open' &&
    isWithinAvailability(day, posting) &&
    isInArea(getSearchArea(worker), posting)
  );
}
