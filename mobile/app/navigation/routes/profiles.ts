import { ProfileSetupScreen } from '@/app/auth/profile-setup';
import { ClinicProfileScreen } from '@/app/clinic/clinic-profile';
import { FavouritesScreen } from '@/app/clinic/favourites';
import { SendOfferScreen } from '@/app/clinic/send-offer';
import { WorkerProfileScreen } from '@/app/clinic/worker-profile';
import type { FeatureRoutes } from '@/app/navigation/types';
import { EditProfileScreen } from '@/app/profile/edit-profile';
import { OffersScreen } from '@/app/profile/offers';
import { ClinicReviewsScreen, WorkerReviewsScreen } from '@/app/profile/reviews';
import { WriteReviewScreen } from '@/app/profile/write-review';
import { MyPageScreen } from '@/app/worker/my-page';
import { VerificationScreen } from '@/app/worker/verification';
import { useOpenOfferCount } from '@/hooks/useOffers';

export type ProfileParams = {
  ProfileSetup: undefined;
  EditProfile: undefined;
  Verification: undefined;
  WorkerProfile: { workerId: string };
  Favourites: undefined;
  ClinicReviews: { clinicId: string };
  WorkerReviews: { workerId: string };
  WriteReview: { shiftId: string; targetName: string | null };
  Offers: undefined;
  SendOffer: { workerId: string; workerName: string | null };
};

export const profileRoutes: FeatureRoutes = {
  tabs: [
    { name: 'MyPage', component: MyPageScreen, icon: 'user', useBadgeCount: useOpenOfferCount },
    { name: 'ClinicProfile', component: ClinicProfileScreen, icon: 'home' },
  ],
  screens: [
    { name: 'ProfileSetup', component: ProfileSetupScreen, audiences: ['setup'] },
    { name: 'EditProfile', component: EditProfileScreen, audiences: ['worker', 'clinic'] },
    { name: 'Verification', component: VerificationScreen, audiences: ['worker'] },
    { name: 'WorkerProfile', component: WorkerProfileScreen, audiences: ['clinic'] },
    { name: 'Favourites', component: FavouritesScreen, audiences: ['clinic'] },
    { name: 'ClinicReviews', component: ClinicReviewsScreen, audiences: ['worker', 'clinic'] },
    { name: 'WorkerReviews', component: WorkerReviewsScreen, audiences: ['worker', 'clinic'] },
    { name: 'WriteReview', component: WriteReviewScreen, audiences: ['worker', 'clinic'] },
    { name: 'Offers', component: OffersScreen, audiences: ['worker', 'clinic'] },
    { name: 'SendOffer', component: SendOfferScreen, audiences: ['clinic'] },
  ],
};
