import type { UserRole } from '@inlay/core/rules/enums';
import { getPrefectureName } from '@inlay/core/rules/prefectures';
import type { Command } from 'commander';
import { findAccount, findAccountIds } from '../account-lookup.ts';
import {
  appendAccountArgument,
  createLimitOption,
  createReasonOption,
  parseAccountArgument,
  type AccountReference,
} from '../arguments.ts';
import { assertCreatableFile, createPrivateFile, resolveOutputPath } from '../output-files.ts';
import { formatContact, formatInstant } from '../terminal.ts';
import { readLicenceImage, setVerification, type VerificationResult } from '../verification.ts';
import type { CommandContext } from './command-context.ts';

function addDecisionCommands(parent: Command, role: UserRole, commandContext: CommandContext) {
  async function applyResult(references: AccountReference[], result: VerificationResult) {
    const context = await commandContext.getContext();
    const userIds = await findAccountIds(context.db, references, role);
    const accounts = await setVerification(context, role, userIds, result);
    commandContext.terminal.printTable(
      `Accounts ${result.verified}`,
      accounts.map(({ userId, name, phone, qualification, addressText }) => ({
        'User id': userId,
        Account: formatContact(name, phone),
        Details: qualification ?? addressText,
      })),
    );
  }

  parent
    .command('approve')
    .description(`approve one or more ${role}s and notify them`)
    .argument(`<${role}...>`, 'phone numbers or ids', appendAccountArgument)
    .action((references: AccountReference[]) => applyResult(references, { verified: 'approved' }));

  parent
    .command('reject')
    .description(`reject one or more ${role}s and notify them`)
    .argument(`<${role}...>`, 'phone numbers or ids', appendAccountArgument)
    .addOption(createReasonOption(`what to correct; the ${role} reads this`))
    .action((references: AccountReference[], { reason }: { reason: string }) =>
      applyResult(references, { verified: 'rejected', rejectionReason: reason }),
    );
}

export function addWorkerCommands(program: Command, commandContext: CommandContext): void {
  const { getContext, environment, terminal } = commandContext;
  const workers = program.command('workers').description("verify workers' licences");

  workers
    .command('waiting')
    .description('list the workers whose documents await a decision, oldest first')
    .addOption(createLimitOption())
    .action(async ({ limit }: { limit: number }) => {
      const { db } = await getContext();
      const waitingWorkers = await db
        .selectFrom('waitingWorkers')
        .selectAll()
        .limit(limit + 1)
        .execute();
      const rows = waitingWorkers.map((worker) => ({
        'Worker id': worker.userId,
        Worker: formatContact(worker.displayName, worker.phone),
        'Legal name': worker.legalName,
        Qualification: worker.qualification,
        Licence: worker.licenceNumber,
        Since: formatInstant(worker.waitingSince),
      }));
      terminal.printTable('Workers waiting', rows, limit);
    });

  workers
    .command('licence')
    .alias('license')
    .description("save a worker's licence or identity document as a JPEG")
    .argument('<worker>', 'phone number or user id', parseAccountArgument)
    .requiredOption('--out <file>', 'file to create')
    .action(async (reference: AccountReference, { out }: { out: string }) => {
      const path = resolveOutputPath(environment, out);
      await assertCreatableFile(path);
      const context = await getContext();
      const worker = await findAccount(context.db, reference, 'worker');
      await createPrivateFile(path, await readLicenceImage(context, worker.userId));
      terminal.printRecord({
        File: path,
        'Legal name': worker.legalName,
        Qualification: worker.qualification,
        Licence: worker.licenceNumber,
      });
    });

  addDecisionCommands(workers, 'worker', commandContext);
}

export function addClinicCommands(program: Command, commandContext: CommandContext): void {
  const { getContext, terminal } = commandContext;
  const clinics = program.command('clinics').description("verify clinics' registrations");

  clinics
    .command('waiting')
    .description('list the clinics that await a decision, those with open postings first')
    .addOption(createLimitOption())
    .action(async ({ limit }: { limit: number }) => {
      const { db } = await getContext();
      const waitingClinics = await db
        .selectFrom('waitingClinics')
        .selectAll()
        .limit(limit + 1)
        .execute();
      const rows = waitingClinics.map((clinic) => ({
        'Clinic id': clinic.clinicId,
        Clinic: formatContact(clinic.name, clinic.phone),
        Address: `${getPrefectureName(clinic.prefecture, 'ja')} ${clinic.addressText}`,
        Location: `${clinic.lat.toFixed(5)}, ${clinic.lng.toFixed(5)}`,
        'Open postings': clinic.openPostingCount,
        Since: formatInstant(clinic.waitingSince),
      }));
      terminal.printTable('Clinics waiting', rows, limit);
    });

  addDecisionCommands(clinics, 'clinic', commandContext);
}
