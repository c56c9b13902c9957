import type { z } from 'zod';
import type { ErrorCode } from './codes.ts';

export interface FieldError {
  code: ErrorCode;
  min?: number;
  max?: number;
}

/** Keyed by the field's dotted path, such as `wage` or `proposed.actualEnd`. */
export type FieldErrors = Record<string, FieldError>;

export interface ErrorResponse {
  error: { code: ErrorCode; message: string; fields?: FieldErrors };
}

/** Options for zod's `refine` that attach a translatable code to the issue. */
export function describeIssue(error: FieldError, message: string, field?: string) {
  return { message, params: error, path: field ? [field] : [] };
}

function toFieldError(issue: z.core.$ZodIssue): FieldError {
  if (issue.code === 'custom' && issue.params) return issue.params as FieldError;
  if (issue.code === 'too_big' && issue.origin === 'array')
    return { code: 'too_many', max: Number(issue.maximum) };
  if (issue.code === 'too_big' && issue.origin === 'string')
    return { code: 'too_long', max: Number(issue.maximum) };
  if (issue.code === 'too_small' && issue.origin !== 'number') return { code: 'required' };
  return { code: issue.input === undefined || issue.input === null ? 'required' : 'invalid_value' };
}

/** Validates with the detail that `toFieldErrors` needs to tell a missing value from a wrong one. */
export function validateInput<Output>(schema: z.ZodType<Output>, input: unknown) {
  return schema.safeParse(input, { reportInput: true });
}

/** Keeps the first issue of each field. An issue on the whole input has the key `body`. */
export function toFieldErrors(error: z.ZodError): FieldErrors {
  const fieldErrors: FieldErrors = {};
  for (const issue of error.issues) {
    fieldErrors[getIssueField(issue)] ??= toFieldError(issue);
  }
  return fieldErrors;
}

export function getIssueField(issue: z.core.$ZodIssue): string {
  return issue.path.join('.') || 'body';
}
