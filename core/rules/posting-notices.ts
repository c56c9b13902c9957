import { getJapanTime, HOUR_MS } from './time.ts';

/** After a new-posting notice, further postings are held this long for one summary. */
export const SUMMARY_INTERVAL_MS = HOUR_MS;
const URGENT_LEAD_TIME_MS = 3 * HOUR_MS;
const QUIET_HOURS = { start: '22:00', end: '07:00' };

/** No new-posting notice is sent during quiet hours. */
export function isWithinQuietHours(now: Date): boolean {
  const time = getJapanTime(now);
  return time >= QUIET_HOURS.start || time < QUIET_HOURS.end;
}

/** An urgent posting is announced at once, however recent the worker's last notice is. */
export function isUrgentPosting(startsAt: Date, now: Date): boolean {
  return !isWithinQuietHours(now) && startsAt.getTime() - now.getTime() <= URGENT_LEAD_TIME_MS;
}
