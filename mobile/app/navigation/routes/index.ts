import { accountRoutes } from '@/app/navigation/routes/account';
import { calendarRoutes } from '@/app/navigation/routes/calendar';
import { messageRoutes } from '@/app/navigation/routes/messages';
import { payoutRoutes } from '@/app/navigation/routes/payouts';
import { postingRoutes } from '@/app/navigation/routes/postings';
import { profileRoutes } from '@/app/navigation/routes/profiles';
import { searchRoutes } from '@/app/navigation/routes/search';
import { shiftRoutes } from '@/app/navigation/routes/shifts';

// An audience starts on the first screen that lists it.
const FEATURE_ROUTES = [
  profileRoutes,
  accountRoutes,
  calendarRoutes,
  searchRoutes,
  postingRoutes,
  shiftRoutes,
  messageRoutes,
  payoutRoutes,
];

export const SCREENS = FEATURE_ROUTES.flatMap((feature) => feature.screens);
export const TABS = FEATURE_ROUTES.flatMap((feature) => feature.tabs);
