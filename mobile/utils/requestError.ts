import type { ErrorCode } from '@inlay/core/errors/codes';
import type { FieldError, FieldErrors } from '@inlay/core/errors/field-errors';
import { t } from 'i18next';
import { formatNumber } from '@/utils/format';

export type RequestErrorCode = ErrorCode | 'timeout' | 'unreachable';

/** A failed API call. Its message names the route pattern and the code, and no user data. */
export class RequestError extends Error {
  readonly code: RequestErrorCode;
  readonly fields: FieldErrors;

  constructor(routeName: string, code: RequestErrorCode, fields: FieldErrors = {}) {
    super(`${routeName} failed with code=${code}`);
    this.code = code;
    this.fields = fields;
  }
}

export function hasErrorCode(error: unknown, code: RequestErrorCode): boolean {
  return error instanceof RequestError && error.code === code;
}

export function getFieldErrorMessage({ code, min = 0, max = 0 }: FieldError): string {
  return t(`errors.${code}`, { min: formatNumber(min), max: formatNumber(max) });
}

/** Returns the translated text for any failure. */
export function getErrorMessage(error: unknown): string {
  if (!(error instanceof RequestError)) return t('errors.internal_error');
  const fieldError = Object.values(error.fields).find(({ code }) => code === error.code);
  return fieldError ? getFieldErrorMessage(fieldError) : t(`errors.${error.code}`);
}
