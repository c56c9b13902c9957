import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { queryRoots } from '@/constants/queryKeys';
import { useClearSentCodes } from '@/hooks/useCodeRequests';
import {
  changePassword,
  changePhone,
  deleteAccount,
  endOtherSessions,
  fetchDeletionPreview,
  fetchSecurity,
  fetchServiceLinks,
  removeEmail,
  verifyEmail,
} from '@/services/account.service';
import { endSession, getSession } from '@/store/session';
import { showToast } from '@/store/toast';
import { getOfflineOptions } from '@/utils/queryClient';

export function useServiceLinks() {
  return useQuery({
    queryKey: ['serviceLinks'],
    queryFn: fetchServiceLinks,
    ...getOfflineOptions('optional'),
  });
}

export function useSecurity() {
  return useQuery({ queryKey: [queryRoots.me, 'security'], queryFn: fetchSecurity, staleTime: 0 });
}

function useCredentialChange<Body>(saveChange: (body: Body) => Promise<unknown>) {
  return useMutation({
    mutationFn: saveChange,
    meta: { isErrorHandled: true, invalidates: ['me'] },
    onSuccess: useClearSentCodes(),
  });
}

export function useChangePassword() {
  return useCredentialChange(changePassword);
}

export function useChangePhone() {
  return useCredentialChange(changePhone);
}

export function useVerifyEmail() {
  return useCredentialChange(verifyEmail);
}

export function useRemoveEmail() {
  return useCredentialChange(removeEmail);
}

export function useEndOtherSessions() {
  return useMutation({ mutationFn: endOtherSessions, meta: { invalidates: ['me'] } });
}

/** Refetches whenever its screen regains focus, such as after a bank account was added. */
export function useDeletionPreview() {
  return useQuery({
    queryKey: [queryRoots.shifts, 'deletionPreview'],
    queryFn: fetchDeletionPreview,
    staleTime: 0,
    subscribed: useIsFocused(),
  });
}

export function useDeleteAccount() {
  const { t } = useTranslation();
  return useMutation({
    mutationFn: deleteAccount,
    meta: { invalidates: ['shifts'] },
    onMutate: () => ({ session: getSession() }),
    onSuccess(_response, _variables, { session }) {
      // Another request's 401 can end the session first. A late answer must not end the next user's.
      const currentSession = getSession();
      if (currentSession && currentSession !== session) return;
      endSession();
      showToast({ message: t('account.deletion.done') });
    },
  });
}
