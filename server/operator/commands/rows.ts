import type { BatchTotals, OwedPay, ShiftContacts, WorkerContact } from '../tables.ts';
import { formatContact, type TableRow } from '../terminal.ts';

export function toWorkerColumns(worker: WorkerContact): TableRow {
  return {
    'Worker id': worker.workerId,
    Worker: formatContact(worker.workerName, worker.workerPhone),
  };
}

export function toShiftColumns(shift: ShiftContacts): TableRow {
  return {
    'Shift id': shift.shiftId,
    Worker: formatContact(shift.workerName, shift.workerPhone),
    Clinic: formatContact(shift.clinicName, shift.clinicPhone),
  };
}

export function toOwedPayRow(owedPay: OwedPay): TableRow {
  return {
    ...toWorkerColumns(owedPay),
    'Owed yen': owedPay.owedAmount,
    'Not in a batch': owedPay.unbatchedAmount,
    'Bank account': owedPay.bankAccount,
  };
}

export function toBatchRow(batch: BatchTotals): TableRow {
  return {
    Batch: batch.number,
    Date: batch.transferDate,
    State: batch.state,
    Transfers: batch.transferCount,
    Yen: batch.totalAmount,
    'Bounced yen': batch.bouncedAmount,
  };
}
