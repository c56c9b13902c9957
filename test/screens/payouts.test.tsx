import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { refuseWith } from './support/fake-api';
import { advanceTime, enterText, pressButton, pressByRole, renderApp } from './support/render-app';
import { buildPage, WORKER_ME } from './support/responses';

const EARNINGS = {
  months: [
    { month: '2027-01', pendingAmount: 0, paidAmount: 21_600 },
    { month: '2027-02', pendingAmount: 4500, paidAmount: 5400 },
  ],
  owedAmount: 4500,
  nextTransfer: { date: '2027-02-12', amount: 4500 },
};

const STATS = {
  views: 0,
  favouriteCount: 0,
  record: { completedCount: 0, lateCancellationCount: 0, noShowCount: 0 },
  recentReviews: [],
};

async function openMyPage() {
  const app = await renderApp({
    me: WORKER_ME,
    answers: {
      'GET /me/stats': STATS,
      'GET /me/earnings': EARNINGS,
      'GET /banks': buildPage([{ code: '0001', name: 'みずほ銀行', kana: 'ﾐｽﾞﾎ' }]),
      'GET /banks/0001/branches': buildPage([{ code: '210', name: '渋谷', kana: 'ｼﾌﾞﾔ' }]),
      'PUT /me/bank-account': {},
    },
  });
  await pressByRole('tab', /My Page/);
  return app;
}

async function fillAccountForm() {
  const app = await openMyPage();
  await pressButton(/Add one to get paid/);
  await pressButton('Add bank account');
  await pressButton(/みずほ銀行/);
  await pressButton(/渋谷/);
  await enterText('Account number', '１２３４５');
  await enterText('Account holder', 'みほん しょうこ');
  await enterText('Inlay password', 'secret123');
  return app;
}

test("My Page shows the month's earnings and the next transfer", async () => {
  await openMyPage();

  expect(await screen.findByText('¥9,900')).toBeOnTheScreen();
  expect(screen.getByLabelText('January 2027: ¥21,600 paid, ¥0 pending')).toBeOnTheScreen();
  expect(screen.getByText('¥4,500 due on Fri 12 Feb')).toBeOnTheScreen();
});

test("the holder's name is previewed without rewriting what was typed", async () => {
  await fillAccountForm();

  expect(screen.getByText('ﾐﾎﾝ ｼﾖｳｺ')).toBeOnTheScreen();
  expect(screen.getByLabelText('Account holder')).toHaveDisplayValue('みほん しょうこ');
});

test('saving sends the normalized account and stores none of it on the phone', async () => {
  const { api } = await fillAccountForm();

  await pressButton('Save');
  await advanceTime(5000);

  expect(api.listRequests('PUT /me/bank-account')).toMatchObject([
    {
      body: {
        bankCode: '0001',
        branchCode: '210',
        accountNumber: '0012345',
        holderKana: 'ﾐﾎﾝ ｼﾖｳｺ',
      },
    },
  ]);
  const storedEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(storedEntries)).not.toMatch(/0012345|secret123/);
});

test('a wrong password shows an error and keeps the input', async () => {
  const { api } = await fillAccountForm();
  api.answers['PUT /me/bank-account'] = refuseWith(422, 'wrong_password', {
    currentPassword: { code: 'wrong_password' },
  });

  await pressButton('Save');

  expect(await screen.findByRole('alert', { name: /password/i })).toBeOnTheScreen();
  expect(screen.getByLabelText('Account number')).toHaveDisplayValue('１２３４５');
});
