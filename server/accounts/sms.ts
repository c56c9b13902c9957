import { CODE_LIFETIME_MINUTES } from '@inlay/core/rules/credentials';
import type { Language } from '@inlay/core/rules/enums';
import type { AppContext } from '../context.ts';
import { ApiError } from '../http/api-error.ts';
import type { SmsMessage } from '../services.ts';
import { awaitWithTimeout } from '../timeout.ts';

/** Shorter than the app's 15 s timeout, so that the app can name the cause. */
const SMS_TIMEOUT_MS = 10_000;

export function formatCodeText(code: string, language: Language): string {
  return language === 'ja'
    ? `【Inlay】認証コード: ${code}\n${CODE_LIFETIME_MINUTES}分間有効です。他の人には教えないでください。`
    : `Your Inlay code is ${code}. It lasts ${CODE_LIFETIME_MINUTES} minutes. Don't share it with anyone.`;
}

export async function sendSms(
  { smsService, logger }: AppContext,
  message: SmsMessage,
): Promise<void> {
  try {
    await awaitWithTimeout(smsService.send(message), SMS_TIMEOUT_MS);
  } catch (error) {
    logger.error({ err: error }, 'SMS gateway failed');
    throw new ApiError('sms_unavailable', 'The SMS gateway did not accept the message');
  }
}
