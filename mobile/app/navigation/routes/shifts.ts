import type { FeatureRoutes } from '@/app/navigation/types';

export type ShiftParams = {
  ShiftDetail: { shiftId: string };
  ChangeRequest: { shiftId: string };
};

export const shiftRoutes: FeatureRoutes = { tabs: [], screens: [] };
