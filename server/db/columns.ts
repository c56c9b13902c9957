import type { ColumnType } from 'kysely';

/** A `timestamptz`, read as an ISO string. */
export type Timestamp = ColumnType<string, Date | string, Date | string>;
