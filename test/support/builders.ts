import { EARTH_RADIUS_KM } from '@inlay/core/rules/geo';
import {
  insertAccount,
  insertClinic,
  insertWorker,
  TOKYO_STATION,
} from '@inlay/dev/builders/accounts';
import { insertApplication, insertPosting, insertShift } from '@inlay/dev/builders/bookings';

/** Friday 5 February 2027, 09:00 in Japan. A default posting is a week later, on the 12th. */
export const TEST_NOW = '2027-02-05T09:00:00+09:00';
export const POSTING_DATE = '2027-02-12';

/** Returns the point `distanceKm` north of Tokyo Station, the builders' default location. */
export function getLocationAtDistance(distanceKm) {
  return {
    lat: TOKYO_STATION.lat + ((distanceKm / EARTH_RADIUS_KM) * 180) / Math.PI,
    lng: TOKYO_STATION.lng,
  };
}

/** The row builders of dev/builders, bound to the context that `getContext` returns. */
export function bindBuilders(getContext) {
  return {
    createAccount: (options) => insertAccount(getContext(), options),
    createWorker: (options?) => insertWorker(getContext(), options),
    createClinic: (options?) => insertClinic(getContext(), options),
    createPosting: (clinic, options?) => insertPosting(getContext(), clinic, options),
    createApplication: (worker, posting, status?) =>
      insertApplication(getContext(), worker, posting, status),
    createShift: (worker, posting, options?) => insertShift(getContext(), worker, posting, options),
    /** Runs SQL as the operator's console would, and returns the rows. */
    runSql: async (statement, values?) => (await getContext().pool.query(statement, values)).rows,
  };
}

/** Returns the code in the latest SMS sent to `phone` (E.164). */
export function getLatestCode(outbox, phone) {
  return outbox.sms.findLast((message) => message.phone === phone)?.text.match(/\d{6}/)?.[0];
}
