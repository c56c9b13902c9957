import type { FeatureRoutes } from '@/app/navigation/types';

export type MessageParams = {
  Thread: { shiftId: string };
  Notifications: undefined;
};

export const messageRoutes: FeatureRoutes = { tabs: [], screens: [] };
