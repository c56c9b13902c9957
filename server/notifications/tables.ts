import type { DevicePlatform } from '@inlay/core/rules/enums';
import type { NotificationType } from '@inlay/core/rules/notification-types';
import type { GeneratedAlways } from 'kysely';
import type { Timestamp } from '../db/columns.ts';

export interface NotificationTables {
  notifications: {
    id: GeneratedAlways<number>;
    userId: string;
    type: NotificationType;
    postingId: string | null;
    shiftId: string | null;
    offerId: string | null;
    amount: number | null;
    createdAt: Timestamp;
    readAt: Timestamp | null;
  };
  deviceTokens: { token: string; userId: string; sessionId: string; platform: DevicePlatform };
}
