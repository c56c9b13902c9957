import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { SCREENS } from '@/app/navigation/routes';
import { getNotificationDestination } from '@/utils/notificationDestination';
import { createLocalPushService, LOCAL_DEVICE_TOKEN } from '../../dev/mobile/localPushService';
import { advanceTime, pressButton, renderApp } from './support/render-app';
import { buildPosting, WORKER_ME } from './support/responses';
import { THREAD_ANSWERS } from './support/thread-responses';

const MESSAGE_PUSH = { type: 'message', shiftId: 'shift-1' };
const MESSAGE_TEXT = 'Please use the side door';

async function renderWithPush(options?) {
  const pushService = createLocalPushService(options);
  const { api } = await renderApp({
    me: WORKER_ME,
    services: { pushService },
    answers: { ...THREAD_ANSWERS, 'GET /postings/posting-1': buildPosting(), 'POST /devices': {} },
  });
  await advanceTime(50);
  await advanceTime(50);
  return { api, pushService };
}

async function emitPush(emit) {
  act(emit);
  await advanceTime(50);
  await advanceTime(50);
}

test("the device's token is registered with its platform", async () => {
  const { api } = await renderWithPush();

  expect(api.listRequests('POST /devices')).toMatchObject([
    { body: { token: LOCAL_DEVICE_TOKEN, platform: Platform.OS } },
  ]);
});

test('nothing is registered when permission is denied', async () => {
  const { api } = await renderWithPush({ isPermissionDenied: true });

  expect(api.listRequests('POST /devices')).toEqual([]);
});

test.each([
  ['worker', { type: 'invitation', postingId: 'posting-1' }, 'PostingDetail'],
  ['clinic', { type: 'application_received', postingId: 'posting-1' }, 'OwnPosting'],
  ['worker', { type: 'change_requested', shiftId: 'shift-1' }, 'ChangeRequest'],
  ['clinic', { type: 'correction_requested', shiftId: 'shift-1' }, 'ShiftDetail'],
  ['clinic', { type: 'offer_accepted', offerId: 'offer-1' }, 'Offers'],
  ['worker', { type: 'verification_rejected' }, 'Verification'],
  ['worker', { type: 'payout_paid' }, 'Earnings'],
  ['worker', { type: 'payout_bounced' }, 'BankAccount'],
  ['clinic', { type: 'email_changed' }, 'Security'],
])('for a %s, %j opens %s', (role, target, expectedName) => {
  const { name } = getNotificationDestination(target, role);

  expect(name).toBe(expectedName);
  expect(SCREENS.find((definition) => definition.name === name).audiences).toContain(role);
});

test('a tap on a new posting opens the posting', async () => {
  const { pushService } = await renderWithPush();

  await emitPush(() => pushService.emitTap({ type: 'new_posting', postingId: 'posting-1' }));

  expect(screen.getByRole('button', { name: 'Apply' })).toBeOnTheScreen();
});

test('a cold start from a message opens its thread', async () => {
  await renderWithPush({ launchData: MESSAGE_PUSH });

  expect(await screen.findByText(MESSAGE_TEXT)).toBeOnTheScreen();
});

test('a tap on a summary returns to the calendar', async () => {
  const { pushService } = await renderWithPush({ launchData: MESSAGE_PUSH });

  await emitPush(() =>
    pushService.emitTap({ type: 'new_posting', postingId: 'posting-1', postingCount: 5 }),
  );

  expect(screen.getByRole('tab', { name: 'Calendar' })).toBeSelected();
});

test.each([
  ['another account', { ...MESSAGE_PUSH, userId: 'user-2' }],
  ['an unknown type', { type: 'future_type' }],
])('a tap on a push of %s opens nothing', async (_description, data) => {
  const { pushService } = await renderWithPush();

  await emitPush(() => pushService.emitTap(data));

  expect(screen.getByRole('tab', { name: 'Calendar' })).toBeSelected();
});

test('a push that arrives while the app is in use offers to open its screen', async () => {
  const { pushService } = await renderWithPush();
  await emitPush(() => pushService.emitReceived('New message', MESSAGE_PUSH));

  await pressButton('Open');

  expect(await screen.findByText(MESSAGE_TEXT)).toBeOnTheScreen();
});

test('a push for the open thread shows no toast', async () => {
  const { pushService } = await renderWithPush({ launchData: MESSAGE_PUSH });

  await emitPush(() => pushService.emitReceived('New message', MESSAGE_PUSH));

  expect(screen.queryByText('New message')).toBeNull();
});
