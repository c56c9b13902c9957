import { addDaysToDate, getJapanDate } from '@inlay/core/rules/time';

/** Creates a shift from 10:00 to 13:00, `daysAgo` days before the server's today. */
export async function createCompletedShift(server, worker, clinic, daysAgo = 1) {
  const date = addDaysToDate(getJapanDate(server.context.clock.now()), -daysAgo);
  const posting = await server.createPosting(clinic, { date });
  return server.createShift(worker, posting, { status: 'completed' });
}

/** Creates one completed shift on each of the last `shiftCount` days. */
export function createCompletedShifts(server, worker, clinic, shiftCount) {
  return Promise.all(
    Array.from({ length: shiftCount }, (_, index) =>
      createCompletedShift(server, worker, clinic, index + 1),
    ),
  );
}
