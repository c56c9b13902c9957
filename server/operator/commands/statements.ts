import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import type { StatementLine } from '@inlay/core/api/earnings';
import type { Command } from 'commander';
import type { Database } from '../../db/connection.ts';
import { formatStatementCsv } from '../../payouts/statement-csv.ts';
import { selectStatementLines } from '../../payouts/statements.ts';
import { sumAmounts } from '../../payouts/zengin-file.ts';
import { findAccount } from '../account-lookup.ts';
import {
  ACCOUNT_HELP,
  parseAccountArgument,
  parseMonthArgument,
  type AccountReference,
} from '../arguments.ts';
import { recordAuditEntry } from '../audit.ts';
import { OperatorError, runOperatorTransaction } from '../context.ts';
import { assertCreatableFile, createPrivateFile, resolveOutputPath } from '../output-files.ts';
import { formatContact } from '../terminal.ts';
import type { CommandContext } from './command-context.ts';

interface StatementOptions {
  month: string;
  out: string;
  clinic?: AccountReference;
}

async function listLinesByFileName(db: Database, { month, clinic }: StatementOptions) {
  let query = selectStatementLines(db, 'clinic', month)
    .orderBy('shifts.startsAt')
    .orderBy('shifts.id');
  if (clinic) {
    const { userId } = await findAccount(db, clinic, 'clinic');
    query = query.where('clinics.ownerUserId', '=', userId);
  }
  const linesByFileName = new Map<string, StatementLine[]>();
  for (const line of await query.execute()) {
    const fileName = `${month}-${line.clinicId}.csv`;
    linesByFileName.set(fileName, [...(linesByFileName.get(fileName) ?? []), line]);
  }
  return linesByFileName;
}

async function writeStatements(commandContext: CommandContext, options: StatementOptions) {
  const { getContext, environment, terminal } = commandContext;
  const context = await getContext();
  const outputDirectory = resolveOutputPath(environment, options.out);
  const statements = [...(await listLinesByFileName(context.db, options))];

  await mkdir(outputDirectory, { recursive: true, mode: 0o700 }).catch((error: Error) => {
    throw new OperatorError(`Cannot create directory ${outputDirectory}: ${error.message}`);
  });
  for (const [fileName] of statements) await assertCreatableFile(join(outputDirectory, fileName));
  await runOperatorTransaction(context, (trx) =>
    recordAuditEntry(trx, {
      action: 'statements_exported',
      details: { month: options.month, clinics: statements.length },
    }),
  );
  for (const [fileName, lines] of statements) {
    await createPrivateFile(join(outputDirectory, fileName), formatStatementCsv(lines));
  }
  terminal.printTable(
    `Statements written to ${outputDirectory}`,
    statements.map(([fileName, lines]) => ({
      File: fileName,
      Clinic: formatContact(lines[0]?.clinicName ?? null, null),
      Shifts: lines.length,
      Yen: sumAmounts(lines),
    })),
  );
}

export function addStatementCommand(program: Command, commandContext: CommandContext): void {
  program
    .command('statements')
    .description('write a CSV statement for each clinic with completed shifts in a month')
    .requiredOption('--month <month>', 'such as 2027-02', parseMonthArgument)
    .requiredOption('--out <directory>', 'directory for the files; created if it is missing')
    .option('--clinic <clinic>', `only this clinic: ${ACCOUNT_HELP}`, parseAccountArgument)
    .action((options: StatementOptions) => writeStatements(commandContext, options));
}
