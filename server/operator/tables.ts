import type { Qualification, ShiftStatus } from '@inlay/core/rules/enums';
import type { Generated, GeneratedAlways } from 'kysely';
import type { BatchState } from '../payouts/tables.ts';

export type AuditDetails = Record<string, string | number | null>;

export interface WorkerContact {
  workerId: string;
  workerName: string | null;
  workerPhone: string | null;
}

export interface ShiftContacts extends WorkerContact {
  shiftId: string;
  clinicId: string;
  ownerUserId: string;
  clinicName: string | null;
  clinicPhone: string | null;
}

export interface OwedPay extends WorkerContact {
  deletedAt: string | null;
  owedAmount: number;
  unbatchedAmount: number;
  bankAccount: 'registered' | 'bounced' | 'missing';
}

export interface BatchTotals {
  number: number;
  transferDate: string;
  state: BatchState;
  transferCount: number;
  totalAmount: number;
  bouncedAmount: number;
}

interface OperatorViews {
  waitingWorkers: {
    userId: string;
    phone: string;
    displayName: string;
    legalName: string | null;
    qualification: Qualification;
    licenceNumber: string | null;
    waitingSince: string | null;
  };
  waitingClinics: {
    openPostingCount: number;
    clinicId: string;
    phone: string;
    name: string;
    prefecture: number;
    addressText: string;
    lat: number;
    lng: number;
    waitingSince: string;
  };
  shiftContacts: ShiftContacts;
  shiftsAwaitingConfirmation: ShiftContacts & { endsAt: string };
  shiftsWithObjections: ShiftContacts & {
    status: ShiftStatus;
    objectionNote: string | null;
    objectedAt: string;
  };
  owedPay: OwedPay;
  payWithoutBankAccount: OwedPay;
  deletionsWithOwedPay: OwedPay & { anonymisedBy: string };
  overpayments: ShiftContacts & {
    pay: number;
    paidAmount: number;
    batchedAmount: number;
    overpaidAmount: number;
  };
  batchTotals: BatchTotals;
}

export interface OperatorTables extends OperatorViews {
  auditEntries: {
    id: GeneratedAlways<number>;
    actor: GeneratedAlways<string>;
    action: string;
    userIds: Generated<string[]>;
    details: Generated<AuditDetails>;
    reason: string | null;
    createdAt: GeneratedAlways<string>;
  };
}
