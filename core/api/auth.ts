import { z } from 'zod';
import { describeIssue } from '../errors/field-errors.ts';
import { parsePhone } from '../input/phone.ts';
import { countCodePoints, removeDigitSeparators } from '../input/text.ts';
import { CODE_LENGTH, hasLetterAndDigit, PASSWORD_LENGTH_RANGE } from '../rules/credentials.ts';
import { LANGUAGES, USER_ROLES } from '../rules/enums.ts';
import { defineEndpoint, emptyResponse } from './endpoint.ts';
import { createParsedField, idField, storableText } from './fields.ts';

export const CODE_PURPOSES = [
  'sign_in',
  'reset_password',
  'change_password',
  'change_phone',
] as const;
export type CodePurpose = (typeof CODE_PURPOSES)[number];

function parseCode(text: string): string | null {
  const code = removeDigitSeparators(text);
  return code.length === CODE_LENGTH && /^\d+$/.test(code) ? code : null;
}

export const phoneField = createParsedField(
  parsePhone,
  { code: 'invalid_phone' },
  'must be a Japanese mobile number',
);
export const phoneSchema = z.object({ phone: phoneField });
export const codeField = createParsedField(
  parseCode,
  { code: 'invalid_code' },
  `must be ${CODE_LENGTH} digits`,
);

/** A password is never trimmed or normalized. */
export const passwordField = storableText
  .min(1)
  .refine(
    (password) => countCodePoints(password) <= PASSWORD_LENGTH_RANGE.max,
    describeIssue(
      { code: 'too_long', max: PASSWORD_LENGTH_RANGE.max },
      `must be at most ${PASSWORD_LENGTH_RANGE.max} characters`,
    ),
  );

export const newPasswordField = passwordField.refine(
  (password) =>
    countCodePoints(password) >= PASSWORD_LENGTH_RANGE.min && hasLetterAndDigit(password),
  describeIssue(
    { code: 'weak_password' },
    `must have at least ${PASSWORD_LENGTH_RANGE.min} characters, with a letter and a digit`,
  ),
);

export const userSchema = z.object({
  id: z.string(),
  role: z.enum(USER_ROLES),
  phone: z.string(),
  language: z.enum(LANGUAGES),
  createdAt: z.string(),
  deletedAt: z.string().nullable(),
});
export type User = z.output<typeof userSchema>;

export const requestCodeEndpoint = defineEndpoint({
  method: 'POST',
  path: '/auth/sms/request',
  summary:
    "Send an SMS code. change_phone and change_password need a token. A change_password code always goes to the account's own number, so it needs no phone.",
  access: 'public',
  body: z.object({
    phone: phoneField.optional(),
    purpose: z.enum(CODE_PURPOSES).default('sign_in'),
    language: z.enum(LANGUAGES).optional(),
  }),
  response: z.object({ challengeId: z.string(), resendAt: z.string() }),
});

export const verifyCodeEndpoint = defineEndpoint({
  method: 'POST',
  path: '/auth/sms/verify',
  summary: 'Exchange an SMS code for a ticket.',
  access: 'public',
  body: z.object({ challengeId: idField, code: codeField }),
  response: z.object({
    ticket: z.string(),
    isNew: z.boolean(),
    /** For a password reset: where a recovery code can be sent. */
    maskedEmail: z.string().optional(),
  }),
});

export const ticketField = storableText.min(1).max(100);

export const signInEndpoint = defineEndpoint({
  method: 'POST',
  path: '/auth/password',
  summary: 'Exchange a ticket and password for a token. A new account also sends its role.',
  access: 'public',
  body: z.object({
    ticket: ticketField,
    password: passwordField,
    role: z.enum(USER_ROLES).optional(),
    language: z.enum(LANGUAGES).optional(),
  }),
  response: z.object({ token: z.string(), user: userSchema }),
});

/** The stricter rules that `signInEndpoint` applies to a new account. */
export const signUpSchema = z.object({ role: z.enum(USER_ROLES), password: newPasswordField });

export const requestRecoveryCodeEndpoint = defineEndpoint({
  method: 'POST',
  path: '/auth/recovery/request',
  summary: "Send a recovery code to the account's e-mail address. Needs a reset_password ticket.",
  access: 'public',
  body: z.object({ ticket: ticketField, language: z.enum(LANGUAGES).optional() }),
  response: z.object({ resendAt: z.string() }),
});

export const resetPasswordEndpoint = defineEndpoint({
  method: 'POST',
  path: '/auth/password/reset',
  summary: 'Set a new password with a reset_password ticket and a recovery code, and sign in.',
  access: 'public',
  body: z.object({
    ticket: ticketField,
    code: codeField,
    newPassword: newPasswordField,
    language: z.enum(LANGUAGES).optional(),
  }),
  response: signInEndpoint.response,
});

export const signOutEndpoint = defineEndpoint({
  method: 'POST',
  path: '/auth/sign-out',
  summary: 'End the current token.',
  access: 'user',
  response: emptyResponse,
});

export const revokeTokenEndpoint = defineEndpoint({
  method: 'POST',
  path: '/auth/revoke',
  summary: 'End a token by its SHA-256 hash, after a sign-out that was made offline.',
  access: 'public',
  body: z.object({ tokenHash: z.hash('sha256') }),
  response: emptyResponse,
});
