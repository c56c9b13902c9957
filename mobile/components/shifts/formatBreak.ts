import { t } from 'i18next';
import { formatDuration } from '@/utils/format';

export function formatBreak(breakMinutes: number): string {
  return breakMinutes === 0 ? t('common.none') : formatDuration(breakMinutes);
}
