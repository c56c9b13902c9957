import type { PostingStatus, Qualification } from '@inlay/core/rules/enums';
import type { Generated, GeneratedAlways } from 'kysely';
import type { Timestamp } from '../db/columns.ts';

export interface PostingTables {
  postings: {
    id: Generated<string>;
    clinicId: string;
    role: Qualification;
    date: string;
    startTime: string;
    endTime: string;
    startsAt: GeneratedAlways<string>;
    endsAt: GeneratedAlways<string>;
    breakMinutes: number;
    wage: number;
    headcount: number;
    duties: string;
    status: Generated<PostingStatus>;
    revision: Generated<number>;
    prefecture: number;
    lat: number | null;
    lng: number | null;
    createdAt: Timestamp;
  };
  postingRequests: {
    clinicId: string;
    requestId: string;
    bodyHash: Buffer;
    postingIds: string[];
    expiresAt: Timestamp;
  };
}
