import { screen } from '@testing-library/react-native';
import { refuseWith } from './support/fake-api';
import { enterText, pressButton, pressByRole, renderApp } from './support/render-app';
import { buildPage, buildPosting, CLINIC_ME, WORKER_ME, WORKER_PROFILE } from './support/responses';

const YESTERDAY = '2027-02-04';

function buildShift(overrides) {
  return {
    ...buildPosting(),
    id: 'shift-1',
    status: 'booked',
    workerId: WORKER_PROFILE.userId,
    worker: WORKER_PROFILE,
    actualStart: null,
    actualEnd: null,
    actualBreakMinutes: null,
    cancelReason: null,
    cancelledAt: null,
    pay: null,
    payoutStatus: 'none',
    paidAmount: 0,
    hourReport: null,
    objectionNote: null,
    objectedAt: null,
    objectionResolvedAt: null,
    changeRequest: null,
    hasReviewed: false,
    offer: null,
    canOffer: false,
    isFavourite: false,
    ...overrides,
  };
}

async function openShift(me, overrides) {
  const shift = buildShift(overrides);
  const isWorker = me === WORKER_ME;
  const { api } = await renderApp({
    me,
    answers: {
      [isWorker ? 'GET /shifts' : 'GET /me/actionable-shifts']: buildPage([shift]),
      'GET /shifts/shift-1': shift,
      'POST /shifts/shift-1/complete': shift,
    },
  });
  await pressByRole('tab', isWorker ? /My shifts/ : /Worked shifts/);
  await pressButton(isWorker ? /Sample Dental/ : /Hana Sample/);
  return api;
}

test('the completion form sends the posted break', async () => {
  const api = await openShift(CLINIC_ME, { date: YESTERDAY, breakMinutes: 45 });
  await pressButton('Confirm completion');
  await pressButton('Confirm these hours');

  expect(api.listRequests('POST /shifts/shift-1/complete')[0].body).toEqual({
    actualStart: '10:00',
    actualEnd: '13:00',
    breakMinutes: 45,
  });
});

test('the pay updates as the break is typed', async () => {
  await openShift(CLINIC_ME, { date: YESTERDAY });
  await pressButton('Confirm completion');
  await enterText('Break', '２５');

  expect(screen.getByText('¥5,166')).toBeOnTheScreen();
});

test('hours that overlap another shift show the cause in the form', async () => {
  const api = await openShift(CLINIC_ME, { date: YESTERDAY });
  api.answers['POST /shifts/shift-1/complete'] = refuseWith(409, 'hours_overlap', {
    actualStart: { code: 'hours_overlap' },
  });
  await pressButton('Confirm completion');
  await pressButton('Confirm these hours');

  expect(await screen.findByText(/overlaps hours already confirmed/)).toBeOnTheScreen();
});

test('a shift that has started offers a report instead of a cancellation', async () => {
  await openShift(WORKER_ME, { date: YESTERDAY });

  expect(await screen.findByRole('button', { name: 'Report your hours' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Cancel shift' })).toBeNull();
});

test('cancelling within 24 hours warns about the record first', async () => {
  await openShift(WORKER_ME, { date: '2027-02-06', start: '08:59' });
  await pressButton('Cancel shift');

  expect(await screen.findByText(/this will go on your record/)).toBeOnTheScreen();
});
