import type { Transaction } from '../db/connection.ts';
import { lockWorker } from '../bookings/locks.ts';

export interface Pair {
  workerId: string;
  clinicId: string;
}

/** Locks the worker and then the clinic, the order that `bookings/locks.ts` requires. */
export async function lockPair(trx: Transaction, { workerId, clinicId }: Pair): Promise<void> {
  await lockWorker(trx, workerId);
  await trx
    .selectFrom('clinics')
    .select('id')
    .where('id', '=', clinicId)
    .forNoKeyUpdate()
    .execute();
}
