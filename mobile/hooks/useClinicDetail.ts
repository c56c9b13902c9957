import { useQuery } from '@tanstack/react-query';
import { queryRoots } from '@/constants/queryKeys';
import { fetchClinic } from '@/services/profiles.service';

/** A clinic's photos and latest reviews. A new review refreshes it. */
export function useClinicDetail(clinicId: string) {
  return useQuery({
    queryKey: [queryRoots.reviews, 'clinicDetail', clinicId],
    queryFn: () => fetchClinic(clinicId),
  });
}
