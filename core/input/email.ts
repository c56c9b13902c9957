import { z } from 'zod';
import { normalizeNumericText } from './text.ts';

const emailSchema = z.email();

/** Returns one address in lower-case ASCII, or null. Accepts what a Japanese keyboard types. */
export function parseEmail(text: string): string | null {
  const email = normalizeNumericText(text).replaceAll('。', '.').toLowerCase();
  return emailSchema.safeParse(email).success ? email : null;
}

/** Formats `hanako@example.com` as `h***@example.com`. */
export function maskEmail(email: string): string {
  return `${email.charAt(0)}***${email.slice(email.lastIndexOf('@'))}`;
}
