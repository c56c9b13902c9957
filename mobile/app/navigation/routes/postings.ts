import { ApplicantsScreen } from '@/app/clinic/applicants';
import { EditPostingScreen } from '@/app/clinic/edit-posting';
import { NewPostingScreen } from '@/app/clinic/new-posting';
import { OwnPostingScreen } from '@/app/clinic/own-posting';
import { PostingsScreen } from '@/app/clinic/postings';
import type { FeatureRoutes } from '@/app/navigation/types';
import { PostingDetailScreen } from '@/app/worker/posting-detail';
import { useWaitingApplicantCount } from '@/hooks/useApplications';

export type PostingParams = {
  PostingDetail: { postingId: string };
  /** `templateId` is an earlier posting to post again. */
  NewPosting: { templateId: string } | undefined;
  EditPosting: { postingId: string };
  OwnPosting: { postingId: string };
};

export const postingRoutes: FeatureRoutes = {
  tabs: [
    { name: 'Postings', component: PostingsScreen, icon: 'clipboard' },
    {
      name: 'Applicants',
      component: ApplicantsScreen,
      icon: 'users',
      useBadgeCount: useWaitingApplicantCount,
    },
  ],
  screens: [
    { name: 'PostingDetail', component: PostingDetailScreen, audiences: ['worker'] },
    { name: 'NewPosting', component: NewPostingScreen, audiences: ['clinic'] },
    { name: 'EditPosting', component: EditPostingScreen, audiences: ['clinic'] },
    { name: 'OwnPosting', component: OwnPostingScreen, audiences: ['clinic'] },
  ],
};
