import type { Timestamp } from '../db/columns.ts';

export interface PayoutTables {
  bankAccounts: { workerId: string; encryptedDetails: Buffer; updatedAt: Timestamp };
}
