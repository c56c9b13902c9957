import type { User } from '@inlay/core/api/auth';
import { StackActions, useNavigation } from '@react-navigation/native';
import { noop, useMutation } from '@tanstack/react-query';
import { useClearSentCodes } from '@/hooks/useCodeRequests';
import { resetPassword, signIn, signOut, verifyCode } from '@/services/signIn.service';
import { endSession, startSession } from '@/store/session';
import { showToast } from '@/store/toast';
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

/** Signs out on this phone at once, whether or not the server answers. */
export function useSignOut() {
  return useMutation({
    mutationFn() {
      // The request reads the token before the session ends.
      signOut().catch(noop);
      endSession();
      return Promise.resolve();
    },
  });
}
