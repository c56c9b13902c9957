import { readdirSync, readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import {
  acceptNewEnd,
  buildCommandFailure,
  createOwedShift,
  PAY_DATE,
  setUpOperator,
  SHIFT_PAY,
} from '../support/operator.ts';
import { setUpTestServer } from '../support/test-server.ts';

const server = setUpTestServer();
const { runCommand, createBatch, getPath } = setUpOperator(server);

async function fetchBody(account, url) {
  return (await server.request(account, 'GET', url)).body;
}

async function exportStatement(clinic) {
  await runCommand('statements --month 2027年2月 --out statements');
  return readFileSync(getPath('statements', `2027-02-${clinic.clinicId}.csv`), 'utf8');
}

describe('earnings', () => {
  test('are split by month in Japan time into pending and paid', async () => {
    const { worker } = await createOwedShift(server, {
      posting: { date: '2027-02-01', start: '00:00', end: '01:00' },
    });
    await createOwedShift(server, {
      worker,
      posting: { date: '2027-01-31' },
      shift: { payoutStatus: 'paid' },
    });

    const { months, owedAmount } = await fetchBody(worker, '/me/earnings');

    expect(owedAmount).toBe(1800);
    expect(months.slice(3)).toEqual([
      { month: '2026-12', pendingAmount: 0, paidAmount: 0 },
      { month: '2027-01', pendingAmount: 0, paidAmount: SHIFT_PAY },
      { month: '2027-02', pendingAmount: 1800, paidAmount: 0 },
    ]);
  });

  test('name the transfer date while a batch is open', async () => {
    const { worker } = await createOwedShift(server);

    await createBatch();

    expect((await fetchBody(worker, '/me/earnings')).nextTransfer).toEqual({
      date: PAY_DATE,
      amount: SHIFT_PAY,
    });
  });

  test('keep what was paid after a fall, while the clinic sees the new pay', async () => {
    const owedShift = await createOwedShift(server, { shift: { payoutStatus: 'paid' } });

    await acceptNewEnd(server, owedShift, '12:00');

    const url = '/me/statement?month=2027-02';
    expect((await fetchBody(owedShift.worker, url)).totalAmount).toBe(SHIFT_PAY);
    expect((await fetchBody(owedShift.clinic, url)).totalAmount).toBe(3600);
  });
});

describe("a clinic's statement", () => {
  test('totals its own completed shifts of the month on every page', async () => {
    const { clinic } = await createOwedShift(server);
    await createOwedShift(server, { clinic, posting: { date: '2027-02-02', breakMinutes: 30 } });
    await createOwedShift(server, { clinic, posting: { date: '2027-01-31' } });
    await createOwedShift(server, { clinic, shift: { status: 'no_show' } });
    await createOwedShift(server);
    const url = '/me/statement?month=2027-02&limit=1';

    const firstPage = await fetchBody(clinic, url);
    const lastPage = await fetchBody(clinic, `${url}&cursor=${firstPage.nextCursor}`);

    const totals = { totalAmount: 9900, shiftCount: 2, workedMinutes: 330 };
    expect(firstPage).toMatchObject({ ...totals, items: [{ amount: 5400 }] });
    expect(lastPage).toMatchObject({ ...totals, items: [{ amount: 4500 }], nextCursor: null });
  });

  test('is written as CSV with a byte order mark, CRLF and a total', async () => {
    const worker = await server.createWorker({ displayName: '髙𠮷 "さくら", DH' });
    const { clinic, shift } = await createOwedShift(server, { worker });

    expect((await exportStatement(clinic)).split('\r\n')).toEqual([
      '\uFEFF"勤務日","医院名","勤務者","職種","開始","終了","休憩(分)","実働(分)","時給(円)","報酬(円)","勤務ID"',
      `"2027-02-01","Sample Dental","髙𠮷 ""さくら"", DH","歯科衛生士","10:00","13:00",0,180,1800,5400,"${shift.id}"`,
      '"合計",,,,,,,,,5400,',
      '',
    ]);
  });

  test.each([
    '=SUM(A1)',
    '＝SUM(A1)',
    '@home',
    '-1',
    '007',
    '1E5',
    '3-4',
    '１月２日',
    'May 5',
    'true',
  ])('keeps the name %s as text', async (displayName) => {
    const worker = await server.createWorker({ displayName });
    const { clinic } = await createOwedShift(server, { worker });

    expect(await exportStatement(clinic)).toContain(`,"'${displayName}",`);
  });

  test("--clinic writes only that clinic's file", async () => {
    const { clinic } = await createOwedShift(server);
    await createOwedShift(server);

    await runCommand(`statements --month 2027-02 --out statements --clinic ${clinic.phone}`);

    expect(readdirSync(getPath('statements'))).toEqual([`2027-02-${clinic.clinicId}.csv`]);
  });

  test('never replaces an earlier file', async () => {
    await exportStatement((await createOwedShift(server)).clinic);

    expect(await runCommand('statements --month 2027-02 --out statements')).toEqual(
      buildCommandFailure('already exists'),
    );
  });
});
