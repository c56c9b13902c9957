import type { Generated, GeneratedAlways } from 'kysely';
import type { Timestamp } from '../db/columns.ts';

export interface MessageTables {
  threads: {
    shiftId: string;
    workerUserId: string;
    clinicUserId: string;
    lastSequence: Generated<number>;
  };
  messages: {
    id: string;
    threadShiftId: string;
    sequence: GeneratedAlways<number>;
    senderUserId: string;
    recipientUserId: GeneratedAlways<string>;
    body: string;
    sentAt: Timestamp;
    readAt: Timestamp | null;
  };
}
