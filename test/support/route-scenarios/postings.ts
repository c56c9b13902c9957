import { randomUUID } from 'node:crypto';
import { getMonthOfDate } from '@inlay/core/rules/time';
import {
  buildEmptyRequest,
  createOpenPosting,
  createUpcomingShift,
  createWaitingApplication,
  getRelativeDate,
  sendSetupRequest,
} from './records.ts';

const TIME_RANGE = { start: '10:00', end: '13:00' };
const TERMS = { role: 'hygienist', ...TIME_RANGE, wage: 2000, headcount: 2, duties: 'Scaling' };

function listDates(server) {
  return [getRelativeDate(server, 7), getRelativeDate(server, 8)];
}

function buildMonthRequest(server) {
  return { query: { month: getMonthOfDate(getRelativeDate(server, 7)) } };
}

async function preparePostingRequest(server, parties) {
  return { params: { id: (await createWaitingApplication(server, parties)).postingId } };
}

async function prepareApplicationRequest(server, parties) {
  return { params: { id: (await createWaitingApplication(server, parties)).id } };
}

/** Makes the worker a favourite, and returns the id of a posting that they have not applied for. */
async function prepareInvitation(server, parties) {
  await createWaitingApplication(server, parties);
  await sendSetupRequest(server, parties.clinic, 'PUT', `/favourites/${parties.worker.userId}`);
  return (await createOpenPosting(server, parties)).id;
}

export const POSTING_SCENARIOS = {
  'POST /postings': (server) => ({
    body: { ...TERMS, dates: listDates(server), requestId: `request-${randomUUID()}` },
  }),
  'GET /postings/:id': preparePostingRequest,
  'GET /postings/:id/other-dates': preparePostingRequest,
  'PUT /postings/:id': async (server, parties) => ({
    params: { id: (await createOpenPosting(server, parties)).id },
    body: { ...TERMS, date: getRelativeDate(server, 7) },
  }),
  'POST /postings/:id/close': preparePostingRequest,
  'POST /postings/:id/cancel': async (server, parties) => ({
    params: { id: (await createUpcomingShift(server, parties)).postingId },
    body: { reason: 'Closed for the day' },
  }),
  'GET /me/postings': buildEmptyRequest,
  'GET /me/postings/:id': preparePostingRequest,
  'GET /market': (server) => ({
    query: { role: TERMS.role, dates: listDates(server).join(','), ...TIME_RANGE },
  }),

  'GET /me/availability': (server) => ({
    query: { from: getRelativeDate(server, 0), to: getRelativeDate(server, 60) },
  }),
  'PUT /me/availability': (server) => ({
    body: {
      add: listDates(server).map((date) => ({ date, start: '08:00', end: '20:00' })),
      remove: [getRelativeDate(server, 9)],
    },
  }),
  'GET /me/calendar': buildMonthRequest,
  'GET /me/schedule': buildMonthRequest,
  'GET /me/calendar/suggestions': (server) => ({ query: { date: getRelativeDate(server, 7) } }),
  'GET /postings': buildEmptyRequest,
  'GET /clinic-pins': buildEmptyRequest,
  'GET /clinics/:id/postings': (_server, { clinic }) => ({ params: { id: clinic.clinicId } }),

  'POST /applications': async (server, parties) => {
    const { id, revision } = await createOpenPosting(server, parties);
    return { body: { postingId: id, revision } };
  },
  'POST /applications/:id/accept': prepareApplicationRequest,
  'POST /applications/:id/decline': prepareApplicationRequest,
  'POST /applications/:id/withdraw': prepareApplicationRequest,
  'GET /postings/:id/applications': preparePostingRequest,
  'GET /me/applicants': buildEmptyRequest,
  'GET /me/applied-postings': buildEmptyRequest,
  'POST /postings/:id/invitations': async (server, parties) => ({
    params: { id: await prepareInvitation(server, parties) },
    body: { workerIds: [parties.worker.userId] },
  }),
  'GET /me/invitees': async (server, parties) => ({
    query: { role: TERMS.role, postingId: await prepareInvitation(server, parties) },
  }),
};
