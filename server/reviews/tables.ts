import type { UserRole } from '@inlay/core/rules/enums';
import type { Generated } from 'kysely';
import type { Timestamp } from '../db/columns.ts';

export interface ReviewTables {
  reviews: {
    id: Generated<string>;
    shiftId: string;
    authorUserId: string;
    targetType: UserRole;
    stars: number;
    text: string;
    createdAt: Timestamp;
    hiddenAt: Timestamp | null;
  };
}
