import type { FeatureRoutes } from '@/app/navigation/types';
import { CalendarScreen } from '@/app/worker/calendar';

export const calendarRoutes: FeatureRoutes = {
  tabs: [{ name: 'Calendar', component: CalendarScreen, icon: 'calendar' }],
  screens: [],
};
