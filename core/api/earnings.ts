import { z } from 'zod';
import { PAYOUT_STATUSES, QUALIFICATIONS } from '../rules/enums.ts';
import { createPageSchema, defineEndpoint, pageQuery } from './endpoint.ts';
import { monthField } from './fields.ts';

export const EARNINGS_MONTH_COUNT = 6;

const monthlyEarningsSchema = z.object({
  month: z.string(),
  pendingAmount: z.number(),
  paidAmount: z.number(),
});
export type MonthlyEarnings = z.output<typeof monthlyEarningsSchema>;

const earningsSchema = z.object({
  /** Oldest first. A shift counts in the month in which it was worked. */
  months: z.array(monthlyEarningsSchema),
  /** All unpaid yen, from any month. */
  owedAmount: z.number(),
  /** The worker's earliest transfer in an open batch. */
  nextTransfer: z.object({ date: z.string(), amount: z.number() }).nullable(),
});
export type Earnings = z.output<typeof earningsSchema>;

export const getEarningsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/me/earnings',
  summary: 'Get pending and paid yen for the six months up to month (default: the current one).',
  access: 'worker',
  query: z.object({ month: monthField.optional() }),
  response: earningsSchema,
});

const statementLineSchema = z.object({
  /** The shift's id. */
  id: z.string(),
  date: z.string(),
  role: z.enum(QUALIFICATIONS),
  workerName: z.string().nullable(),
  clinicName: z.string().nullable(),
  actualStart: z.string().nullable(),
  actualEnd: z.string().nullable(),
  actualBreakMinutes: z.number().nullable(),
  workedMinutes: z.number(),
  wage: z.number(),
  pay: z.number().nullable(),
  /** Equals `pay`, unless a worker was paid more before the shift's record changed. */
  amount: z.number(),
  payoutStatus: z.enum(PAYOUT_STATUSES),
});
export type StatementLine = z.output<typeof statementLineSchema>;

const statementSchema = createPageSchema(statementLineSchema).extend({
  totalAmount: z.number(),
  shiftCount: z.number(),
  workedMinutes: z.number(),
});
export type Statement = z.output<typeof statementSchema>;

export const getStatementEndpoint = defineEndpoint({
  method: 'GET',
  path: '/me/statement',
  summary: "Get one month's totals and lines: what a clinic's shifts cost or a worker's earned.",
  access: 'user',
  query: pageQuery.extend({ month: monthField }),
  response: statementSchema,
});
