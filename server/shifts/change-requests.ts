import type { ChangeRequest, createChangeRequestEndpoint } from '@inlay/core/api/change-requests';
import type { ParsedInput } from '@inlay/core/api/endpoint';
import { shiftOutcomeInput, type Proposal } from '@inlay/core/api/shift-outcomes';
import type { Shift } from '@inlay/core/api/shifts';
import { hasOutcome, isCancelled, type ShiftOutcome } from '@inlay/core/rules/shift-outcomes';
import type { ShiftAction } from '@inlay/core/rules/shifts';
import { z } from 'zod';
import type { Actor } from '../accounts/sessions.ts';
import type { AppContext } from '../context.ts';
import type { Database, Transaction } from '../db/connection.ts';
import { ApiError, createNotFoundError, parseInput } from '../http/api-error.ts';
import { assertActionAllowed } from './action-checks.ts';
import { runWithShiftLocks, type ShiftTransaction } from './locks.ts';
import { notifyParty } from './notifications.ts';
import { assertOutcomePossible } from './outcome-checks.ts';
import { applyOutcome, closeOpenChangeRequest } from './outcome.ts';
import { CHANGE_REQUEST_COLUMNS, isOwnShift } from './queries.ts';

/** Nested as in the request body, so that field errors have the same paths. */
const resolvedProposalSchema = z.object({ proposed: shiftOutcomeInput });

function resolveProposal(shift: Shift, proposal: Proposal): ShiftOutcome {
  const { status = shift.status } = proposal;
  // A cancellation's reason does not describe a no-show, nor the reverse.
  const cancelReason =
    isCancelled(status) === isCancelled(shift.status) ? shift.cancelReason : null;
  const proposed = { cancelReason, ...proposal, status, breakMinutes: proposal.breakMinutes ?? 0 };
  return parseInput(resolvedProposalSchema, { proposed }).proposed;
}

export function createChangeRequest(
  context: AppContext,
  actor: Actor,
  { shiftId, proposed: proposal }: ParsedInput<typeof createChangeRequestEndpoint>['body'],
): Promise<ChangeRequest> {
  return runWithShiftLocks(context, actor, shiftId, async (transaction) => {
    const { trx, shift, now } = transaction;
    assertActionAllowed(transaction, actor, 'requestChange');
    const proposed = resolveProposal(shift, proposal);
    if (hasOutcome(shift, proposed)) {
      throw new ApiError('change_is_empty', `proposed equals the outcome of shift ${shiftId}`);
    }
    await assertOutcomePossible(transaction, proposed);
    await closeOpenChangeRequest(transaction);
    const request = await trx
      .insertInto('changeRequests')
      .values({ shiftId, proposed, state: 'pending', createdAt: now })
      .returning(CHANGE_REQUEST_COLUMNS)
      .executeTakeFirstOrThrow();
    await notifyParty(transaction, 'worker', 'change_requested');
    return request;
  });
}

function getOwnChangeRequest(
  db: Database,
  actor: Actor,
  requestId: string,
): Promise<ChangeRequest> {
  return db
    .selectFrom('changeRequests')
    .innerJoin('shifts', 'shifts.id', 'changeRequests.shiftId')
    .select(CHANGE_REQUEST_COLUMNS)
    .where('changeRequests.id', '=', requestId)
    .where(isOwnShift(actor))
    .executeTakeFirstOrThrow(() => createNotFoundError('Change request', requestId));
}

interface Answer {
  action: ShiftAction;
  /** Whether the request already has this answer, in which case nothing changes. */
  isRepeat(request: ChangeRequest): boolean;
  applyEffects(transaction: ShiftTransaction, request: ChangeRequest): Promise<void>;
}

async function answerChangeRequest(
  context: AppContext,
  actor: Actor,
  requestId: string,
  { action, isRepeat, applyEffects }: Answer,
): Promise<ChangeRequest> {
  const { shiftId } = await getOwnChangeRequest(context.db, actor, requestId);
  return runWithShiftLocks(context, actor, shiftId, async (transaction) => {
    const { trx, shift } = transaction;
    // Read again: the state can have changed while this transaction waited for the locks.
    const request = await getOwnChangeRequest(trx, actor, requestId);
    if (isRepeat(request)) return request;
    if (shift.changeRequest?.id !== requestId) {
      throw new ApiError(
        'change_already_answered',
        `Change request ${requestId} is not the latest of shift ${shiftId}`,
      );
    }
    assertActionAllowed(transaction, actor, action);
    await applyEffects(transaction, request);
    return getOwnChangeRequest(trx, actor, requestId);
  });
}

export function acceptChangeRequest(context: AppContext, actor: Actor, requestId: string) {
  return answerChangeRequest(context, actor, requestId, {
    action: 'acceptChange',
    isRepeat: (request) => request.state === 'accepted',
    async applyEffects(transaction, request) {
      await applyOutcome(transaction, request.proposed);
      await transaction.trx
        .updateTable('changeRequests')
        .set({ state: 'accepted', closedAt: transaction.now })
        .where('id', '=', requestId)
        .execute();
      await notifyParty(transaction, 'clinic', 'change_accepted');
    },
  });
}

export function requestCorrection(
  context: AppContext,
  actor: Actor,
  requestId: string,
  note: string,
) {
  return answerChangeRequest(context, actor, requestId, {
    action: 'requestCorrection',
    isRepeat: (request) => request.workerNote === note,
    async applyEffects(transaction) {
      await transaction.trx
        .updateTable('changeRequests')
        .set({ state: 'correction_requested', workerNote: note })
        .where('id', '=', requestId)
        .execute();
      await notifyParty(transaction, 'clinic', 'correction_requested');
    },
  });
}

export function closeChangeRequest(context: AppContext, actor: Actor, requestId: string) {
  return answerChangeRequest(context, actor, requestId, {
    action: 'closeChange',
    isRepeat: (request) => request.closedAt !== null,
    applyEffects: closeOpenChangeRequest,
  });
}

function selectPendingChanges(db: Database, workerId: string) {
  return db
    .selectFrom('changeRequests')
    .innerJoin('shifts', 'shifts.id', 'changeRequests.shiftId')
    .where('shifts.workerId', '=', workerId)
    .where('changeRequests.state', '=', 'pending');
}

export async function countPendingChanges(db: Database, workerId: string): Promise<number> {
  const { requestCount } = await selectPendingChanges(db, workerId)
    .select((eb) => eb.fn.countAll<number>().as('requestCount'))
    .executeTakeFirstOrThrow();
  return requestCount;
}

/** Closes the requests that a deleted worker can no longer answer. Their shifts stay as recorded. */
export async function closePendingChanges(
  trx: Transaction,
  workerId: string,
  now: Date,
): Promise<void> {
  await trx
    .updateTable('changeRequests')
    .set({ state: 'correction_requested', closedAt: now })
    .where('id', 'in', selectPendingChanges(trx, workerId).select('changeRequests.id'))
    .execute();
}
