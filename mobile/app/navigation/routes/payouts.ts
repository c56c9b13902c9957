import type { FeatureRoutes } from '@/app/navigation/types';

export type PayoutParams = {
  BankAccount: undefined;
  Statement: undefined;
};

export const payoutRoutes: FeatureRoutes = { tabs: [], screens: [] };
