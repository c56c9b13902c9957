import type { Transaction } from '../db/connection.ts';
import { lockWorker } from '../bookings/locks.ts';

export interface Pair {
  workerId: string;
  clinicId: string;
}

export function lockClinic(trx: Transaction, clinicId: string) {
  return trx
    .selectFrom('clinics')
    .select('verified')
    .where('id', '=', clinicId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
}

/** Locks the worker and then the clinic, the order that `bookings/locks.ts` requires. */
export async function lockPair(trx: Transaction, { workerId, clinicId }: Pair): Promise<void> {
  await lockWorker(trx, workerId);
  await lockClinic(trx, clinicId);
}
