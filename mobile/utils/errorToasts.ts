import { t } from 'i18next';
import { showToast } from '@/store/toast';
import { getErrorMessage } from '@/utils/requestError';

export function showErrorToast(error: unknown): void {
  showToast({ message: getErrorMessage(error), isError: true });
}

/** For a save that fails after the user has moved on. */
export function showSaveFailure(error: unknown): void {
  showToast({ message: t('common.saveFailed', { reason: getErrorMessage(error) }), isError: true });
}
