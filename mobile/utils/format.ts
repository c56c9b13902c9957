import type { ClinicSummary } from '@inlay/core/api/profiles';
import { QUALIFICATIONS } from '@inlay/core/rules/enums';
import { getPrefectureName } from '@inlay/core/rules/prefectures';
import {
  getJapanDate,
  getJapanTime,
  MINUTE_MS,
  type DatedTimeRange,
  type TimeRange,
} from '@inlay/core/rules/time';
import { format, formatDistanceToNowStrict, parseISO } from 'date-fns';
import { enGB } from 'date-fns/locale/en-GB';
import { ja } from 'date-fns/locale/ja';
import { t } from 'i18next';
import { getLanguage } from '@/locales/i18n';

// These read the current language. A component that calls one also calls `useTranslation`, so that
// it renders again when the language changes.

const DATE_PATTERNS = {
  short: { ja: 'M月d日(E)', en: 'EEE d MMM' },
  long: { ja: 'yyyy年M月d日(E)', en: 'EEE d MMM yyyy' },
  spoken: { ja: 'M月d日 EEEE', en: 'EEEE d MMMM' },
  month: { ja: 'yyyy年M月', en: 'MMMM yyyy' },
  compactMonth: { ja: 'yyyy年M月', en: 'MMM yyyy' },
  shortMonth: { ja: 'M月', en: 'MMM' },
  weekday: { ja: 'EEEE', en: 'EEEE' },
  shortWeekday: { ja: 'E', en: 'EEE' },
};

function getDateLocale() {
  return getLanguage() === 'ja' ? ja : enGB;
}

/** `date` is `2027-02-12`, or `2027-02` for the month styles. */
export function formatDate(date: string, style: keyof typeof DATE_PATTERNS = 'short'): string {
  return format(parseISO(date), DATE_PATTERNS[style][getLanguage()], { locale: getDateLocale() });
}

/** Formats an ISO instant in Japan time. */
export function formatInstant(isoInstant: string): string {
  const instant = new Date(isoInstant);
  return `${formatDate(getJapanDate(instant))} ${getJapanTime(instant)}`;
}

/** Returns null for less than a minute. `timestampMs` is by the phone's clock. */
export function formatAge(timestampMs: number): string | null {
  if (Date.now() - timestampMs < MINUTE_MS) return null;
  return formatDistanceToNowStrict(timestampMs, { addSuffix: true, locale: getDateLocale() });
}

export function formatTimeRange({ start, end }: TimeRange): string {
  return `${start}–${end}`;
}

export function formatSchedule(schedule: DatedTimeRange): string {
  return `${formatDate(schedule.date)} ${formatTimeRange(schedule)}`;
}

const numberFormat = new Intl.NumberFormat('en-US');

export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

export function formatYen(amount: number): string {
  return `¥${formatNumber(amount)}`;
}

export function formatWage(wage: number): string {
  return t('common.perHour', { amount: formatYen(wage) });
}

export function formatDuration(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (minutes === 0) return t('common.hours', { hours });
  return hours === 0
    ? t('common.minutes', { minutes })
    : t('common.hoursAndMinutes', { hours, minutes });
}

export function formatBreak(breakMinutes: number): string {
  return breakMinutes === 0 ? t('common.none') : formatDuration(breakMinutes);
}

export function formatDistance(distanceKm: number): string {
  return `${distanceKm.toFixed(distanceKm < 100 ? 1 : 0)} km`;
}

export function formatPrefecture(code: number): string {
  return getPrefectureName(code, getLanguage());
}

/** A deleted clinic's `addressText` is null. */
export function formatAddress({ prefecture, addressText }: ClinicSummary): string {
  const prefectureName = formatPrefecture(prefecture);
  return addressText === null
    ? prefectureName
    : t('common.address', { prefecture: prefectureName, addressText });
}

export function listQualificationOptions() {
  return QUALIFICATIONS.map((value) => ({ value, label: t(`common.qualifications.${value}`) }));
}

/** A deleted account's name is null. */
export function formatName(name: string | null): string {
  return name ?? t('common.formerUser');
}
