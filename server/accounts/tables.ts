import type { CodePurpose } from '@inlay/core/api/auth';
import type { Language, UserRole } from '@inlay/core/rules/enums';
import type { Generated } from 'kysely';
import type { Timestamp } from '../db/columns.ts';

export type AccountCodeKind = 'email_verification' | 'email_recovery' | 'operator_recovery';

export type SecurityNoticeType =
  'password_changed' | 'phone_changed' | 'email_changed' | 'bank_account_changed';

export interface AccountTables {
  users: {
    id: Generated<string>;
    role: UserRole;
    phone: string | null;
    passwordHash: string | null;
    email: string | null;
    language: Generated<Language>;
    createdAt: Timestamp;
    suspendedAt: Timestamp | null;
    deletedAt: Timestamp | null;
    anonymisedAt: Timestamp | null;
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
  accountCodes: {
    userId: string;
    kind: AccountCodeKind;
    email: string | null;
    codeHash: Buffer;
    attemptCount: number;
    createdAt: Timestamp;
    expiresAt: Timestamp;
  };
  securityNotices: {
    id: Generated<string>;
    userId: string;
    type: SecurityNoticeType;
    channel: 'sms' | 'mail';
    recipient: string;
    language: Language;
    retryAt: Timestamp;
    expiresAt: Timestamp;
  };
  authTickets: { ticketHash: Buffer; phone: string; purpose: CodePurpose; expiresAt: Timestamp };
  rateLimits: { keyHash: Buffer; useCount: number; expiresAt: Timestamp };
}
