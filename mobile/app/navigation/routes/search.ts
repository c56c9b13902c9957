import type { FeatureRoutes } from '@/app/navigation/types';

export type SearchParams = Record<never, never>;

export const searchRoutes: FeatureRoutes = { tabs: [], screens: [] };
