import { randomInt } from 'node:crypto';
import { addDaysToDate, getJapanDate } from '@inlay/core/rules/time';
import { addHours } from 'date-fns';
import { createImage, encodeBase64 } from '../images.ts';

const SEARCHED_HOUR_COUNT = 5000;

/** The scenario of a route that takes no input. */
export function buildEmptyRequest() {
  return {};
}

export function getRelativeDate(server, dayCount) {
  return addDaysToDate(getJapanDate(server.context.clock.now()), dayCount);
}

export function generatePhone() {
  return `+8190${randomInt(20_000_000, 100_000_000)}`;
}

export function createUser(server, role) {
  return role === 'worker' ? server.createWorker() : server.createClinic();
}

export async function createParties(server) {
  return { worker: await server.createWorker(), clinic: await server.createClinic() };
}

/** Returns the body of a setup request, which must succeed. */
export async function sendSetupRequest(server, account, method, url, body?) {
  const response = await server.request(account, method, url, body);
  if (response.status !== 200) {
    throw new Error(`${method} ${url} returned ${JSON.stringify(response)}`);
  }
  return response.body;
}

export function encodeSampleImage() {
  return encodeBase64(createImage({ width: 32, height: 32 }).png());
}

/** Finds the nearest hour, from 48 hours ahead (`direction=1`) or ago (-1), without a shift. */
async function findFreeHour(server, worker, direction) {
  const [timeRange] = await server.runSql(
    `select local_start::date as date, local_start::time as start,
       local_start::time + interval '1 hour' as "end"
     from generate_series(0, $4::int) hour_index,
       date_trunc('hour', $2::timestamptz + hour_index * $3 * interval '1 hour', 'UTC') hour_start,
       timezone('Asia/Tokyo', hour_start) local_start
     where extract(hour from local_start) < 23 and not tstzrange(hour_start, hour_start + interval '1 hour') && (
       select coalesce(range_agg(tstzrange(starts_at, ends_at)), '{}') from shifts where worker_id = $1)
     order by hour_index limit 1`,
    [
      worker.userId,
      addHours(server.context.clock.now(), 48 * direction),
      direction,
      SEARCHED_HOUR_COUNT,
    ],
  );
  return timeRange;
}

export async function createOpenPosting(server, { worker, clinic }) {
  return server.createPosting(clinic, await findFreeHour(server, worker, 1));
}

export async function createWaitingApplication(server, parties) {
  return server.createApplication(parties.worker, await createOpenPosting(server, parties));
}

export async function createUpcomingShift(server, parties) {
  return server.createShift(parties.worker, await createOpenPosting(server, parties));
}

/** Returns the shift's id with actual hours that differ from the posted ones. */
export async function createPastShift(server, { worker, clinic }, status) {
  const posting = await server.createPosting(clinic, await findFreeHour(server, worker, -1));
  const { id } = await server.createShift(worker, posting, { status });
  return { id, hours: { actualStart: posting.start, actualEnd: posting.end, breakMinutes: 10 } };
}
