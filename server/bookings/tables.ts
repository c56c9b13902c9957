import type { ApplicationStatus } from '@inlay/core/rules/enums';
import type { Generated } from 'kysely';
import type { Timestamp } from '../db/columns.ts';

export type ExpiryCause = 'deadline' | 'filled' | 'closed';

export interface BookingTables {
  applications: {
    id: Generated<string>;
    postingId: string;
    workerId: string;
    status: ApplicationStatus;
    expiresAt: Timestamp;
    expiryCause: ExpiryCause | null;
    remindAt: Timestamp | null;
    createdAt: Timestamp;
  };
  invitations: { postingId: string; workerId: string; clinicId: string; createdAt: Timestamp };
  /** A view. */
  activeInvitations: { postingId: string; workerId: string };
}
