import type { Timestamp } from '../db/columns.ts';

export interface MessageTables {
  messages: {
    id: string;
    threadShiftId: string;
    senderUserId: string;
    body: string;
    sentAt: Timestamp;
    readAt: Timestamp | null;
  };
}
