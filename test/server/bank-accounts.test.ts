import { toZenginText } from '@inlay/core/input/zengin-text';
import { insertBankAccount, SAMPLE_BANK_ACCOUNT } from '@inlay/dev/builders/bank-accounts';
import { decryptBankDetails } from '@inlay/server/payouts/bank-details';
import { describe, expect, test } from 'vitest';
import banks from 'zengin-code';
import { bindAccountRequests } from '../support/account-requests.ts';
import { runInLockOrder } from '../support/lock-queue.ts';
import { buildRefusal, setUpTestServer } from '../support/test-server.ts';

const server = setUpTestServer();
const { getMe, preparePasswordChange } = bindAccountRequests(server);

function saveAccount(worker, overrides?) {
  return server.request(worker, 'PUT', '/me/bank-account', {
    ...SAMPLE_BANK_ACCOUNT,
    currentPassword: worker.password,
    ...overrides,
  });
}

async function searchDirectory(path, query) {
  const url = `${path}?${new URLSearchParams(query)}`;
  return (await server.request(await server.createWorker(), 'GET', url)).body;
}

describe('saving', () => {
  test("the profile's bankRef is null until an account is saved", async () => {
    const worker = await server.createWorker();
    expect((await getMe(worker)).body.profile.bankRef).toBeNull();

    await saveAccount(worker);

    expect((await getMe(worker)).body.profile.bankRef).toBe('/me/bank-account');
  });

  test('a password that is replaced during the request saves nothing', async () => {
    const worker = await server.createWorker();
    const passwordChange = await preparePasswordChange(worker);

    const [, response] = await runInLockOrder(server, 'select from users', [
      () => server.request(worker, 'PUT', '/me/password', passwordChange),
      () => saveAccount(worker),
    ]);

    expect(response).toMatchObject(buildRefusal(422, 'wrong_password'));
    expect(await server.runSql('select from bank_accounts')).toEqual([]);
  });

  test('the account is shown masked, with the name as the bank will see it', async () => {
    const worker = await server.createWorker();

    const response = await saveAccount(worker, { holderKana: 'みほん　しょうこ' });

    expect(response.body).toEqual({
      bankCode: '0001',
      bankName: 'みずほ銀行',
      branchCode: '001',
      branchName: '東京営業部',
      accountType: 'ordinary',
      accountNumber: '****567',
      holderKana: 'ﾐﾎﾝ ｼﾖｳｺ',
      hasBounced: false,
    });
    expect(await server.request(worker, 'GET', '/me/bank-account')).toEqual(response);
  });

  test('the stored value shows neither the number nor the name', async () => {
    await saveAccount(await server.createWorker());

    const [row] = await server.runSql('select encrypted_details from bank_accounts');

    expect(row.encrypted_details.toString()).not.toMatch(/1234567|ﾐﾎﾝ/);
  });

  test("one worker's stored value does not decrypt as another's", async () => {
    await insertBankAccount(server.context, await server.createWorker());
    const { userId: otherWorkerId } = await server.createWorker();

    const [row] = await server.runSql('select encrypted_details from bank_accounts');

    expect(() =>
      decryptBankDetails(server.context.settings, otherWorkerId, row.encrypted_details),
    ).toThrow('does not decrypt');
  });

  test('the owner is told in the app and by SMS', async () => {
    const worker = await server.createWorker();

    await saveAccount(worker);

    expect(await server.listNotificationTypes(worker)).toEqual(['bank_account_changed']);
    expect(server.context.outbox.sms).toMatchObject([{ phone: worker.phone }]);
  });

  test.each([
    ['currentPassword', 'wrong1234', 'wrong_password'],
    ['bankCode', '0002', 'unknown_bank'],
    ['branchCode', '000', 'unknown_branch'],
    ['holderKana', '見本 桜', 'invalid_holder_name'],
  ])('%s=%s is refused and the earlier account stays', async (field, value, code) => {
    const worker = await server.createWorker();
    const earlier = await saveAccount(worker);

    const response = await saveAccount(worker, { accountNumber: '7654321', [field]: value });

    expect(response).toMatchObject({
      status: 422,
      body: { error: { fields: { [field]: { code } } } },
    });
    expect(await server.request(worker, 'GET', '/me/bank-account')).toEqual(earlier);
  });

  test('a clinic has no bank account', async () => {
    expect(await saveAccount(await server.createClinic())).toMatchObject(
      buildRefusal(403, 'wrong_role'),
    );
  });
});

describe('the directory', () => {
  test.each([
    ['みずほ銀行', '0001'],
    ['ﾐｽﾞﾎ', '0001'],
    ['Mizuho Bank', '0001'],
    ['三菱ufj', '0005'],
    ['０００９', '0009'],
    ['みついすみともぎんこう', '0009'],
    ['paypay', '0033'],
    ['ソニー', '0035'],
    ['kyoto', '0158'],
    ['hokkaido', '0116'],
    ['ゆうちょ', '9900'],
    ['Japan Post', '9900'],
    ['城南信用金庫', '1344'],
    ['中央ろうきん', '2963'],
    ['JA東京南', '5055'],
  ])('%s finds bank %s first', async (search, code) => {
    expect((await searchDirectory('/banks', { search })).items[0]?.code).toBe(code);
  });

  test.each(['渋谷支店', 'しぶや', 'Shibuya', '２１０'])('%s finds the branch', async (search) => {
    const { items } = await searchDirectory('/banks/0001/branches', { search });

    expect(items[0]).toEqual({ code: '210', name: '渋谷', kana: 'ｼﾌﾞﾔ' });
  });

  test('pages follow each other without a gap', async () => {
    const firstPage = await searchDirectory('/banks', { limit: 3 });
    const secondPage = await searchDirectory('/banks', { limit: 3, cursor: firstPage.nextCursor });

    expect([...firstPage.items, ...secondPage.items]).toEqual(
      (await searchDirectory('/banks', { limit: 6 })).items,
    );
  });

  test('every bank and branch name can be written to a Zengin file', () => {
    const entries = Object.values(banks).flatMap((bank) => [bank, ...Object.values(bank.branches)]);

    expect(entries.filter(({ kana }) => /[^0-9A-Z ().ｱ-ﾟ-]/.test(toZenginText(kana)))).toEqual([]);
  });
});
