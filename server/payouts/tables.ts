import type { Generated } from 'kysely';
import type { Timestamp } from '../db/columns.ts';

export type BatchState = 'open' | 'paid' | 'cancelled';
export type TransferState = BatchState | 'bounced';

export interface PayoutTables {
  bankAccounts: {
    workerId: string;
    encryptedDetails: Buffer;
    hasBounced: Generated<boolean>;
    isAwaitingErasure: Generated<boolean>;
    updatedAt: Timestamp;
  };
  payoutBatches: {
    number: number;
    transferDate: string;
    state: BatchState;
    headerRecord: string;
    createdAt: Timestamp;
    closedAt: Timestamp | null;
  };
  payoutTransfers: {
    batchNumber: number;
    workerId: string;
    amount: number;
    state: TransferState;
    encryptedDetails: Buffer | null;
  };
  payoutItems: { batchNumber: number; workerId: string; shiftId: string; amount: number };
  overpaymentWriteOffs: { shiftId: string; amount: number };
}
