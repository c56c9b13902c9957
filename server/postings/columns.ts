/** Selects a `Posting`. Its `status` is the stored one: see `getPostingStatusAt`. */
export const POSTING_COLUMNS = [
  'postings.id',
  'postings.clinicId',
  'postings.role',
  'postings.date',
  'postings.startTime as start',
  'postings.endTime as end',
  'postings.breakMinutes',
  'postings.wage',
  'postings.headcount',
  'postings.duties',
  'postings.status',
  'postings.revision',
  'postings.createdAt',
] as const;
