import type { Command } from 'commander';
import { findAccount, matchAccountShifts } from '../account-lookup.ts';
import {
  ACCOUNT_HELP,
  createLimitOption,
  createReasonOption,
  parseAccountArgument,
  parseIdArgument,
  type AccountReference,
} from '../arguments.ts';
import { hideReview } from '../moderation.ts';
import { formatContact, formatInstant } from '../terminal.ts';
import type { CommandContext } from './command-context.ts';

export function addReviewCommands(program: Command, { getContext, terminal }: CommandContext) {
  const reviews = program.command('reviews').description('inspect and hide reviews');

  reviews
    .command('list')
    .description('list the reviews by and about an account, latest first')
    .argument('<account>', ACCOUNT_HELP, parseAccountArgument)
    .addOption(createLimitOption())
    .action(async (reference: AccountReference, { limit }: { limit: number }) => {
      const { db } = await getContext();
      const accountReviews = await db
        .selectFrom('reviews')
        .innerJoin('shifts', 'shifts.id', 'reviews.shiftId')
        .innerJoin('shiftContacts', 'shiftContacts.shiftId', 'shifts.id')
        .selectAll('reviews')
        .select(['workerName', 'clinicName'])
        .where(matchAccountShifts(await findAccount(db, reference)))
        .orderBy('reviews.createdAt', 'desc')
        .limit(limit + 1)
        .execute();
      const rows = accountReviews.map(({ workerName, clinicName, ...review }) => ({
        'Review id': review.id,
        Written: formatInstant(review.createdAt),
        Author: formatContact(review.targetType === 'clinic' ? workerName : clinicName, null),
        Stars: review.stars,
        Hidden: review.hiddenAt ? 'yes' : 'no',
        Text: review.text,
      }));
      terminal.printTable('Reviews', rows, limit);
    });

  reviews
    .command('hide')
    .description('remove a review from lists and ratings, and notify its author')
    .argument('<review>', 'review id', parseIdArgument)
    .addOption(createReasonOption('why, for the audit trail'))
    .action(async (reviewId: string, { reason }: { reason: string }) => {
      await hideReview(await getContext(), reviewId, reason);
      terminal.printLine(`Review ${reviewId} is hidden.`);
    });
}
