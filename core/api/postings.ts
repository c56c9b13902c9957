import { z } from 'zod';
import { describeIssue } from '../errors/field-errors.ts';
import { APPLY_BLOCKS } from '../rules/applications.ts';
import { APPLICATION_STATUSES, POSTING_STATUSES, QUALIFICATIONS } from '../rules/enums.ts';
import { getWorkedMinutes, type WorkPeriod } from '../rules/pay.ts';
import {
  HEADCOUNT_RANGE,
  MAX_DATES_PER_REQUEST,
  MAX_DUTIES_LENGTH,
  MAX_INVITEES_PER_REQUEST,
  MIN_SHIFT_MINUTES,
} from '../rules/postings.ts';
import { getDurationMinutes } from '../rules/time.ts';
import { createPageSchema, defineEndpoint, idParams, pageQuery } from './endpoint.ts';
import {
  breakMinutesField,
  createIntegerField,
  createRequiredTextField,
  createTextField,
  dateField,
  idField,
  reasonField,
  timeField,
  wageField,
} from './fields.ts';
import { clinicSummarySchema } from './profiles.ts';

export const postingSchema = z.object({
  id: z.string(),
  clinicId: z.string(),
  role: z.enum(QUALIFICATIONS),
  date: z.string(),
  start: z.string(),
  end: z.string(),
  breakMinutes: z.number(),
  wage: z.number(),
  headcount: z.number(),
  duties: z.string(),
  status: z.enum(POSTING_STATUSES),
  /** Increases each time the clinic edits the terms. */
  revision: z.number(),
  createdAt: z.string(),
});
export type Posting = z.output<typeof postingSchema>;

/** A posting with its clinic. The other fields describe the viewing worker and are null for a clinic. */
export const postingDetailSchema = postingSchema.extend({
  clinic: clinicSummarySchema,
  distanceKm: z.number().nullable(),
  applyBlock: z.enum(APPLY_BLOCKS).nullable(),
  application: z
    .object({ id: z.string(), status: z.enum(APPLICATION_STATUSES), expiresAt: z.string() })
    .nullable(),
  /** The worker's booked or completed shift for this posting. */
  shiftId: z.string().nullable(),
  /** The posting is open and the clinic has accepted the worker in advance: applying books it. */
  isInvited: z.boolean(),
});
export type PostingDetail = z.output<typeof postingDetailSchema>;

/** A posting as its own clinic manages it. */
export const ownPostingSchema = postingSchema.extend({
  applicationCount: z.number(),
  waitingCount: z.number(),
  bookedCount: z.number(),
  /** Invitations that have not been taken up. */
  invitedCount: z.number(),
});
export type OwnPosting = z.output<typeof ownPostingSchema>;

const periodShape = {
  start: timeField,
  end: timeField,
  breakMinutes: breakMinutesField.default(0),
};
const costShape = {
  ...periodShape,
  wage: wageField,
  headcount: createIntegerField(HEADCOUNT_RANGE),
};
const termsShape = {
  role: z.enum(QUALIFICATIONS),
  ...costShape,
  duties: createTextField(MAX_DUTIES_LENGTH),
};

function findPeriodIssue(period: WorkPeriod) {
  const durationMinutes = getDurationMinutes(period);
  if (durationMinutes <= 0) {
    return describeIssue({ code: 'end_not_after_start' }, 'must be after start', 'end');
  }
  if (durationMinutes < MIN_SHIFT_MINUTES) {
    return describeIssue(
      { code: 'shift_too_short' },
      `must be at least ${MIN_SHIFT_MINUTES} minutes after start`,
      'end',
    );
  }
  if (getWorkedMinutes(period) <= 0) {
    return describeIssue(
      { code: 'break_too_long' },
      'must be shorter than the shift',
      'breakMinutes',
    );
  }
  return null;
}

/** Runs whenever the period's own fields are valid, so that a form shows all its errors at once. */
const periodCheck = z.superRefine<WorkPeriod>(
  (period, context) => {
    const issue = findPeriodIssue(period);
    if (issue) context.addIssue({ code: 'custom', ...issue });
  },
  { when: ({ issues }) => issues.every(({ path }) => path?.[0] && !(path[0] in periodShape)) },
);

/** The terms that determine a posting's cost. */
export const costTermsSchema = z.object(costShape).check(periodCheck);

export const createPostingsEndpoint = defineEndpoint({
  method: 'POST',
  path: '/postings',
  summary: 'Create one posting for each date, all or none. A repeated requestId creates nothing.',
  access: 'clinic',
  body: z
    .object({
      ...termsShape,
      dates: z.array(dateField).min(1).max(MAX_DATES_PER_REQUEST),
      requestId: createRequiredTextField(100).optional(),
      /** Invited to every date in the same transaction. Anyone who cannot be invited is skipped. */
      inviteeIds: z.array(idField).max(MAX_INVITEES_PER_REQUEST).optional(),
    })
    .check(periodCheck),
  response: z.object({ items: z.array(postingSchema) }),
});

export const updatePostingEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/postings/:id',
  summary: 'Change the terms of a posting that nobody has applied for.',
  access: 'clinic',
  params: idParams,
  body: z.object({ ...termsShape, date: dateField }).check(periodCheck),
  response: ownPostingSchema,
});

export const closePostingEndpoint = defineEndpoint({
  method: 'POST',
  path: '/postings/:id/close',
  summary: 'Stop taking applications. Bookings stay.',
  access: 'clinic',
  params: idParams,
  response: ownPostingSchema,
});

export const cancelPostingEndpoint = defineEndpoint({
  method: 'POST',
  path: '/postings/:id/cancel',
  summary: 'Cancel a posting and its bookings.',
  access: 'clinic',
  params: idParams,
  body: z.object({ reason: reasonField }),
  response: ownPostingSchema,
});

export const getPostingEndpoint = defineEndpoint({
  method: 'GET',
  path: '/postings/:id',
  summary: 'Get a posting. A clinic can get only its own.',
  access: 'user',
  params: idParams,
  response: postingDetailSchema,
});

export const otherDateSchema = postingDetailSchema.extend({
  /** The worker has marked the date, and the posting lies within the day's hours. */
  isOnMarkedDay: z.boolean(),
});
export type OtherDate = z.output<typeof otherDateSchema>;

export const listOtherDatesEndpoint = defineEndpoint({
  method: 'GET',
  path: '/postings/:id/other-dates',
  summary:
    "List the same clinic's other open postings for the worker's role that clash with no booking, soonest first.",
  access: 'worker',
  params: idParams,
  query: pageQuery,
  response: createPageSchema(otherDateSchema),
});

export const POSTING_PERIODS = ['upcoming', 'past'] as const;
export type PostingPeriod = (typeof POSTING_PERIODS)[number];

export const listOwnPostingsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/me/postings',
  summary: "List the clinic's postings: upcoming ones soonest first, or past ones latest first.",
  access: 'clinic',
  query: pageQuery.extend({ period: z.enum(POSTING_PERIODS).default('upcoming') }),
  response: createPageSchema(ownPostingSchema),
});

export const getOwnPostingEndpoint = defineEndpoint({
  method: 'GET',
  path: '/me/postings/:id',
  summary: "Get one of the clinic's postings with its application counts.",
  access: 'clinic',
  params: idParams,
  response: ownPostingSchema,
});
