import { createTransport } from 'nodemailer';
import type { MailService } from '../services.ts';
import { SettingsError, type Settings } from '../settings.ts';

/** Returns null when `SMTP_URL` is not set. */
export function createMailService({ SMTP_URL, MAIL_FROM }: Settings): MailService | null {
  if (!SMTP_URL) return null;
  if (!MAIL_FROM) throw new SettingsError('MAIL_FROM is required when SMTP_URL is set');
  const transport = createTransport(SMTP_URL, { from: MAIL_FROM });
  return {
    async send(message) {
      await transport.sendMail(message);
    },
  };
}
