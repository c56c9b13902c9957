import { getWorkedMinutes, type WorkPeriod } from './pay.ts';
import type { TimeRange } from './time.ts';

// Article 34 of the Labour Standards Act. Its thresholds count time worked, without the break.

const SHORT_BREAK = { afterWorkedMinutes: 6 * 60, breakMinutes: 45 };
const LONG_BREAK = { afterWorkedMinutes: 8 * 60, breakMinutes: 60 };

export function isBreakLegal(period: WorkPeriod): boolean {
  const workedMinutes = getWorkedMinutes(period);
  return [SHORT_BREAK, LONG_BREAK].every(
    (rule) => workedMinutes <= rule.afterWorkedMinutes || period.breakMinutes >= rule.breakMinutes,
  );
}

/** Returns the shortest of 0, 45 and 60 minutes that is a legal break within `range`. */
export function getLegalBreakMinutes({ start, end }: TimeRange): number {
  const shorterBreak = [0, SHORT_BREAK.breakMinutes].find((breakMinutes) =>
    isBreakLegal({ start, end, breakMinutes }),
  );
  return shorterBreak ?? LONG_BREAK.breakMinutes;
}
