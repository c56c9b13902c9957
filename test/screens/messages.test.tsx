import { act, fireEvent, screen } from '@testing-library/react-native';
import { useConnectionStore } from '@/store/connection';
import { useUnsentStore } from '@/store/unsentMessages';
import { refuseWith, waitUntilTimeout } from './support/fake-api';
import { getLatestSocket } from './support/fake-socket';
import { advanceTime, enterText, pressButton, pressByRole, renderApp } from './support/render-app';
import { buildPage, WORKER_ME } from './support/responses';
import { buildMessage, THREAD_ANSWERS } from './support/thread-responses';

const LIST_ROUTE = 'GET /threads/shift-1/messages';
const SEND_ROUTE = 'POST /threads/shift-1/messages';

async function openThread(answers = {}) {
  const app = await renderApp({ me: WORKER_ME, answers: { ...THREAD_ANSWERS, ...answers } });
  await pressByRole('tab', /^Messages/);
  await pressButton(/^Sample Dental/);
  return app;
}

async function sendUntilTimeout(text) {
  const app = await openThread({ [SEND_ROUTE]: waitUntilTimeout });
  await enterText('Message', text);
  await pressButton('Send');
  await advanceTime(15_000);
  return app;
}

async function emitSocketEvent(...event) {
  act(() => void getLatestSocket().emit(...event));
  await advanceTime(100);
}

test('opening a thread marks its newest received message as read', async () => {
  const { api } = await openThread();

  expect(api.listRequests('POST /threads/shift-1/read')).toMatchObject([
    { body: { lastMessageId: 'message-1' } },
  ]);
});

test.each([
  [1000, false],
  [1001, true],
])('with %i emoji, Send has disabled=%s', async (length, disabled) => {
  await openThread();

  await enterText('Message', '😀'.repeat(length));

  expect(screen.getByRole('button', { name: 'Send', disabled })).toBeOnTheScreen();
});

test('the return key sends nothing', async () => {
  const { api } = await openThread();
  await enterText('Message', '歯科');

  fireEvent(screen.getByLabelText('Message'), 'submitEditing');
  await advanceTime(50);

  expect(api.listRequests(SEND_ROUTE)).toEqual([]);
});

test('a failed message is sent again with the same id', async () => {
  const { api } = await sendUntilTimeout('On my way');

  await pressButton('Send again');

  const [firstRequest, secondRequest] = api.listRequests(SEND_ROUTE);
  expect(secondRequest.body).toEqual({ id: firstRequest.body.id, body: 'On my way' });
});

test('a message whose response was lost shows once when the server lists it', async () => {
  const { api } = await sendUntilTimeout('On my way');
  const [{ body }] = api.listRequests(SEND_ROUTE);
  api.answers[LIST_ROUTE] = buildPage([buildMessage({ ...body, senderUserId: 'user-1' })]);

  await emitSocketEvent('refresh', 'messages');

  expect(screen.getAllByText('On my way')).toHaveLength(1);
  expect(screen.queryByText('Not sent')).toBeNull();
});

test('a draft is kept after leaving the thread', async () => {
  await openThread();
  await enterText('Message', 'Half a sentence');

  await pressButton('Back');
  await pressButton(/^Sample Dental/);

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Half a sentence');
});

test('sending is disabled while offline, with the reason', async () => {
  await openThread();
  await enterText('Message', 'On my way');

  act(() => useConnectionStore.setState({ hasNetwork: false }));

  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  expect(screen.getByText('You can send when you are back online.')).toBeOnTheScreen();
});

test('a reconnect fetches the messages that were missed', async () => {
  const { api } = await openThread();
  api.answers[LIST_ROUTE] = buildPage([buildMessage({ id: 'message-2', body: 'Missed' })]);

  await emitSocketEvent('connect');

  expect(screen.getByText('Missed')).toBeOnTheScreen();
});

test('an event that arrives during the first fetch is not lost', async () => {
  const { api } = await openThread({
    [LIST_ROUTE]: () => new Promise((resolve) => setTimeout(resolve, 1000, buildPage())),
  });
  api.answers[LIST_ROUTE] = buildPage([buildMessage({ body: 'Just now' })]);

  await emitSocketEvent('refresh', 'messages');
  await advanceTime(1000);

  expect(screen.getByText('Just now')).toBeOnTheScreen();
});

test('a socket that ends with its session signs out and discards the drafts', async () => {
  const { api, services } = await openThread();
  await enterText('Message', 'Private');
  api.answers['GET /me'] = refuseWith(401, 'unauthenticated');
  getLatestSocket().active = false;

  await emitSocketEvent('disconnect');

  expect(await services.tokenStore.getToken()).toBeNull();
  expect(useUnsentStore.getState().draftsByShiftId).toEqual({});
});
