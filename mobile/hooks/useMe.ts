import type { Clinic, Me, WorkerProfile } from '@inlay/core/api/profiles';
import { queryOptions, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { BOOKING_QUERY_ROOTS, queryRoots } from '@/constants/queryKeys';
import {
  fetchMe,
  fetchVerification,
  resubmitClinic,
  saveArea,
  saveClinic,
  saveDesiredWage,
  saveProfile,
  submitVerification,
} from '@/services/profiles.service';
import { getOfflineOptions } from '@/utils/queryClient';

const meQueryOptions = queryOptions({
  queryKey: [queryRoots.me],
  queryFn: fetchMe,
  ...getOfflineOptions('required'),
});

export function useMeQuery() {
  return useQuery(meQueryOptions);
}

/** For signed-in screens: the navigator renders them only after the account has loaded. */
export function useMe(): Me {
  const { data } = useMeQuery();
  if (!data) throw new Error('useMe was called before GET /me had data');
  return data;
}

export function useWorkerProfile(): WorkerProfile {
  const { profile } = useMe();
  if (!profile) throw new Error('useWorkerProfile was called for an account with profile=null');
  return profile;
}

export function useOwnClinic(): Clinic {
  const { clinic } = useMe();
  if (!clinic) throw new Error('useOwnClinic was called for an account with clinic=null');
  return clinic;
}

function useSaveMePart<Part extends 'profile' | 'clinic', Body>(
  part: Part,
  save: (body: Body) => Promise<Me[Part]>,
) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: save,
    meta: { isErrorHandled: true, invalidates: ['me', ...BOOKING_QUERY_ROOTS] },
    onSuccess: (saved) =>
      queryClient.setQueryData(meQueryOptions.queryKey, (me) => me && { ...me, [part]: saved }),
  });
}

export function useSaveProfile() {
  return useSaveMePart('profile', saveProfile);
}

export function useSaveArea() {
  return useSaveMePart('profile', saveArea);
}

export function useSaveClinic() {
  return useSaveMePart('clinic', saveClinic);
}

export function useSaveDesiredWage() {
  return useMutation({ mutationFn: saveDesiredWage, meta: { invalidates: ['me'] } });
}

/** Not cached after its screen closes, so the form always starts from what the server holds. */
export function useVerification() {
  return useQuery({
    queryKey: [queryRoots.me, 'verification'],
    queryFn: fetchVerification,
    gcTime: 0,
  });
}

export function useSubmitVerification() {
  return useSaveMePart('profile', submitVerification);
}

export function useResubmitClinic() {
  return useMutation({ mutationFn: resubmitClinic, meta: { invalidates: ['me'] } });
}
