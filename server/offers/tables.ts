import type { OfferState, OfferType } from '@inlay/core/rules/enums';
import type { Generated, GeneratedAlways } from 'kysely';
import type { Timestamp } from '../db/columns.ts';

export interface OfferTables {
  offers: {
    id: Generated<string>;
    clinicId: string;
    workerId: string;
    type: OfferType;
    note: string;
    state: OfferState;
    createdAt: Timestamp;
    sequenceNumber: GeneratedAlways<number>;
  };
}
