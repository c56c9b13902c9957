import { describe, expect, test } from 'vitest';
import {
  acceptNewEnd,
  createOwedShift,
  getShiftLedger,
  markPaidInConsole,
  setUpOperator,
  SHIFT_PAY,
} from '../support/operator.ts';
import { setUpTestServer } from '../support/test-server.ts';

const server = setUpTestServer();
const { runCommand, createBatch } = setUpOperator(server);

describe('the three statements', () => {
  test.each([
    ['worker_profiles', 'createWorker'],
    ['clinics', 'createClinic'],
  ])('approving in %s notifies once and clears the rejection', async (table, builderName) => {
    const account = await server[builderName]({ verified: 'rejected', rejectionReason: 'Blurred' });

    await server.runSql(`update ${table} set verified = 'approved'`);
    await server.runSql(`update ${table} set verified = 'approved'`);

    expect(await server.listNotificationTypes(account)).toEqual(['verification_approved']);
    expect(await server.runSql(`select rejection_reason from ${table}`)).toEqual([
      { rejection_reason: null },
    ]);
  });

  test('marking a shift paid records the amount and notifies once', async () => {
    const { shift } = await createOwedShift(server);

    await markPaidInConsole(server, shift);
    await markPaidInConsole(server, shift);

    expect(await getShiftLedger(server, shift)).toMatchObject({ paid: SHIFT_PAY, status: 'paid' });
    expect(await server.runSql('select type, amount from notifications')).toEqual([
      { type: 'payout_paid', amount: SHIFT_PAY },
    ]);
  });

  test("the notification reaches the worker's phone", async () => {
    const { worker, shift } = await createOwedShift(server);
    await server.request(worker, 'POST', '/devices', { token: 'device-1', platform: 'ios' });

    await markPaidInConsole(server, shift);
    await server.runJobs();

    expect(server.context.outbox.push).toMatchObject([{ token: 'device-1' }]);
  });

  test('the audit trail names the database role', async () => {
    await markPaidInConsole(server, (await createOwedShift(server)).shift);

    expect((await runCommand('audit')).output).toMatch(/console:\S+ +│ shift_paid/);
  });
});

describe('wrong edits', () => {
  test.each([
    [`worker_profiles set verified = 'aproved'`, 'verification_state'],
    [`worker_profiles set verified = 'rejected'`, 'requires a rejection_reason'],
    [`clinics set verified = 'rejected', rejection_reason = ' '`, 'requires a rejection_reason'],
    ['shifts set pay = 54000', 'its wage and times give 5400'],
    [`shifts set actual_end = '14:00'`, 'its wage and times give 7200'],
    [`shifts set payout_status = 'pending'`, 'cannot have payout_status = pending'],
    [`shifts set payout_status = 'pending', paid_amount = 0`, 'below what batches paid'],
    ['shifts set paid_amount = 9000', 'above its pay'],
    [`payout_batches set state = 'cancelled'`, 'only by the operator commands'],
    ['payout_transfers set amount = 1', 'only by the operator commands'],
    ['payout_items set amount = 1', 'only by the operator commands'],
    [`audit_entries set actor = 'someone'`, 'only by the operator commands'],
  ])('after a paid batch, "update %s" is refused', async (edit, message) => {
    await createOwedShift(server);
    await createBatch();
    await runCommand('payouts paid 1');

    await expect(server.runSql(`update ${edit}`)).rejects.toThrow(message);
  });

  test('a booked shift cannot be marked paid', async () => {
    const { shift } = await createOwedShift(server, { shift: { status: 'booked' } });

    await expect(markPaidInConsole(server, shift)).rejects.toThrow(
      'cannot have payout_status = paid',
    );
  });

  test('a mistaken console payment can be undone', async () => {
    await markPaidInConsole(server, (await createOwedShift(server)).shift);

    await server.runSql(`update shifts set payout_status = 'pending', paid_amount = 0`);

    expect((await createBatch()).amounts).toEqual([SHIFT_PAY]);
  });

  test('every view is read-only', async () => {
    const views = await server.runSql(
      `select distinct is_updatable, is_insertable_into from information_schema.views
       where table_schema = 'public'`,
    );

    expect(views).toEqual([{ is_updatable: 'NO', is_insertable_into: 'NO' }]);
  });
});

describe('attention', () => {
  const getReport = async () => (await runCommand('attention')).output;

  test.each([
    ['2027-02-02T12:59:59+09:00', 'none'],
    ['2027-02-02T13:00:00+09:00', '1'],
  ])('at %s a shift that ended on the 1st at 13:00 counts as %s', async (now, expectedCount) => {
    await createOwedShift(server, { shift: { status: 'booked' } });
    server.setTime(now);

    expect(await getReport()).toContain(`Shifts unconfirmed after a day: ${expectedCount}`);
  });

  test('lists pay with no bank account', async () => {
    await createOwedShift(server);
    await createOwedShift(server, { bankAccount: null });

    expect(await getReport()).toContain('Pay with no usable bank account: 1');
  });

  test('lists a fall while its batch can still be cancelled', async () => {
    const owedShift = await createOwedShift(server);
    await createBatch();

    await acceptNewEnd(server, owedShift, '12:00');

    expect(await getReport()).toMatch(/3,600 │ +0 │ +5,400 │ +1,800/);
  });

  test('lists an overpayment until it is written off', async () => {
    const owedShift = await createOwedShift(server, { shift: { payoutStatus: 'paid' } });
    await acceptNewEnd(server, owedShift, '12:00');
    expect(await getReport()).toContain('Overpayments: 1');

    await runCommand(`payouts write-off ${owedShift.shift.id} --reason Accepted`);

    expect(await getReport()).toContain('Overpayments: none');
  });

  test('lists a deleted account with owed pay and its day 30', async () => {
    const { worker } = await createOwedShift(server);

    await server.request(worker, 'DELETE', '/me');

    expect(await getReport()).toMatch(/Former user.*5,400.*2027-03-07 09:00/);
  });
});
