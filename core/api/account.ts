import { z } from 'zod';
import { describeIssue } from '../errors/field-errors.ts';
import { parseEmail } from '../input/email.ts';
import { LANGUAGES } from '../rules/enums.ts';
import { codeField, newPasswordField, passwordField } from './auth.ts';
import { defineEndpoint, emptyResponse } from './endpoint.ts';
import { createParsedField, idField } from './fields.ts';

export const emailField = createParsedField(
  parseEmail,
  { code: 'invalid_email' },
  'must be one e-mail address, such as name@example.com',
);

export const getServiceLinksEndpoint = defineEndpoint({
  method: 'GET',
  path: '/service-links',
  summary: "Get the operator's terms, privacy and support pages. One that is not set is null.",
  access: 'public',
  response: z.object({
    terms: z.string().nullable(),
    privacy: z.string().nullable(),
    support: z.string().nullable(),
  }),
});
export type ServiceLinks = z.output<typeof getServiceLinksEndpoint.response>;

export const saveLanguageEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/me/language',
  summary: 'Set the language of pushes, text messages and e-mail.',
  access: 'user',
  body: z.object({ language: z.enum(LANGUAGES) }),
  response: emptyResponse,
});

export const getSecurityEndpoint = defineEndpoint({
  method: 'GET',
  path: '/me/security',
  summary: 'Get the verified e-mail address and the number of other signed-in phones.',
  access: 'user',
  response: z.object({
    email: z.string().nullable(),
    /** False when the server has no SMTP server to send through. */
    isMailAvailable: z.boolean(),
    otherSessionCount: z.number(),
  }),
});
export type SecurityOverview = z.output<typeof getSecurityEndpoint.response>;

/** What the user types to confirm a phone change. */
export const phoneChangeSchema = z.object({ code: codeField, currentPassword: passwordField });

/** What the user types to confirm a password change. */
export const passwordChangeSchema = phoneChangeSchema
  .extend({ newPassword: newPasswordField })
  .refine(
    ({ currentPassword, newPassword }) => newPassword !== currentPassword,
    describeIssue({ code: 'same_password' }, 'must differ from currentPassword', 'newPassword'),
  );

export const changePhoneEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/me/phone',
  summary: 'Move the account to the number that received a change_phone code. Ends other tokens.',
  access: 'user',
  body: phoneChangeSchema.extend({ challengeId: idField }),
  response: emptyResponse,
});

export const changePasswordEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/me/password',
  summary: 'Change the password with a change_password code. Ends other tokens.',
  access: 'user',
  body: passwordChangeSchema.safeExtend({ challengeId: idField }),
  response: emptyResponse,
});

export const endOtherSessionsEndpoint = defineEndpoint({
  method: 'DELETE',
  path: '/me/other-sessions',
  summary: 'End every token of the account except the current one.',
  access: 'user',
  response: emptyResponse,
});

export const requestEmailCodeEndpoint = defineEndpoint({
  method: 'POST',
  path: '/me/email/request',
  summary: 'Send a verification code to a new e-mail address.',
  access: 'user',
  body: z.object({ email: emailField, currentPassword: passwordField }),
  response: z.object({ resendAt: z.string() }),
});

export const verifyEmailEndpoint = defineEndpoint({
  method: 'POST',
  path: '/me/email/verify',
  summary: 'Store the e-mail address that received the code.',
  access: 'user',
  body: z.object({ code: codeField }),
  response: emptyResponse,
});

export const removeEmailEndpoint = defineEndpoint({
  method: 'POST',
  path: '/me/email/remove',
  summary: 'Remove the e-mail address.',
  access: 'user',
  body: z.object({ currentPassword: passwordField }),
  response: emptyResponse,
});

export const getDeletionPreviewEndpoint = defineEndpoint({
  method: 'GET',
  path: '/me/deletion-preview',
  summary: 'Get what the confirmation step of a deletion shows.',
  access: 'user',
  response: z.object({
    bookedShiftCount: z.number(),
    /** A worker's unanswered change requests, which deletion closes unapplied. */
    pendingChangeCount: z.number(),
    owedAmount: z.number(),
    hasBankAccount: z.boolean(),
  }),
});
export type DeletionPreview = z.output<typeof getDeletionPreviewEndpoint.response>;

export const deleteAccountEndpoint = defineEndpoint({
  method: 'DELETE',
  path: '/me',
  summary: 'Delete the account. Refused with 409 while it has booked shifts.',
  access: 'user',
  response: emptyResponse,
});
