import type { DevicePlatform } from '@inlay/core/rules/enums';
import type { NotificationType, OptionalCategory } from '@inlay/core/rules/notification-types';
import type { Generated, GeneratedAlways } from 'kysely';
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
    postingCount: number | null;
    createdAt: Timestamp;
    readAt: Timestamp | null;
  };
  mutedCategories: { userId: string; category: OptionalCategory };
  deviceTokens: {
    token: string;
    userId: string;
    sessionId: string;
    platform: DevicePlatform;
    registrationSequence: Generated<number>;
  };
  postingAnnouncements: {
    postingId: string;
    sequence: number | null;
    isUrgent: Generated<boolean>;
  };
  postingNoticeStates: {
    workerId: string;
    lastNotifiedAt: Timestamp | null;
    heldFromSequence: number | null;
  };
}
