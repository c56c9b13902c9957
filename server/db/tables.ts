import type { AccountTables } from '../accounts/tables.ts';
import type { BookingTables } from '../bookings/tables.ts';
import type { MatchingTables } from '../matching/tables.ts';
import type { MessageTables } from '../messages/tables.ts';
import type { NotificationTables } from '../notifications/tables.ts';
import type { OfferTables } from '../offers/tables.ts';
import type { OperatorTables } from '../operator/tables.ts';
import type { PayoutTables } from '../payouts/tables.ts';
import type { PostingTables } from '../postings/tables.ts';
import type { ProfileTables } from '../profiles/tables.ts';
import type { ReviewTables } from '../reviews/tables.ts';
import type { ShiftTables } from '../shifts/tables.ts';

export interface Tables
  extends
    AccountTables,
    ProfileTables,
    PostingTables,
    MatchingTables,
    BookingTables,
    ShiftTables,
    ReviewTables,
    OfferTables,
    MessageTables,
    NotificationTables,
    PayoutTables,
    OperatorTables {}
