import type { AppContext } from '../context.ts';
import { ApiError } from '../http/api-error.ts';
import type { MailMessage, SmsMessage } from '../services.ts';
import { awaitWithTimeout } from '../timeout.ts';

/** Shorter than the app's 15 s timeout, so that the app can name the cause. */
const GATEWAY_TIMEOUT_MS = 10_000;

export async function sendSms(
  { smsService, logger }: AppContext,
  message: SmsMessage,
): Promise<void> {
  try {
    await awaitWithTimeout(smsService.send(message), GATEWAY_TIMEOUT_MS);
  } catch (error) {
    logger.error({ err: error }, 'SMS gateway failed');
    throw new ApiError('sms_unavailable', 'The SMS gateway did not accept the message');
  }
}

export async function sendMail(
  { mailService, logger }: AppContext,
  message: MailMessage,
): Promise<void> {
  if (!mailService) throw new ApiError('mail_not_configured', 'SMTP_URL is not set');
  try {
    await awaitWithTimeout(mailService.send(message), GATEWAY_TIMEOUT_MS);
  } catch (error) {
    logger.error({ err: error }, 'SMTP server failed');
    throw new ApiError('mail_unavailable', 'The SMTP server did not accept the message');
  }
}
