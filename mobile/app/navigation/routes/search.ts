import type { PostingFilters } from '@inlay/core/api/search';
import type { FeatureRoutes } from '@/app/navigation/types';
import { ClinicPostingsScreen } from '@/app/worker/clinic-postings';
import { SearchScreen } from '@/app/worker/search';

export type SearchParams = {
  ClinicPostings: { clinicId: string; filters: PostingFilters };
};

export const searchRoutes: FeatureRoutes = {
  tabs: [{ name: 'Search', component: SearchScreen, icon: 'search' }],
  screens: [{ name: 'ClinicPostings', component: ClinicPostingsScreen, audiences: ['worker'] }],
};
