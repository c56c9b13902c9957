import { accountsFeature } from './accounts/index.ts';
import { bookingsFeature } from './bookings/index.ts';
import type { Feature } from './feature.ts';
import { healthFeature } from './health/index.ts';
import { marketFeature } from './market/index.ts';
import { matchingFeature } from './matching/index.ts';
import { messagesFeature } from './messages/index.ts';
import { notificationsFeature } from './notifications/index.ts';
import { offersFeature } from './offers/index.ts';
import { payoutsFeature } from './payouts/index.ts';
import { postingsFeature } from './postings/index.ts';
import { profilesFeature } from './profiles/index.ts';
import { reviewsFeature } from './reviews/index.ts';
import { shiftsFeature } from './shifts/index.ts';

export const FEATURES: Feature[] = [
  healthFeature,
  accountsFeature,
  profilesFeature,
  postingsFeature,
  matchingFeature,
  marketFeature,
  bookingsFeature,
  shiftsFeature,
  reviewsFeature,
  offersFeature,
  messagesFeature,
  notificationsFeature,
  payoutsFeature,
];
