import type { GeneratedAlways } from 'kysely';
import type { Timestamp } from '../db/columns.ts';

export interface OperatorTables {
  auditEntries: {
    id: GeneratedAlways<number>;
    actor: string;
    action: string;
    details: unknown;
    createdAt: Timestamp;
  };
}
