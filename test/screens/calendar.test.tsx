import { act, screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { AppState } from 'react-native';
import { describeDay } from '@/components/calendar/describeDay';
import { refuseWith } from './support/fake-api';
import { advanceTime, pressButton, pressByRole, renderApp } from './support/render-app';
import { buildCalendar, WORKER_ME } from './support/responses';

jest.mock('expo-haptics');
// Each cell calls describeDay once a render, so the calls show which cells were drawn.
jest.mock('@/components/calendar/describeDay', () => ({
  describeDay: jest.fn(jest.requireActual('@/components/calendar/describeDay').describeDay),
}));

const DAY_12 = /^Friday 12 February/;
const DAY_15 = /^Monday 15 February/;

function delayBy(durationMs) {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}

/** Renders the calendar over answers that remember marked days. Each marked day has three matches. */
async function renderCalendar({ markedDates = [], saveDelayMs = 0 } = {}) {
  const counts = Object.fromEntries(markedDates.map((date) => [date, 3]));
  const answers = {
    'GET /me/calendar': ({ query }) => buildCalendar(query.month, counts),
    async 'PUT /me/availability'({ body }) {
      await delayBy(saveDelayMs);
      for (const { date } of body.add) counts[date] = 3;
      for (const date of body.remove) delete counts[date];
      return {};
    },
  };
  const { api } = await renderApp({ me: WORKER_ME, answers });
  await screen.findByLabelText(DAY_12);
  await advanceTime(100);
  return { api, counts };
}

function getCellLabel(name) {
  return screen.getByLabelText(name).props.accessibilityLabel;
}

test('a tap marks the day, with a haptic tick, before the server answers', async () => {
  await renderCalendar({ saveDelayMs: 5000 });
  await pressButton(DAY_12);

  expect(getCellLabel(DAY_12)).toBe('Friday 12 February, Free all day, Loading, Selected');
  expect(Haptics.selectionAsync).toHaveBeenCalledTimes(1);
});

test('a cell speaks its date, holiday, state and count', async () => {
  await renderCalendar({ markedDates: ['2027-02-11'] });

  expect(getCellLabel(/11 February/)).toBe(
    'Thursday 11 February, National Foundation Day, Free all day, 3 matching shifts',
  );
});

test('a tap on another marked day only selects it', async () => {
  const { api } = await renderCalendar({ markedDates: ['2027-02-12'] });
  await pressButton(DAY_12);

  expect(getCellLabel(DAY_12)).toContain('3 matching shifts, Selected');
  expect(api.listRequests('PUT /me/availability')).toEqual([]);
});

test('quick taps end in the state of the last tap', async () => {
  const { counts } = await renderCalendar({ saveDelayMs: 1000 });
  for (const day of [DAY_12, DAY_12, DAY_12, DAY_15, DAY_15]) await pressButton(day);
  await advanceTime(6000);

  expect(counts).toEqual({ '2027-02-12': 3 });
  expect(getCellLabel(DAY_12)).toContain('3 matching shifts');
  expect(getCellLabel(DAY_15)).toContain('Not marked');
});

test('a month answer that arrives after a later change is ignored', async () => {
  const { api } = await renderCalendar();
  const answerAtOnce = api.answers['GET /me/calendar'];
  api.answers['GET /me/calendar'] = (request) => {
    const earlierState = answerAtOnce(request);
    return delayBy(3000).then(() => earlierState);
  };
  await pressButton(DAY_12);
  api.answers['GET /me/calendar'] = answerAtOnce;
  await pressButton(DAY_12);
  await advanceTime(5000);

  expect(getCellLabel(DAY_12)).toContain('Not marked');
});

test('a failed save rolls back and says so', async () => {
  const { api } = await renderCalendar();
  api.answers['PUT /me/availability'] = refuseWith(500, 'internal_error');
  await pressButton(DAY_12);

  expect(await screen.findByText(/Your change wasn't saved/)).toBeOnTheScreen();
  expect(getCellLabel(DAY_12)).toContain('Not marked');
});

test('marking a day redraws only that cell', async () => {
  await renderCalendar({ markedDates: ['2027-02-15'] });
  describeDay.mockClear();
  await pressButton(DAY_12);
  await screen.findByLabelText(/12 February.*3 matching shifts/);

  const drawnDates = new Set(describeDay.mock.calls.map(([{ day }]) => day.date));
  expect([...drawnDates]).toEqual(['2027-02-12']);
});

test('today moves when the app is reopened the next morning', async () => {
  jest.setSystemTime(new Date('2027-02-11T23:50+09:00'));
  await renderCalendar();
  jest.setSystemTime(new Date('2027-02-12T07:00+09:00'));
  await act(async () =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')),
  );

  expect(getCellLabel(DAY_12)).toContain('Today');
});

test('the day view opens in the month that was on screen', async () => {
  await renderCalendar();
  await pressButton('Next month');
  await pressByRole('tab', 'Day');

  expect(await screen.findByText('Mon 1 Mar')).toBeOnTheScreen();
});
