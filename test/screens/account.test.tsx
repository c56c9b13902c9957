import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { answerConfirmation } from '@/store/confirmation';
import { refuseWith, waitUntilTimeout } from './support/fake-api';
import { advanceTime, enterText, pressButton, pressByRole, renderApp } from './support/render-app';
import { WORKER_ME } from './support/responses';

const SERVICE_LINKS = {
  terms: 'https://inlay.example/terms',
  privacy: 'https://inlay.example/privacy',
  support: null,
};

async function openSettings(answers = {}) {
  const app = await renderApp({
    me: WORKER_ME,
    answers: { 'GET /service-links': SERVICE_LINKS, 'PUT /me/language': {}, ...answers },
  });
  await pressButton('Settings');
  return app;
}

async function openCodeScreen(answers = {}) {
  const app = await renderApp({
    me: null,
    answers: {
      'GET /service-links': SERVICE_LINKS,
      'POST /auth/sms/request': { challengeId: 'challenge-1' },
      'POST /auth/sms/verify': { ticket: 'ticket-1', isNew: true },
      ...answers,
    },
  });
  await enterText('Mobile number', '090-1234-5678');
  await pressButton('Send code');
  return app;
}

async function confirmDialog() {
  await act(() => answerConfirmation(true));
  await advanceTime(50);
}

test('sign-out sends the token and does not wait for the answer', async () => {
  const { api, services } = await openSettings({ 'POST /auth/sign-out': waitUntilTimeout });
  await pressButton('Sign out');
  await confirmDialog();

  expect(screen.getByText('Sign in or sign up')).toBeOnTheScreen();
  expect(await services.tokenStore.getToken()).toBeNull();
  expect(api.listRequests('POST /auth/sign-out')[0].headers.Authorization).toBe('Bearer token-1');
});

test('a language change is sent to the server', async () => {
  const { api } = await openSettings();
  await pressByRole('tab', '日本語');

  expect(api.listRequests('PUT /me/language').at(-1).body).toEqual({ language: 'ja' });
});

test("a link in Settings opens the operator's page", async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await openSettings();
  await pressButton(/Privacy policy/);

  expect(openUrl).toHaveBeenCalledWith(SERVICE_LINKS.privacy);
});

test('a link that the operator has not set is left out', async () => {
  await openSettings();
  await screen.findByText('Terms of use');

  expect(screen.queryByText('Contact support')).toBeNull();
});

test('without an SMTP server Security offers no e-mail address', async () => {
  await openSettings({
    'GET /me/security': { email: null, isMailAvailable: false, otherSessionCount: 0 },
  });
  await pressButton(/Security/);
  await screen.findByText('Change password');

  expect(screen.queryByText(/e-mail/)).toBeNull();
});

test('other phones are signed out after a confirmation', async () => {
  const overview = { email: null, isMailAvailable: true, otherSessionCount: 2 };
  await openSettings({
    'GET /me/security': () => ({ ...overview }),
    'DELETE /me/other-sessions': () => void (overview.otherSessionCount = 0),
  });
  await pressButton(/Security/);
  await pressButton('Sign out other phones');
  await confirmDialog();

  expect(await screen.findByText("You're signed in on this phone only.")).toBeOnTheScreen();
});

test('sign-up links the terms', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await openCodeScreen();
  await enterText('SMS code', '123456');
  await pressByRole('link', 'Terms of use');

  expect(openUrl).toHaveBeenCalledWith(SERVICE_LINKS.terms);
});

test('a resent code replaces the challenge', async () => {
  const { api } = await openCodeScreen();
  api.answers['POST /auth/sms/request'] = { challengeId: 'challenge-2' };
  await advanceTime(61_000);
  await pressButton('Send a new code');
  await enterText('SMS code', '123456');

  expect(api.listRequests('POST /auth/sms/verify')[0].body.challengeId).toBe('challenge-2');
});

test('an expired ticket returns to the phone number', async () => {
  await openCodeScreen({
    'POST /auth/sms/verify': { ticket: 'ticket-1', isNew: false },
    'POST /auth/password': refuseWith(422, 'ticket_expired'),
  });
  await enterText('SMS code', '123456');
  await enterText('Password', 'secret123');
  await pressButton('Sign in');

  expect(screen.getByText(/That took too long/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send code' })).toBeOnTheScreen();
});

test('deletion warns of an unanswered change request', async () => {
  const preview = {
    bookedShiftCount: 0,
    pendingChangeCount: 1,
    owedAmount: 0,
    hasBankAccount: false,
  };
  await openSettings({ 'GET /me/deletion-preview': preview });
  await pressButton('Delete account');

  expect(screen.getByText(/You have a change request to answer/)).toBeOnTheScreen();
});
