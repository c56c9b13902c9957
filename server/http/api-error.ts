import { ERROR_STATUSES, type ErrorCode } from '@inlay/core/errors/codes';
import {
  getIssueField,
  toFieldErrors,
  validateInput,
  type FieldError,
  type FieldErrors,
} from '@inlay/core/errors/field-errors';
import type { z } from 'zod';

const MAX_ISSUES_IN_MESSAGE = 5;

/** A refusal that reaches the client as `{ error: { code, message, fields } }`. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly statusCode: number;
  readonly fields?: FieldErrors;

  constructor(code: ErrorCode, message: string, fields?: FieldErrors) {
    super(message);
    this.code = code;
    this.statusCode = ERROR_STATUSES[code];
    this.fields = fields;
  }
}

/** Also used for a record that belongs to someone else, so that its existence stays hidden. */
export function createNotFoundError(resourceName: string, id: string): ApiError {
  return new ApiError('not_found', `${resourceName} ${id} not found`);
}

/** A rule violation that a form shows beside `field`. `message` continues the field's name. */
export function createFieldError(field: string, error: FieldError, message: string): ApiError {
  return new ApiError(error.code, `${field} ${message}`, { [field]: error });
}

export function createValidationError(error: z.ZodError): ApiError {
  const messages = error.issues
    .slice(0, MAX_ISSUES_IN_MESSAGE)
    .map((issue) => `${getIssueField(issue)}: ${issue.message}`);
  return new ApiError('invalid_input', messages.join('; '), toFieldErrors(error));
}

/** Returns the parsed `input`, or throws 422 with its field errors. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = validateInput(schema, input);
  if (!result.success) throw createValidationError(result.error);
  return result.data;
}
