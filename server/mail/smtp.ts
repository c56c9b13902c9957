import { createTransport } from 'nodemailer';
import type { MailService } from '../services.ts';
import { SettingsError, type Settings } from '../settings.ts';

/** By default nodemailer keeps a silent connection open for up to 10 minutes. */
const SMTP_TIMEOUT_MS = 8000;

/** Returns null when `SMTP_URL` is not set. Timeouts in the URL's query override the ones here. */
export function createMailService({
  SMTP_URL,
  MAIL_FROM,
}: Pick<Settings, 'SMTP_URL' | 'MAIL_FROM'>): MailService | null {
  if (!SMTP_URL) return null;
  if (!MAIL_FROM) throw new SettingsError('MAIL_FROM is required when SMTP_URL is set');
  const transport = createTransport(
    {
      url: SMTP_URL,
      // Covers the DNS lookup, the connection and the greeting.
      connectionTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
      // Without it, a server that offers no STARTTLS would receive the password in clear text.
      requireTLS: new URL(SMTP_URL).password !== '',
    },
    { from: MAIL_FROM },
  );
  return {
    async send(message) {
      await transport.sendMail(message);
    },
  };
}
