import holidayJp from '@holiday-jp/holiday_jp';
import type { Language } from './enums.ts';

const HOLIDAYS: Record<string, { name: string; name_en: string }> = holidayJp.holidays;

/** Returns the name of the Japanese public holiday on `date`, or null on any other day. */
export function getHolidayName(date: string, language: Language): string | null {
  const holiday = HOLIDAYS[date];
  if (!holiday) return null;
  return language === 'ja' ? holiday.name : holiday.name_en;
}
