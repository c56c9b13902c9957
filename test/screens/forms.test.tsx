import { fireEvent, screen } from '@testing-library/react-native';
import { answerAfter, refuseWith } from './support/fake-api';
import { advanceTime, enterText, pressButton, renderApp } from './support/render-app';
import { buildPage, buildPosting, CLINIC_ME } from './support/responses';

const DELAY_MS = 5000;

test("the keyboard's return key sends nothing while the form is submitting", async () => {
  const { api } = await renderApp({
    me: null,
    answers: { 'POST /auth/sms/request': answerAfter(DELAY_MS, { challengeId: 'challenge-1' }) },
  });
  await enterText('Mobile number', '09012345678');
  await pressButton('Send code');
  fireEvent(screen.getByLabelText('Mobile number'), 'submitEditing');
  await advanceTime(100);

  expect(api.listRequests('POST /auth/sms/request')).toHaveLength(1);
});

describe('leaving a form while it is saving', () => {
  const posting = buildPosting({ bookedCount: 0, waitingCount: 0, applicationCount: 0 });

  async function saveAndGoBack(answer) {
    await renderApp({
      me: CLINIC_ME,
      answers: {
        'GET /me/postings': buildPage([posting]),
        'GET /me/postings/posting-1': posting,
        'PUT /postings/posting-1': answerAfter(DELAY_MS, answer),
      },
    });
    await pressButton(/Fri 12 Feb/);
    await pressButton('Edit');
    await enterText('Hourly wage', '2100');
    await pressButton('Save');
    await pressButton('Back');
    await advanceTime(DELAY_MS + 1500);
  }

  test('a late success closes no other screen', async () => {
    await saveAndGoBack(posting);

    expect(screen.getByText('Saved')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Cancel posting' })).toBeOnTheScreen();
  });

  test('a late failure is shown', async () => {
    await saveAndGoBack(refuseWith(409, 'posting_has_applications'));

    expect(screen.getByText(/wasn't saved\. The terms can't change/)).toBeOnTheScreen();
  });
});
