import type { ChangeRequestState, PayoutStatus, ShiftStatus } from '@inlay/core/rules/enums';
import type { ActualHours, ShiftOutcome } from '@inlay/core/rules/shift-outcomes';
import type { Generated, GeneratedAlways } from 'kysely';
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
    hourReport: ActualHours | null;
    objectionNote: string | null;
    objectedAt: Timestamp | null;
    objectionResolvedAt: Timestamp | null;
    workerRemindedAt: Timestamp | null;
    clinicRemindedAt: Timestamp | null;
    createdAt: Timestamp;
  };
  changeRequests: {
    id: Generated<string>;
    sequenceNumber: GeneratedAlways<number>;
    shiftId: string;
    proposed: ShiftOutcome;
    state: ChangeRequestState;
    workerNote: string | null;
    createdAt: Timestamp;
    closedAt: Timestamp | null;
  };
}
