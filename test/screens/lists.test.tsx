import { act, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import { endSession, startSession } from '@/store/session';
import { answerAfter } from './support/fake-api';
import { getLatestSocket } from './support/fake-socket';
import { advanceTime, pressByRole, renderApp } from './support/render-app';
import { buildPage, buildPosting, CLINIC, CLINIC_ME, WORKER_ME } from './support/responses';

async function openSearch(answer) {
  const { api } = await renderApp({ me: WORKER_ME, answers: { 'GET /postings': answer } });
  await pressByRole('tab', 'Search');
  await screen.findByText('Sample Dental');
  return api;
}

function buildTwoPageAnswer(firstWage) {
  return ({ query }) =>
    query.cursor
      ? buildPage([buildPosting({ id: 'posting-2', wage: 3000 })])
      : { ...buildPage([buildPosting({ wage: firstWage })]), nextCursor: 'page-2' };
}

test('reaching the end during a refresh keeps the refresh and loads the next page', async () => {
  const api = await openSearch(buildTwoPageAnswer(2000));
  api.answers['GET /postings'] = answerAfter(1000, buildTwoPageAnswer(2500));
  getLatestSocket().emit('refresh', 'postings');
  await advanceTime(200);
  act(() => void screen.UNSAFE_getByType(FlatList).props.onEndReached());
  await advanceTime(3000);

  expect(screen.UNSAFE_getByType(FlatList).props.data).toMatchObject([
    { wage: 2500 },
    { wage: 3000 },
  ]);
});

test('returning to Search refreshes old results', async () => {
  const api = await openSearch(buildPage([buildPosting()]));
  await pressByRole('tab', 'Calendar');
  api.answers['GET /postings'] = buildPage();
  await advanceTime(20_000);
  await pressByRole('tab', 'Search');

  expect(await screen.findByText(/No shifts match/)).toBeOnTheScreen();
});

test('pressing the active tab scrolls its list to the top', async () => {
  const scrollToOffset = jest.spyOn(FlatList.prototype, 'scrollToOffset');
  await openSearch(buildPage([buildPosting()]));
  await pressByRole('tab', 'Search');

  expect(scrollToOffset.mock.calls).toEqual([[{ offset: 0, animated: true }]]);
});

test("a posting's distance is computed from the profile's location", async () => {
  await openSearch(buildPage([buildPosting({ clinic: { ...CLINIC, lat: 35.78 } })]));

  expect(screen.getByText('11.1 km')).toBeOnTheScreen();
});

test('a new session opens Postings on Upcoming', async () => {
  await renderApp({ me: CLINIC_ME });
  await pressByRole('tab', 'Past');
  act(() => endSession());
  act(() => startSession({ token: 'token-2', userId: CLINIC_ME.user.id }));

  expect(await screen.findByRole('tab', { name: 'Upcoming' })).toBeSelected();
});
