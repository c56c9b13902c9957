import { randomUUID } from 'node:crypto';
import { insertMessage } from '@inlay/dev/builders/messages';
import {
  buildEmptyRequest,
  createPastShift,
  createUpcomingShift,
  sendSetupRequest,
} from './records.ts';

async function prepareCompletedShiftRequest(server, parties) {
  return { params: { id: (await createPastShift(server, parties, 'completed')).id } };
}

async function prepareHoursRequest(server, parties) {
  const { id, hours } = await createPastShift(server, parties, 'booked');
  return { params: { id }, body: hours };
}

async function prepareChangeProposal(server, parties) {
  const { id, hours } = await createPastShift(server, parties, 'completed');
  return { body: { shiftId: id, proposed: { status: 'completed', ...hours } } };
}

async function createChangeRequest(server, parties) {
  const { body } = await prepareChangeProposal(server, parties);
  return sendSetupRequest(server, parties.clinic, 'POST', '/change-requests', body);
}

/** Creates a thread in which the caller has received two messages. */
async function createThread(server, parties) {
  const { worker, clinic, caller } = parties;
  const shift = await createUpcomingShift(server, parties);
  const sender = caller === worker ? clinic : worker;
  const lastMessageId = randomUUID();
  await insertMessage(server.context, sender, shift, { body: 'Hello' });
  await insertMessage(server.context, sender, shift, { id: lastMessageId, body: 'See you soon' });
  return { id: shift.id, lastMessageId };
}

async function prepareThreadRequest(server, parties) {
  return { params: { id: (await createThread(server, parties)).id } };
}

export const SHIFT_SCENARIOS = {
  'GET /shifts': buildEmptyRequest,
  'GET /me/actionable-shifts': buildEmptyRequest,
  'GET /shifts/:id': prepareCompletedShiftRequest,
  'POST /shifts/:id/cancel': async (server, parties) => ({
    params: { id: (await createUpcomingShift(server, parties)).id },
    body: { reason: 'Fever' },
  }),
  'POST /shifts/:id/complete': prepareHoursRequest,
  'POST /shifts/:id/no-show': async (server, parties) => ({
    params: { id: (await createPastShift(server, parties, 'booked')).id },
  }),
  'PUT /shifts/:id/hour-report': prepareHoursRequest,
  'POST /shifts/:id/objection': async (server, parties) => ({
    ...(await prepareCompletedShiftRequest(server, parties)),
    body: { note: 'I worked longer' },
  }),

  'POST /change-requests': prepareChangeProposal,
  'POST /change-requests/:id/accept': async (server, parties) => ({
    params: { id: (await createChangeRequest(server, parties)).id },
  }),
  'POST /change-requests/:id/correction': async (server, parties) => ({
    params: { id: (await createChangeRequest(server, parties)).id },
    body: { note: 'I took no break' },
  }),
  'POST /change-requests/:id/close': async (server, parties) => {
    const { id } = await createChangeRequest(server, parties);
    const url = `/change-requests/${id}/correction`;
    await sendSetupRequest(server, parties.worker, 'POST', url, { note: 'I took no break' });
    return { params: { id } };
  },

  'POST /reviews': async (server, parties) => {
    const { id } = await createPastShift(server, parties, 'completed');
    return { body: { shiftId: id, stars: 5, text: 'Friendly and punctual' } };
  },
  'GET /shifts/:id/reviews': prepareCompletedShiftRequest,

  'GET /threads': buildEmptyRequest,
  'GET /threads/unread-count': buildEmptyRequest,
  'GET /threads/:id': prepareThreadRequest,
  'GET /threads/:id/messages': prepareThreadRequest,
  'POST /threads/:id/messages': async (server, parties) => ({
    ...(await prepareThreadRequest(server, parties)),
    body: { id: randomUUID(), body: 'Thank you' },
  }),
  'POST /threads/:id/read': async (server, parties) => {
    const { id, lastMessageId } = await createThread(server, parties);
    return { params: { id }, body: { lastMessageId } };
  },
};
