import { screen } from '@testing-library/react-native';
import { failAsUnreachable, refuseWith } from './support/fake-api';
import { enterText, pressButton, pressByRole, renderApp } from './support/render-app';
import {
  buildCalendar,
  buildPage,
  buildPosting,
  CLINIC_ME,
  WORKER_ME,
  WORKER_PROFILE,
} from './support/responses';

async function fillPostingForm({ day, wage }) {
  const app = await renderApp({
    me: CLINIC_ME,
    answers: {
      'GET /me/invitees': buildPage(),
      'GET /market': ({ query }) => ({
        days: [{ date: query.dates, workerCount: null }],
        medianWage: { yen: 1850, scope: 'prefecture' },
      }),
      'POST /postings': { items: [buildPosting()] },
    },
  });
  await pressButton('New posting');
  await pressByRole('checkbox', day);
  await enterText('Hourly wage', wage);
  return app;
}

test('the form shows the market and the cost of a wage typed in full-width digits', async () => {
  await fillPostingForm({ day: 'Tomorrow', wage: '２，０００円' });

  expect(await screen.findByText('Fewer than 5')).toBeOnTheScreen();
  expect(screen.getByText('¥1,850')).toBeOnTheScreen();
  expect(screen.getByText('¥8,000')).toBeOnTheScreen();
});

test('a wage below the minimum is sent only after confirmation', async () => {
  const { api } = await fillPostingForm({ day: 'Tomorrow', wage: '1279' });
  await pressButton('Post shift');
  expect(api.listRequests('POST /postings')).toHaveLength(0);

  await pressButton('Continue');
  expect(api.listRequests('POST /postings')).toMatchObject([{ body: { wage: 1279 } }]);
});

test('a start that is too soon is refused without a request', async () => {
  const { api } = await fillPostingForm({ day: 'Today', wage: '2000' });
  await pressButton('Post shift');

  expect(screen.getByText(/must start at least 30 minutes from now/)).toBeOnTheScreen();
  expect(api.listRequests('POST /postings')).toHaveLength(0);
});

test('a refused acceptance is explained in terms of the applicant', async () => {
  const applicant = {
    id: 'application-1',
    postingId: 'posting-1',
    status: 'applied',
    expiresAt: '2027-02-11T23:00:00.000Z',
    worker: WORKER_PROFILE,
    posting: buildPosting(),
    completedShiftCount: 4,
    sharedShiftCount: 1,
    shiftId: null,
  };
  await renderApp({
    me: CLINIC_ME,
    answers: {
      'GET /me/applicants': buildPage([applicant]),
      'POST /applications/application-1/accept': refuseWith(409, 'overlap'),
    },
  });
  await pressByRole('tab', /^Applicants/);
  await pressButton('Accept');

  expect(await screen.findByText(/has since been booked elsewhere/)).toBeOnTheScreen();
});

test('applying for several dates stops sending when the connection is lost', async () => {
  const otherDates = [13, 20].map((day) =>
    buildPosting({ id: `posting-${day}`, date: `2027-02-${day}` }),
  );
  const { api } = await renderApp({
    me: WORKER_ME,
    answers: {
      'GET /me/calendar': ({ query }) => buildCalendar(query.month, { '2027-02-12': 1 }),
      'GET /postings': buildPage([buildPosting()]),
      'GET /postings/posting-1': buildPosting(),
      'GET /postings/posting-1/other-dates': buildPage(otherDates),
      'POST /applications': failAsUnreachable,
    },
  });
  await pressButton(/12 February/);
  await pressButton(/Sample Dental/);
  await pressByRole('checkbox', 'Select all 2');
  await pressButton('Apply for 3 shifts');

  expect(await screen.findAllByText(/Couldn't reach the server/)).toHaveLength(3);
  expect(api.listRequests('POST /applications')).toHaveLength(1);
});
