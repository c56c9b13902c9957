import { CODE_RESEND_SECONDS } from '@inlay/core/rules/credentials';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { requestEmailCode } from '@/services/account.service';
import { requestCode, requestRecoveryCode } from '@/services/signIn.service';
import { hasErrorCode } from '@/utils/requestError';

const SENT_CODE_ROOT = 'sentCode';

export interface SentCode {
  /** By the phone's clock. */
  sentAtMs: number;
}

export interface SmsChallenge extends SentCode {
  challengeId: string;
}

/**
 * Requests a one-time code. If the server refuses because it has just sent one, resolves with that
 * earlier code, so that a user who left the code step can return to it.
 */
function useCodeRequest<Body, Response>(
  sendRequest: (body: Body) => Promise<Response>,
  getRecipientKey: (body: Body) => unknown[],
) {
  const queryClient = useQueryClient();
  return useMutation({
    meta: { isErrorHandled: true },
    async mutationFn(body: Body): Promise<Response & SentCode> {
      const cacheKey = [SENT_CODE_ROOT, ...getRecipientKey(body)];
      try {
        const sentCode = { ...(await sendRequest(body)), sentAtMs: Date.now() };
        queryClient.setQueryData(cacheKey, sentCode);
        return sentCode;
      } catch (error) {
        const earlierCode = queryClient.getQueryData<Response & SentCode>(cacheKey);
        const isRecent =
          earlierCode && Date.now() - earlierCode.sentAtMs < CODE_RESEND_SECONDS * 1000;
        if (isRecent && hasErrorCode(error, 'resend_too_soon')) return earlierCode;
        throw error;
      }
    },
  });
}

export function useRequestSmsCode() {
  return useCodeRequest(requestCode, ({ purpose, phone }) => [purpose, phone]);
}

export function useRequestEmailCode() {
  return useCodeRequest(requestEmailCode, ({ email }) => ['email', email]);
}

export function useRequestRecoveryCode() {
  return useCodeRequest(requestRecoveryCode, ({ ticket }) => ['recovery', ticket]);
}

/** Returns the function to call once a code is used, so that it is not offered again. */
export function useClearSentCodes(): () => void {
  const queryClient = useQueryClient();
  return () => queryClient.removeQueries({ queryKey: [SENT_CODE_ROOT] });
}
