import type { User } from '@inlay/core/api/auth';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useClearSentCodes } from '@/hooks/useCodeRequests';
import { resetPassword, signIn, signOut, verifyCode } from '@/services/signIn.service';
import { useIsOnline } from '@/store/connection';
import { endSession, getSession, startSession } from '@/store/session';
import { showToast } from '@/store/toast';
import { savePendingSignOut, sendPendingSignOuts } from '@/utils/pendingSignOuts';
import { getErrorMessage, hasErrorCode } from '@/utils/requestError';

export function useVerifyCode() {
  return useMutation({
    mutationFn: verifyCode,
    meta: { isErrorHandled: true },
    onSuccess: useClearSentCodes(),
  });
}

/** Exchanges a ticket for a session. An expired ticket returns to the phone number screen. */
function useTicketExchange<Body>(
  exchangeTicket: (body: Body) => Promise<{ token: string; user: User }>,
) {
  const navigation = useNavigation();
  return useMutation({
    mutationFn: exchangeTicket,
    meta: { isErrorHandled: true },
    onSuccess: ({ token, user }) => startSession({ token, userId: user.id }),
    onError(error) {
      if (!hasErrorCode(error, 'ticket_expired') || !navigation.isFocused()) return;
      navigation.dispatch(StackActions.popToTop());
      showToast({ message: getErrorMessage(error), isError: true });
    },
  });
}

export function useSignIn() {
  return useTicketExchange(signIn);
}

export function useResetPassword() {
  return useTicketExchange(resetPassword);
}

/** Signs out on this phone at once. If the server cannot be told now, it is told later. */
export function useSignOut() {
  return useMutation({
    meta: { isErrorHandled: true },
    async mutationFn() {
      const session = getSession();
      if (!session) return;
      // The request reads the token, so it starts before the session ends.
      const request = signOut();
      endSession();
      await request.catch(() => savePendingSignOut(session.token));
    },
  });
}

/** Completes sign-outs that did not reach the server, whenever the connection is back. */
export function usePendingSignOuts(): void {
  const isOnline = useIsOnline();
  const { mutate } = useMutation({
    mutationFn: sendPendingSignOuts,
    meta: { isErrorHandled: true },
  });
  useEffect(() => {
    if (isOnline) mutate();
  }, [isOnline, mutate]);
}
