import type { Language } from '@inlay/core/rules/enums';
import type { NotificationType } from '@inlay/core/rules/notification-types';
import type { NotificationDetails } from './details.ts';
import { NOTIFICATION_TEXTS, PHRASES } from './texts.ts';

const TYPES_WITH_WAGE: NotificationType[] = ['new_posting', 'invitation', 'seat_reopened'];

const DATE_OPTIONS = {
  timeZone: 'Asia/Tokyo',
  month: 'short',
  day: 'numeric',
  weekday: 'short',
} as const;
const DATE_FORMATS = {
  en: new Intl.DateTimeFormat('en-GB', DATE_OPTIONS),
  ja: new Intl.DateTimeFormat('ja-JP', DATE_OPTIONS),
};
const YEN_FORMAT = new Intl.NumberFormat('en-US', { style: 'currency', currency: 'JPY' });

function formatTerms(notification: NotificationDetails, language: Language): string | null {
  const { type, startsAt, start, end, wage } = notification;
  if (startsAt === null || wage === null) return null;
  const schedule = `${DATE_FORMATS[language].format(new Date(startsAt))} ${start}–${end}`;
  return TYPES_WITH_WAGE.includes(type)
    ? `${schedule} · ${PHRASES[language].formatWage(YEN_FORMAT.format(wage))}`
    : schedule;
}

/** The body has one line each for the other party, the terms, the amount and the next step. */
export function renderNotification(
  notification: NotificationDetails,
  language = notification.language,
): { title: string; body: string } {
  const { type, counterpartId, counterpartName, amount } = notification;
  const phrases = PHRASES[language];
  const postingCount = notification.postingCount ?? 1;
  const [title, hint] =
    postingCount > 1
      ? [phrases.formatSummaryTitle(postingCount), phrases.formatSummaryHint(postingCount - 1)]
      : NOTIFICATION_TEXTS[type][language];
  const lines = [
    counterpartId && (counterpartName ?? phrases.formerUser),
    formatTerms(notification, language),
    amount !== null && YEN_FORMAT.format(amount),
    hint,
  ];
  return { title, body: lines.filter(Boolean).join('\n') };
}
