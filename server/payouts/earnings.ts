import { EARNINGS_MONTH_COUNT, type Earnings } from '@inlay/core/api/earnings';
import { addMonthsToMonth, getMonthRange } from '@inlay/core/rules/time';
import { sql } from 'kysely';
import type { Database } from '../db/connection.ts';
import { buildDateCondition } from '../db/date-range.ts';
import { getOwedPay } from './ledger.ts';

async function listMonthlyEarnings(db: Database, workerId: string, lastMonth: string) {
  const firstMonth = addMonthsToMonth(lastMonth, 1 - EARNINGS_MONTH_COUNT);
  const rows = await db
    .selectFrom('shifts')
    .select([
      sql<string>`to_char(starts_at at time zone 'Asia/Tokyo', 'YYYY-MM')`.as('month'),
      sql<number>`sum(greatest(pay - paid_amount, 0))`.as('pendingAmount'),
      sql<number>`sum(paid_amount)`.as('paidAmount'),
    ])
    .where('workerId', '=', workerId)
    .where(
      buildDateCondition('startsAt', getMonthRange(firstMonth).from, getMonthRange(lastMonth).to),
    )
    .groupBy('month')
    .execute();
  return Array.from({ length: EARNINGS_MONTH_COUNT }, (_, index) => {
    const month = addMonthsToMonth(firstMonth, index);
    return rows.find((row) => row.month === month) ?? { month, pendingAmount: 0, paidAmount: 0 };
  });
}

export async function getEarnings(
  db: Database,
  workerId: string,
  lastMonth: string,
): Promise<Earnings> {
  const months = await listMonthlyEarnings(db, workerId, lastMonth);
  const { owedAmount } = await getOwedPay(db, workerId);
  const nextTransfer = await db
    .selectFrom('payoutTransfers')
    .innerJoin('payoutBatches', 'payoutBatches.number', 'payoutTransfers.batchNumber')
    .select(['payoutBatches.transferDate as date', 'payoutTransfers.amount'])
    .where('payoutTransfers.workerId', '=', workerId)
    .where('payoutTransfers.state', '=', 'open')
    .orderBy('payoutBatches.transferDate')
    .limit(1)
    .executeTakeFirst();
  return { months, owedAmount, nextTransfer: nextTransfer ?? null };
}
