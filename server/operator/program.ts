import { Command, CommanderError } from 'commander';
import pg from 'pg';
import { ApiError } from '../http/api-error.ts';
import { SettingsError } from '../settings.ts';
import { addAccountCommands } from './commands/accounts.ts';
import type { CommandContext } from './commands/command-context.ts';
import { addPayoutCommands } from './commands/payouts.ts';
import { addReportCommands } from './commands/reports.ts';
import { addReviewCommands } from './commands/reviews.ts';
import { addShiftCommands } from './commands/shifts.ts';
import { addStatementCommand } from './commands/statements.ts';
import { addClinicCommands, addWorkerCommands } from './commands/verification.ts';
import { OperatorError } from './context.ts';
import { sanitizeText, Terminal } from './terminal.ts';

const COMMAND_GROUPS = [
  addWorkerCommands,
  addClinicCommands,
  addAccountCommands,
  addReviewCommands,
  addShiftCommands,
  addPayoutCommands,
  addStatementCommand,
  addReportCommands,
];

const REFUSAL_TYPES = [OperatorError, ApiError, SettingsError, pg.DatabaseError];

interface ProgramOptions extends Omit<CommandContext, 'terminal'> {
  output: Pick<Console, 'log' | 'error'>;
}

/** Runs the command in `args` and returns its exit code. */
export async function runOperatorCommand(
  args: string[],
  { output, ...options }: ProgramOptions,
): Promise<number> {
  const program = new Command('operator')
    .description(
      'Run Inlay: verify accounts, settle disputes and pay workers. Times are Japan time.',
    )
    .exitOverride()
    .showHelpAfterError('Add --help for usage.')
    .configureOutput({
      writeOut: (text) => output.log(text.trimEnd()),
      writeErr: (text) => output.error(text.trimEnd()),
    });
  const terminal = new Terminal((text) => output.log(text));
  for (const addCommands of COMMAND_GROUPS) addCommands(program, { ...options, terminal });

  try {
    await program.parseAsync(args, { from: 'user' });
    return 0;
  } catch (error) {
    if (error instanceof CommanderError) return error.exitCode;
    if (!REFUSAL_TYPES.some((type) => error instanceof type)) throw error;
    output.error(`error: ${(error as Error).message.split('\n').map(sanitizeText).join('\n')}`);
    return 1;
  }
}

/** Runs this process's command line, then closes the database if the command opened it. */
export async function runOperatorProcess(
  environment: NodeJS.ProcessEnv,
  createContext: CommandContext['getContext'],
): Promise<void> {
  let context: Awaited<ReturnType<typeof createContext>> | undefined;
  try {
    process.exitCode = await runOperatorCommand(process.argv.slice(2), {
      environment,
      output: console,
      getContext: async () => (context ??= await createContext()),
    });
  } finally {
    await context?.pool.end();
  }
}
