import type { ChangeRequestState, PayoutStatus, ShiftStatus } from '@inlay/core/rules/enums';
import type { Generated } from 'kysely';
import type { Timestamp } from '../db/columns.ts';

export interface ShiftTables {
  shifts: {
    id: Generated<string>;
    applicationId: string;
    postingId: string;
    workerId: string;
    clinicId: string;
    startsAt: Timestamp;
    endsAt: Timestamp;
    status: ShiftStatus;
    actualStart: string | null;
    actualEnd: string | null;
    actualBreakMinutes: number | null;
    cancelReason: string | null;
    cancelledAt: Timestamp | null;
    pay: number | null;
    payoutStatus: Generated<PayoutStatus>;
    paidAmount: Generated<number>;
    createdAt: Timestamp;
  };
  changeRequests: {
    id: Generated<string>;
    shiftId: string;
    proposed: unknown;
    state: ChangeRequestState;
    workerNote: string | null;
    createdAt: Timestamp;
  };
}
