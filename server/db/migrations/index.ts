import accounts from './001-accounts.ts';
import profiles from './002-profiles.ts';
import postings from './003-postings.ts';
import matching from './004-matching.ts';
import bookings from './005-bookings.ts';
import shifts from './006-shifts.ts';
import reviews from './007-reviews.ts';
import offers from './008-offers.ts';
import messages from './009-messages.ts';
import notifications from './010-notifications.ts';
import payouts from './011-payouts.ts';
import operator from './012-operator.ts';
import applicationsByWorker from './013-applications-by-worker.ts';

/** SQL scripts, applied in name order. A released script never changes: add a new one. */
export const MIGRATION_SCRIPTS: Record<string, string> = {
  '001-accounts': accounts,
  '002-profiles': profiles,
  '003-postings': postings,
  '004-matching': matching,
  '005-bookings': bookings,
  '006-shifts': shifts,
  '007-reviews': reviews,
  '008-offers': offers,
  '009-messages': messages,
  '010-notifications': notifications,
  '011-payouts': payouts,
  '012-operator': operator,
  '013-applications-by-worker': applicationsByWorker,
};
