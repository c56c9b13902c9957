import { useMutation } from '@tanstack/react-query';
import { requestCode, signIn, signOut, verifyCode } from '@/services/signIn.service';
import { endSession, startSession } from '@/store/session';

export function useRequestCode() {
  return useMutation({ mutationFn: requestCode, meta: { isErrorHandled: true } });
}

export function useVerifyCode() {
  return useMutation({ mutationFn: verifyCode, meta: { isErrorHandled: true } });
}

export function useSignIn() {
  return useMutation({
    mutationFn: signIn,
    meta: { isErrorHandled: true },
    onSuccess: ({ token, user }) => startSession({ token, userId: user.id }),
  });
}

/** Signs out on this phone even if the server cannot be told. */
export function useSignOut() {
  return useMutation({
    mutationFn: signOut,
    meta: { isErrorHandled: true },
    onSettled: () => endSession(),
  });
}
