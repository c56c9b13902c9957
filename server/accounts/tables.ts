import type { CodePurpose } from '@inlay/core/api/auth';
import type { Language, UserRole } from '@inlay/core/rules/enums';
import type { Generated } from 'kysely';
import type { Timestamp } from '../db/columns.ts';

export interface AccountTables {
  users: {
    id: Generated<string>;
    role: UserRole;
    phone: string | null;
    passwordHash: string | null;
    language: Generated<Language>;
    createdAt: Timestamp;
    suspendedAt: Timestamp | null;
    deletedAt: Timestamp | null;
  };
  sessions: {
    id: Generated<string>;
    tokenHash: Buffer;
    userId: string;
    createdAt: Timestamp;
    lastUsedAt: Timestamp;
    expiresAt: Timestamp;
  };
  smsChallenges: {
    id: string;
    phone: string;
    purpose: CodePurpose;
    userId: string | null;
    requesterHash: Buffer;
    codeHash: Buffer;
    attemptCount: number;
    isUsed: boolean;
    createdAt: Timestamp;
    expiresAt: Timestamp;
  };
  authTickets: { ticketHash: Buffer; phone: string; purpose: CodePurpose; expiresAt: Timestamp };
  rateLimits: { keyHash: Buffer; useCount: number; expiresAt: Timestamp };
}
