export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 5;
export const MAIL_CODE_LIFETIME_MINUTES = 15;
export const MAX_CODE_ATTEMPTS = 5;
export const CODE_RESEND_SECONDS = 60;
export const PASSWORD_LENGTH_RANGE = { min: 8, max: 128 };

export function hasLetterAndDigit(password: string): boolean {
  return /\p{L}/u.test(password) && /\p{Nd}/u.test(password);
}
