import { ProfileSetupScreen } from '@/app/auth/profile-setup';
import type { FeatureRoutes } from '@/app/navigation/types';

export type ProfileParams = {
  ProfileSetup: undefined;
  Verification: undefined;
  WorkerProfile: { workerId: string };
  ClinicReviews: { clinicId: string };
};

export const profileRoutes: FeatureRoutes = {
  tabs: [],
  screens: [{ name: 'ProfileSetup', component: ProfileSetupScreen, audiences: ['setup'] }],
};
