import { WAGE_RANGE } from './postings.ts';

/** The median wage comes from the open postings of this many days, starting today. */
export const WAGE_SAMPLE_DAYS = 30;
/** With fewer postings than this, an area gives no median. */
export const MIN_WAGE_SAMPLE_SIZE = 3;

const SHIFTS_PER_EXPERIENCE_PERCENT = 3;
const MAX_EXPERIENCE_PERCENT = 10;

const MIN_RATING_COUNT = 3;
const RATING_TIERS = [
  { minRating: 4.8, percent: 8 },
  { minRating: 4.5, percent: 5 },
  { minRating: 4.0, percent: 2 },
];

const WAGE_STEP = 10;

interface WageFactors {
  medianWage: number;
  completedShiftCount: number;
  ratingAvg: number;
  ratingCount: number;
}

function getRatingPercent({ ratingAvg, ratingCount }: WageFactors): number {
  if (ratingCount < MIN_RATING_COUNT) return 0;
  // The tier follows the rating as it is displayed, to one decimal.
  const displayedRating = Number(ratingAvg.toFixed(1));
  return RATING_TIERS.find((tier) => displayedRating >= tier.minRating)?.percent ?? 0;
}

/** The local median wage, raised for completed shifts and for a high rating. */
export function calculateWageSuggestion(factors: WageFactors) {
  const experiencePercent = Math.min(
    Math.floor(factors.completedShiftCount / SHIFTS_PER_EXPERIENCE_PERCENT),
    MAX_EXPERIENCE_PERCENT,
  );
  const ratingPercent = getRatingPercent(factors);
  const exactWage = (factors.medianWage * (100 + experiencePercent + ratingPercent)) / 100;
  const wage = Math.min(Math.ceil(exactWage / WAGE_STEP) * WAGE_STEP, WAGE_RANGE.max);
  return { wage, experiencePercent, ratingPercent };
}
