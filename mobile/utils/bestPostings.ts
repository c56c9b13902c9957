import type { PostingDetail } from '@inlay/core/api/postings';

const BEST_POSTING_COUNT = 3;

function getPenalty(posting: PostingDetail, desiredWage: number): number {
  const isUnavailable = posting.applyBlock !== null && posting.applyBlock !== 'worker_not_verified';
  if (isUnavailable) return 2;
  return posting.wage < desiredWage ? 1 : 0;
}

/** From postings sorted by distance, prefers those the worker can apply for at their desired wage. */
export function pickBestPostings(postings: PostingDetail[], desiredWage: number): PostingDetail[] {
  return [...postings]
    .sort((first, second) => getPenalty(first, desiredWage) - getPenalty(second, desiredWage))
    .slice(0, BEST_POSTING_COUNT);
}
