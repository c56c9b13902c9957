import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { refuseWith, waitUntilTimeout } from './support/fake-api';
import { advanceTime, enterText, pressButton, renderApp } from './support/render-app';
import { buildCalendar, buildPage, buildPosting, WORKER_ME } from './support/responses';

async function openPosting() {
  const app = await renderApp({
    me: WORKER_ME,
    answers: {
      'GET /me/calendar': ({ query }) => buildCalendar(query.month, { '2027-02-12': 1 }),
      'GET /postings': buildPage([buildPosting()]),
      'GET /postings/posting-1': buildPosting(),
    },
  });
  await pressButton(/12 February/);
  await pressButton(/Sample Dental/);
  return app;
}

async function applyWithAnswer(answer) {
  const app = await openPosting();
  app.api.answers['POST /applications'] = answer;
  await pressButton('Apply');
  return app;
}

test('requests carry the stored token', async () => {
  const { api } = await renderApp({ me: WORKER_ME });

  expect(api.listRequests('GET /me')[0].headers.Authorization).toBe('Bearer token-1');
});

test('a 409 shows its translated message', async () => {
  await applyWithAnswer(refuseWith(409, 'filled'));

  expect(await screen.findByText('This shift has just been filled.')).toBeOnTheScreen();
});

test('a 401 returns to sign-in and leaves nothing in storage', async () => {
  const { services } = await applyWithAnswer(refuseWith(401, 'unauthenticated'));
  await advanceTime(5000);

  expect(screen.getByText('Your session has ended. Please sign in again.')).toBeOnTheScreen();
  expect(await services.tokenStore.getToken()).toBeNull();
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('a 422 shows beside its field and keeps the input', async () => {
  const fields = { phone: { code: 'invalid_phone' } };
  await renderApp({
    me: null,
    answers: { 'POST /auth/sms/request': refuseWith(422, 'invalid_input', fields) },
  });
  await enterText('Mobile number', '０９０１２３４５６７８');
  await pressButton('Send code');

  expect(await screen.findByText(/Enter a Japanese mobile number/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('０９０１２３４５６７８')).toBeOnTheScreen();
});

test('a form that failed can be submitted again unchanged', async () => {
  const { api } = await renderApp({
    me: null,
    answers: { 'POST /auth/sms/request': refuseWith(503, 'sms_unavailable') },
  });
  await enterText('Mobile number', '09012345678');
  await pressButton('Send code');
  await screen.findByText(/couldn't send the text message/);
  api.answers['POST /auth/sms/request'] = { challengeId: 'challenge-1' };
  await pressButton('Send code');

  expect(await screen.findByText('Enter the code')).toBeOnTheScreen();
});

test('a slow server shows a spinner, then times out at 15 seconds with a retry', async () => {
  const { api } = await renderApp({ me: WORKER_ME, answers: { 'GET /me': waitUntilTimeout } });
  await advanceTime(14_000);
  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();

  await advanceTime(1100);
  api.answers['GET /me'] = WORKER_ME;
  await pressButton('Try again');

  expect(await screen.findByText('February 2027')).toBeOnTheScreen();
});

test('an unreachable server shows the banner and disables Apply', async () => {
  const { api } = await openPosting();
  api.disconnect();
  await pressButton('Apply');

  expect(await screen.findByText('Offline')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Apply' })).toBeDisabled();
});

test('a server error is reported with the route pattern and no ids', async () => {
  const { services } = await applyWithAnswer(refuseWith(500, 'internal_error'));

  const messages = services.crashReporter.recordError.mock.calls.map(([error]) => error.message);
  expect(messages).toEqual(['POST /applications failed with code=internal_error']);
});

test('a render error is reported and shows a way to retry', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const { services } = await renderApp({
    me: { ...WORKER_ME, profile: { ...WORKER_ME.profile, selectedPrefecture: 99 } },
  });

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  expect(services.crashReporter.recordError).toHaveBeenCalledWith(expect.any(RangeError));
  consoleError.mockRestore();
});
