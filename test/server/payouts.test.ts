import { existsSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { SAMPLE_BANK_ACCOUNT } from '@inlay/dev/builders/bank-accounts';
import { resolveBankDetails } from '@inlay/server/payouts/bank-accounts';
import { encryptBankDetails } from '@inlay/server/payouts/bank-details';
import { describe, expect, test } from 'vitest';
import {
  buildCommandFailure,
  createOwedShift,
  getShiftLedger,
  PAY_DATE,
  setUpOperator,
  SHIFT_PAY,
} from '../support/operator.ts';
import { setUpTestServer } from '../support/test-server.ts';

const server = setUpTestServer();
const { runCommand, createBatch, getPath } = setUpOperator(server);

function replaceBankAccount(worker) {
  return server.request(worker, 'PUT', '/me/bank-account', {
    ...SAMPLE_BANK_ACCOUNT,
    accountNumber: '7777777',
    currentPassword: worker.password,
  });
}

/** Stores the account as if it had been saved under an earlier version of the directory. */
async function storeOutdatedBranch(worker, branchChanges) {
  const details = await resolveBankDetails(SAMPLE_BANK_ACCOUNT);
  const outdatedDetails = { ...details, branch: { ...details.branch, ...branchChanges } };
  await server.runSql('update bank_accounts set encrypted_details = $1', [
    encryptBankDetails(server.context.settings, worker.userId, outdatedDetails),
  ]);
}

describe('payouts create', () => {
  test("writes one transfer for all of a worker's shifts", async () => {
    const { worker } = await createOwedShift(server, {
      bankAccount: { bankCode: '9900', branchCode: '019', accountType: 'current' },
    });
    await createOwedShift(server, { worker, posting: { date: '2027-01-20', wage: 2000 } });

    const { file } = await createBatch();

    expect(file.header).toEqual({
      remitterCode: '1234567890',
      remitterName: 'ｶ)ｲﾝﾚ-ﾐﾎﾝ',
      date: '0205',
      bankCode: '0005',
      bankName: 'ﾐﾂﾋﾞｼﾕ-ｴﾌｼﾞｴｲ',
      branchCode: '001',
      branchName: 'ﾎﾝﾃﾝ',
      accountType: '1',
      accountNumber: '7654321',
    });
    expect(file.transfers).toEqual([
      {
        bankCode: '9900',
        bankName: 'ﾕｳﾁﾖ',
        branchCode: '019',
        branchName: 'ｾﾞﾛｲﾁｷﾕｳ',
        accountType: '2',
        accountNumber: '1234567',
        payee: 'ﾐﾎﾝ ｻｸﾗ',
        amount: SHIFT_PAY + 6000,
      },
    ]);
  });

  test('gives each of 300 workers their own pay', async () => {
    const clinic = await server.createClinic();
    const wages = Array.from({ length: 300 }, (_, index) => 1500 + index);
    for (const wage of wages) {
      const bankAccount = { accountNumber: `000${wage}` };
      await createOwedShift(server, { clinic, posting: { wage }, bankAccount });
    }

    const { file } = await createBatch();

    expect(file.transfers.map((row) => [row.accountNumber, row.amount]).sort()).toEqual(
      wages.map((wage) => [`000${wage}`, wage * 3]),
    );
  });

  test('only the owner can read the file', async () => {
    await createOwedShift(server);

    expect(statSync((await createBatch()).path).mode & 0o777).toBe(0o600);
  });

  test('lists a worker with no bank account and pays the others', async () => {
    const { worker } = await createOwedShift(server, { bankAccount: null });
    await createOwedShift(server);

    const { amounts, output } = await createBatch();

    expect(amounts).toEqual([SHIFT_PAY]);
    expect(output).toMatch(new RegExp(`${worker.userId}.*5,400.*no bank account`));
  });

  test('leaves out a worker whose branch has closed', async () => {
    const { worker } = await createOwedShift(server);
    await storeOutdatedBranch(worker, { code: '000' });

    const { amounts, output } = await createBatch();

    expect(amounts).toEqual([]);
    expect(output).toContain('no longer exists');
  });

  test("an excluded worker's pay waits for the next batch", async () => {
    const { worker } = await createOwedShift(server);

    expect((await createBatch('--exclude', worker.phone)).amounts).toEqual([]);
    expect((await createBatch()).amounts).toEqual([SHIFT_PAY]);
  });

  test('reads the date as people type it', async () => {
    await createOwedShift(server);

    const { output } = await runCommand('payouts create --date 令和９年２月１２日 --out pay.txt');

    expect(output).toContain('Batch 1 for 2027-02-12: 1 transfer, 5,400 yen.');
  });

  test.each([
    ['--date 2027-02-11 --out pay.txt', 'not a bank business day; the next is 2027-02-12'],
    ['--date 2027-02-04 --out pay.txt', 'must be from 2027-02-05'],
    ['--date 2028-02-07 --out pay.txt', 'to 2027-04-06'],
    ['--date 2027-02-30 --out pay.txt', 'must be an existing date'],
    [`--date ${PAY_DATE} --out missing/pay.txt`, 'not a writable directory'],
  ])('%s is refused and freezes nothing', async (options, message) => {
    await createOwedShift(server);

    expect(await runCommand(`payouts create ${options}`)).toEqual(buildCommandFailure(message));
    expect(await server.runSql('select from payout_batches')).toEqual([]);
    expect(existsSync(getPath('pay.txt'))).toBe(false);
  });

  test('never replaces an existing file', async () => {
    await createOwedShift(server);
    writeFileSync(getPath('pay.txt'), 'earlier batch');

    const result = await runCommand(`payouts create --date ${PAY_DATE} --out pay.txt`);

    expect(result).toEqual(buildCommandFailure('already exists'));
    expect(readFileSync(getPath('pay.txt'), 'utf8')).toBe('earlier batch');
    expect(await server.runSql('select from payout_batches')).toEqual([]);
  });
});

describe('an existing batch', () => {
  test('exports the same bytes after a worker changes bank account', async () => {
    const { worker } = await createOwedShift(server);
    for (const wage of [1900, 2000, 2100]) await createOwedShift(server, { posting: { wage } });
    const { path } = await createBatch();
    await replaceBankAccount(worker);

    await runCommand('payouts export １ --out again.txt');

    expect(readFileSync(getPath('again.txt'))).toEqual(readFileSync(path));
  });

  test('keeps the current name of a renamed branch', async () => {
    const { worker } = await createOwedShift(server);
    await storeOutdatedBranch(worker, { kana: 'ｴﾄﾞ' });
    const { path, file } = await createBatch();

    await runCommand('payouts export 1 --out again.txt');

    expect(file.transfers).toMatchObject([{ branchName: 'ﾄｳｷﾖｳ' }]);
    expect(readFileSync(getPath('again.txt'))).toEqual(readFileSync(path));
  });

  test('paid records the amount and tells the worker', async () => {
    const { shift } = await createOwedShift(server);
    await createBatch();

    await runCommand('payouts paid 1');

    expect(await getShiftLedger(server, shift)).toMatchObject({ paid: SHIFT_PAY, status: 'paid' });
    expect(await server.runSql('select type, amount from notifications')).toEqual([
      { type: 'payout_paid', amount: SHIFT_PAY },
    ]);
  });

  test('cancel makes its pay owed again', async () => {
    await createOwedShift(server);
    await createBatch();

    await runCommand('payouts cancel 1');

    expect((await createBatch()).amounts).toEqual([SHIFT_PAY]);
  });

  test.each([
    ['cancel 1', 'paid 1', 'already cancelled'],
    ['cancel 1', 'export 1 --out again.txt', 'must not be sent'],
    ['paid 1', 'cancel 1', 'already paid'],
    ['paid 1', 'paid 2', 'Batch 2 does not exist'],
  ])('after "%s", "%s" is refused', async (firstCommand, secondCommand, message) => {
    await createOwedShift(server);
    await createBatch();
    await runCommand(`payouts ${firstCommand}`);

    expect(await runCommand(`payouts ${secondCommand}`)).toEqual(buildCommandFailure(message));
  });

  test.each([
    ['payouts list', /1 │ 2027-02-05 │ open +│ +1 │ 5,400/],
    ['payouts show 1', /0001-001-\*{4}567 │ ﾐﾎﾝ ｻｸﾗ │ 5,400/],
    ['payouts owed', /5,400 │ +0 │ registered/],
  ])('appears in "%s"', async (command, expected) => {
    await createOwedShift(server);
    await createBatch();

    expect((await runCommand(command)).output).toMatch(expected);
  });
});

describe('a bounced transfer', () => {
  test.each(['before', 'after'])('is owed again if reported %s paid', async (order) => {
    const { worker, shift } = await createOwedShift(server);
    await createBatch();
    const commands = [`payouts bounce 1 ${worker.phone}`, 'payouts paid 1'];

    for (const command of order === 'before' ? commands : commands.reverse())
      await runCommand(command);

    expect(await getShiftLedger(server, shift)).toMatchObject({ paid: 0, status: 'pending' });
    expect((await server.listNotificationTypes(worker)).at(-1)).toBe('payout_bounced');
  });

  test('waits until the worker saves the account again', async () => {
    const { worker } = await createOwedShift(server);
    await createBatch();
    await runCommand(`payouts bounce 1 ${worker.userId}`);
    expect((await createBatch()).amounts).toEqual([]);

    await replaceBankAccount(worker);

    expect((await createBatch()).file.transfers).toMatchObject([
      { accountNumber: '7777777', amount: SHIFT_PAY },
    ]);
  });

  test('does not hold an account that the worker has already replaced', async () => {
    const { worker } = await createOwedShift(server);
    await createBatch();
    await replaceBankAccount(worker);

    await runCommand(`payouts bounce 1 ${worker.userId}`);

    expect((await createBatch()).amounts).toEqual([SHIFT_PAY]);
  });
});

describe('a deleted account with owed pay', () => {
  async function createAnonymisedWorker() {
    const owedShift = await createOwedShift(server);
    expect((await server.request(owedShift.worker, 'DELETE', '/me')).status).toBe(200);
    server.setTime('2027-03-12T09:00:00+09:00');
    await server.runSweeps();
    return owedShift;
  }

  test('is still paid after anonymisation', async () => {
    await createAnonymisedWorker();

    const { output } = await runCommand('payouts create --date 2027-03-12 --out pay.txt');

    expect(output).toContain('1 transfer, 5,400 yen');
  });

  test('loses its bank details once paid, and the amount stays', async () => {
    await createAnonymisedWorker();
    await runCommand('payouts create --date 2027-03-12 --out pay.txt');
    await server.runSweeps();
    await runCommand('payouts paid 1');

    await server.runSweeps();

    expect(await server.runSql('select from bank_accounts')).toEqual([]);
    expect(await server.runSql('select amount, encrypted_details from payout_transfers')).toEqual([
      { amount: SHIFT_PAY, encrypted_details: null },
    ]);
  });
});
