import { z } from 'zod';
import { describeIssue } from '../errors/field-errors.ts';
import { getWorkedMinutes } from '../rules/pay.ts';
import { MAX_REASON_LENGTH } from '../rules/postings.ts';
import {
  FINISHED_STATUSES,
  toWorkPeriod,
  UNWORKED_STATUSES,
  type ActualHours,
} from '../rules/shift-outcomes.ts';
import { breakMinutesField, createTextField, timeField } from './fields.ts';

function findHoursIssue(hours: ActualHours) {
  if (hours.actualEnd <= hours.actualStart) {
    return describeIssue({ code: 'end_not_after_start' }, 'must be after actualStart', 'actualEnd');
  }
  if (getWorkedMinutes(toWorkPeriod(hours)) <= 0) {
    return describeIssue(
      { code: 'break_too_long' },
      'must be shorter than the time from actualStart to actualEnd',
      'breakMinutes',
    );
  }
  return null;
}

function checkHours(hours: ActualHours, context: z.RefinementCtx): void {
  const issue = findHoursIssue(hours);
  if (issue) context.addIssue({ code: 'custom', ...issue });
}

const hoursShape = {
  actualStart: timeField,
  actualEnd: timeField,
  breakMinutes: breakMinutesField.default(0),
};

/** Parses typed hours into `ActualHours`. */
export const actualHoursInput = z.object(hoursShape).superRefine(checkHours);

/** Parses a `ShiftOutcome`. Fields that do not belong to its status are dropped. */
export const shiftOutcomeInput = z.discriminatedUnion('status', [
  z.object({ status: z.literal('completed'), ...hoursShape }).superRefine(checkHours),
  z.object({
    status: z.enum(UNWORKED_STATUSES),
    cancelReason: createTextField(MAX_REASON_LENGTH)
      .nullable()
      .default(null)
      .transform((reason) => reason || null),
  }),
]);

/** The fields of an outcome. A `status` or `cancelReason` that is left out stays as recorded. */
export const proposalInput = z.object({
  status: z.enum(FINISHED_STATUSES).optional(),
  cancelReason: createTextField(MAX_REASON_LENGTH).nullish(),
  actualStart: timeField.nullish(),
  actualEnd: timeField.nullish(),
  breakMinutes: breakMinutesField.nullish(),
});
export type Proposal = z.output<typeof proposalInput>;

export const actualHoursSchema = z.object({
  actualStart: z.string(),
  actualEnd: z.string(),
  breakMinutes: z.number(),
});

export const shiftOutcomeSchema = z.discriminatedUnion('status', [
  actualHoursSchema.extend({ status: z.literal('completed') }),
  z.object({ status: z.enum(UNWORKED_STATUSES), cancelReason: z.string().nullable() }),
]);
