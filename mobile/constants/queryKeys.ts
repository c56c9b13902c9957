/**
 * The first element of every query key. Mutations and live updates invalidate by these roots, so
 * they need not know each other's full keys.
 */
export const queryRoots = {
  me: 'me',
  /** The worker's month counts. */
  calendar: 'calendar',
  /** The worker's booked and applied chips. */
  schedule: 'schedule',
  postings: 'postings',
  applicants: 'applicants',
  shifts: 'shifts',
  reviews: 'reviews',
  offers: 'offers',
  /** Workers as a clinic sees them, favourites included. */
  workers: 'workers',
  earnings: 'earnings',
  threads: 'threads',
  notifications: 'notifications',
} as const;

export type QueryRoot = keyof typeof queryRoots;

/** Everything that a change to a posting, an application or a shift can affect. */
export const BOOKING_QUERY_ROOTS: QueryRoot[] = [
  'calendar',
  'schedule',
  'postings',
  'applicants',
  'shifts',
];
