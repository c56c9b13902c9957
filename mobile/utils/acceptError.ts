import { t } from 'i18next';
import { getErrorMessage, hasErrorCode } from '@/utils/requestError';

/** Refusals whose usual text is addressed to the worker. */
const ACCEPT_ERROR_CODES = [
  'filled',
  'overlap',
  'worker_not_verified',
  'qualification_mismatch',
  'application_not_pending',
] as const;

/** Returns the text that tells a clinic why a worker could not be booked. */
export function getAcceptErrorMessage(error: unknown): string {
  const code = ACCEPT_ERROR_CODES.find((candidate) => hasErrorCode(error, candidate));
  return code ? t(`postings.applicants.errors.${code}`) : getErrorMessage(error);
}
