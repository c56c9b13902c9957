import { POSTING_DATE } from './builders.ts';

/** After the end of the builders' default posting, 10:00-13:00 on 12 February. */
export const AFTER_SHIFT = '2027-02-12T20:00:00+09:00';

export function buildHours(actualStart, actualEnd, breakMinutes?) {
  return { actualStart, actualEnd, breakMinutes };
}

export function buildCompletion(actualStart, actualEnd, breakMinutes?) {
  return { status: 'completed', ...buildHours(actualStart, actualEnd, breakMinutes) };
}

/** Inserts a shift, with new accounts unless given, and returns it with both sides' calls on it. */
export async function createBooking(server, options = {}) {
  const worker = options.worker ?? (await server.createWorker());
  const clinic = options.clinic ?? (await server.createClinic());
  const posting = await server.createPosting(clinic, { date: POSTING_DATE, ...options.posting });
  const shift = await server.createShift(worker, posting, options.shift);
  const path = `/shifts/${shift.id}`;
  const booking = {
    worker,
    clinic,
    posting,
    shift,
    getShift: async (account = clinic) => (await server.request(account, 'GET', path)).body,
    cancelShift: (account, reason = 'Fever') =>
      server.request(account, 'POST', `${path}/cancel`, { reason }),
    completeShift: (hours) => server.request(clinic, 'POST', `${path}/complete`, hours),
    recordNoShow: () => server.request(clinic, 'POST', `${path}/no-show`),
    reportHours: (hours) => server.request(worker, 'PUT', `${path}/hour-report`, hours),
    raiseObjection: (note) => server.request(worker, 'POST', `${path}/objection`, { note }),
    requestChange: (proposed) =>
      server.request(clinic, 'POST', '/change-requests', { shiftId: shift.id, proposed }),
    acceptChange: ({ id }) => server.request(worker, 'POST', `/change-requests/${id}/accept`),
    requestCorrection: ({ id }, note) =>
      server.request(worker, 'POST', `/change-requests/${id}/correction`, { note }),
    closeChange: ({ id }) => server.request(clinic, 'POST', `/change-requests/${id}/close`),
    applyChange: async (proposed) =>
      booking.acceptChange((await booking.requestChange(proposed)).body),
    countActionableShifts: async (account) =>
      (await server.request(account, 'GET', '/me/actionable-shifts')).body.total,
  };
  return booking;
}

/** Sends the requests at once and returns their sorted statuses. */
export async function sendConcurrently(requestCount, sendRequest) {
  const responses = await Promise.all(
    Array.from({ length: requestCount }, (_, index) => sendRequest(index)),
  );
  return responses.map((response) => response.status).sort();
}
