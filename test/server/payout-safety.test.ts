import fc from 'fast-check';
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

function sumValues(values) {
  return values.reduce((total, value) => total + value, 0);
}

test('two creates at once put each yen in one batch', async () => {
  await createOwedShift(server);
  await createOwedShift(server);

  const batches = await Promise.all([createBatch(), createBatch()]);

  expect(batches.flatMap((batch) => batch.amounts)).toEqual([SHIFT_PAY, SHIFT_PAY]);
});

test('a second paid changes nothing', async () => {
  const { worker, shift } = await createOwedShift(server);
  await createBatch();

  const results = await Promise.all([runCommand('payouts paid 1'), runCommand('payouts paid 1')]);

  expect(results.map((result) => result.exitCode).sort()).toEqual([0, 1]);
  expect((await getShiftLedger(server, shift)).paid).toBe(SHIFT_PAY);
  expect(await server.listNotificationTypes(worker)).toEqual(['payout_paid']);
});

describe('a shift marked paid in the console', () => {
  test('stays out of the next batch', async () => {
    const { shift } = await createOwedShift(server);

    await markPaidInConsole(server, shift);

    expect((await createBatch()).amounts).toEqual([]);
  });

  test('is refused while an open batch holds its pay', async () => {
    const { shift } = await createOwedShift(server);
    await createBatch();

    await expect(markPaidInConsole(server, shift)).rejects.toThrow('open payout batch');
  });

  test('is paid once when a create runs at the same time', async () => {
    const owedShifts = await Promise.all(Array.from({ length: 20 }, () => createOwedShift(server)));

    const batchPromise = createBatch();
    for (const { shift } of owedShifts)
      await Promise.allSettled([markPaidInConsole(server, shift)]);
    const { amounts } = await batchPromise;

    const [{ paid }] = await server.runSql('select sum(paid_amount) as paid from shifts');
    expect(paid + sumValues(amounts)).toBe(20 * SHIFT_PAY);
  });

  test('still gets a later rise', async () => {
    const owedShift = await createOwedShift(server);
    await markPaidInConsole(server, owedShift.shift);

    await acceptNewEnd(server, owedShift, '14:00');

    expect((await createBatch()).amounts).toEqual([1800]);
  });
});

describe('a change to a shift of 5,400 yen', () => {
  test.each([
    ['before', '14:00', [7200]],
    ['before', '12:00', [3600]],
    ['before', null, []],
    ['during', '14:00', [5400, 1800]],
    ['during', '12:00', [5400]],
    ['during', null, [5400]],
    ['after', '14:00', [5400, 1800]],
    ['after', '12:00', [5400]],
    ['after', null, [5400]],
  ])('accepted %s a batch, to end at %s, transfers %j', async (timing, actualEnd, expected) => {
    const owedShift = await createOwedShift(server);

    if (timing === 'before') await acceptNewEnd(server, owedShift, actualEnd);
    const firstBatch = await createBatch();
    if (timing === 'during') await acceptNewEnd(server, owedShift, actualEnd);
    await runCommand('payouts paid 1');
    if (timing === 'after') await acceptNewEnd(server, owedShift, actualEnd);
    const secondBatch = await createBatch();
    await runCommand('payouts paid 2');

    expect([...firstBatch.amounts, ...secondBatch.amounts]).toEqual(expected);
    expect((await getShiftLedger(server, owedShift.shift)).paid).toBe(sumValues(expected));
  });

  test('a rise joins the next batch while the first is still open', async () => {
    const owedShift = await createOwedShift(server);
    await createBatch();

    await acceptNewEnd(server, owedShift, '14:00');

    expect((await createBatch()).amounts).toEqual([1800]);
  });

  test("a fall is not taken from the worker's other pay", async () => {
    const owedShift = await createOwedShift(server, { shift: { payoutStatus: 'paid' } });
    await acceptNewEnd(server, owedShift, '12:00');

    await createOwedShift(server, { worker: owedShift.worker, posting: { date: '2027-02-02' } });

    expect((await createBatch()).amounts).toEqual([SHIFT_PAY]);
  });

  test('rises that race with create and paid are each transferred once', async () => {
    const owedShifts = await Promise.all(Array.from({ length: 12 }, () => createOwedShift(server)));
    const amounts = [];
    async function runPayDay() {
      const batch = await createBatch();
      amounts.push(...batch.amounts);
      if (batch.file) await runCommand(/payouts paid \d+/.exec(batch.output)[0]);
    }

    for (const owedShift of owedShifts) {
      await Promise.all([runPayDay(), acceptNewEnd(server, owedShift, '14:00')]);
    }
    await runPayDay();

    expect(sumValues(amounts)).toBe(12 * 7200);
    expect(await server.runSql('select distinct paid_amount, payout_status from shifts')).toEqual([
      { paid_amount: 7200, payout_status: 'paid' },
    ]);
  });
});

test('after any sequence of actions the ledger equals a model of the money', async () => {
  const PAY_BY_END = new Map([
    [null, 0],
    ['11:00', 1800],
    ['13:00', 5400],
    ['15:00', 9000],
    ['16:00', 10_800],
  ]);
  const STATES_BY_COMMAND = { paid: ['open'], cancel: ['open'], bounce: ['open', 'paid'] };
  const action = fc.oneof(
    fc.record({ type: fc.constant('change'), actualEnd: fc.constantFrom(...PAY_BY_END.keys()) }),
    fc.record({ type: fc.constantFrom('create', 'create', 'create', 'console') }),
    fc.record({ type: fc.constantFrom('paid', 'cancel', 'bounce'), batchIndex: fc.nat(2) }),
  );

  async function checkSequence(actions) {
    await server.resetState();
    const owedShift = await createOwedShift(server);
    const model = { pay: SHIFT_PAY, consolePaid: 0, batches: [] };
    const sumBatches = (state) =>
      sumValues(model.batches.filter((batch) => batch.state === state).map(({ amount }) => amount));
    const getPaid = () => model.consolePaid + sumBatches('paid');

    for (const { type, actualEnd, batchIndex } of actions) {
      const unbatched = Math.max(0, model.pay - getPaid() - sumBatches('open'));
      if (type === 'change') {
        if (PAY_BY_END.get(actualEnd) !== model.pay)
          await acceptNewEnd(server, owedShift, actualEnd);
        model.pay = PAY_BY_END.get(actualEnd);
      } else if (type === 'create') {
        await server.runSql('update bank_accounts set has_bounced = false');
        expect(sumValues((await createBatch()).amounts)).toBe(unbatched);
        if (unbatched > 0) model.batches.push({ amount: unbatched, state: 'open' });
      } else if (type === 'console') {
        await Promise.allSettled([markPaidInConsole(server, owedShift.shift)]);
        if (sumBatches('open') === 0) model.consolePaid += unbatched;
      } else {
        const extraArgs = type === 'bounce' ? [owedShift.worker.userId] : [];
        await runCommand(`payouts ${type} ${batchIndex + 1}`, ...extraArgs);
        const batch = model.batches[batchIndex];
        if (STATES_BY_COMMAND[type].includes(batch?.state)) batch.state = type;
      }
      const { paid, status } = await getShiftLedger(server, owedShift.shift);
      expect(paid).toBe(getPaid());
      expect(status === 'pending').toBe(model.pay > getPaid());
    }
  }

  await fc.assert(fc.asyncProperty(fc.array(action, { minLength: 15 }), checkSequence), {
    numRuns: 12,
  });
});
