import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { insertBankAccount } from '@inlay/dev/builders/bank-accounts';
import { getDevEnvironment } from '@inlay/dev/server/settings';
import { runOperatorCommand } from '@inlay/server/operator/program';
import { afterEach, beforeEach, expect } from 'vitest';
import { parseZenginFile } from './zengin-parser.ts';

export const PAY_DATE = '2027-02-05';
export const WORK_DATE = '2027-02-01';
/** The pay of a default shift: three hours at 1,800 yen. */
export const SHIFT_PAY = 5400;

/** Runs operator commands against `server`, with relative paths in a new directory for each test. */
export function setUpOperator(server) {
  let outputDirectory;
  let fileCount = 0;
  beforeEach(() => {
    outputDirectory = mkdtempSync(join(tmpdir(), 'inlay-operator-'));
  });
  afterEach(() => rmSync(outputDirectory, { recursive: true }));

  const operator = {
    getPath: (...names) => join(outputDirectory, ...names),

    /** `commandLine` is split at spaces, and `extraArgs` follow it unsplit. */
    async runCommand(commandLine, ...extraArgs) {
      const lines = [];
      const writeLine = (text) => lines.push(text);
      const exitCode = await runOperatorCommand([...commandLine.split(' '), ...extraArgs], {
        getContext: async () => server.context,
        environment: { ...getDevEnvironment(), INIT_CWD: outputDirectory },
        output: { log: writeLine, error: writeLine },
      });
      return { exitCode, output: lines.join('\n') };
    },

    /** Runs `payouts create`. `amounts` comes from the file, and is empty if none was written. */
    async createBatch(...extraArgs) {
      const path = operator.getPath(`batch-${++fileCount}.txt`);
      const command = `payouts create --date ${PAY_DATE} --out`;
      const { exitCode, output } = await operator.runCommand(command, path, ...extraArgs);
      expect(exitCode, output).toBe(0);
      const file = existsSync(path) ? parseZenginFile(readFileSync(path)) : null;
      return { path, output, file, amounts: file?.transfers.map(({ amount }) => amount) ?? [] };
    },
  };
  return operator;
}

/** Builds the expected result of a refused command, for `toEqual`. */
export function buildCommandFailure(messagePart) {
  return { exitCode: 1, output: expect.stringContaining(messagePart) };
}

/** Creates a completed, unpaid shift. A new worker gets a bank account unless `bankAccount` is null. */
export async function createOwedShift(server, options = {}) {
  const clinic = options.clinic ?? (await server.createClinic());
  const worker = options.worker ?? (await server.createWorker());
  if (!options.worker && options.bankAccount !== null) {
    await insertBankAccount(server.context, worker, options.bankAccount);
  }
  const posting = await server.createPosting(clinic, { date: WORK_DATE, ...options.posting });
  const shift = await server.createShift(worker, posting, {
    status: 'completed',
    ...options.shift,
  });
  return { clinic, worker, shift };
}

/** Sends a change request that the worker accepts. `actualEnd` null proposes a no-show. */
export async function acceptNewEnd(server, { clinic, worker, shift }, actualEnd) {
  const proposed = actualEnd
    ? { status: 'completed', actualStart: '10:00', actualEnd }
    : { status: 'no_show' };
  const request = await server.request(clinic, 'POST', '/change-requests', {
    shiftId: shift.id,
    proposed,
  });
  const response = await server.request(
    worker,
    'POST',
    `/change-requests/${request.body.id}/accept`,
  );
  expect(response.status, JSON.stringify(request.body)).toBe(200);
}

export function markPaidInConsole(server, shift) {
  return server.runSql(`update shifts set payout_status = 'paid' where id = $1`, [shift.id]);
}

export async function getShiftLedger(server, shift) {
  const [row] = await server.runSql(
    'select pay, paid_amount as paid, payout_status as status from shifts where id = $1',
    [shift.id],
  );
  return row;
}
