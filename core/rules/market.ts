/** A figure from fewer workers than this could reveal one person, so it is withheld. */
export const MIN_DISCLOSED_WORKER_COUNT = 5;

/** The groups whose median desired wage is tried, in order. */
export const MEDIAN_SCOPES = ['matching', 'prefecture', 'nation'] as const;

export function discloseWorkerCount(workerCount: number): number | null {
  return workerCount < MIN_DISCLOSED_WORKER_COUNT ? null : workerCount;
}

/** One bar of a histogram of desired wages. */
export interface WageBucket {
  desiredWage: number;
  workerCount: number;
}

export function countWorkers(buckets: readonly WageBucket[]): number {
  return buckets.reduce((total, bucket) => total + bucket.workerCount, 0);
}

function getWageAtIndex(sortedBuckets: readonly WageBucket[], index: number): number {
  let cumulativeCount = 0;
  for (const { desiredWage, workerCount } of sortedBuckets) {
    cumulativeCount += workerCount;
    if (index < cumulativeCount) return desiredWage;
  }
  throw new RangeError(`index ${index} is past the last of ${cumulativeCount} workers`);
}

/** Returns the median in whole yen, or null if it comes from too few workers. */
export function discloseMedianWage(buckets: readonly WageBucket[]): number | null {
  const workerCount = discloseWorkerCount(countWorkers(buckets));
  if (workerCount === null) return null;
  const sortedBuckets = [...buckets].sort(
    (first, second) => first.desiredWage - second.desiredWage,
  );
  const middleIndex = (workerCount - 1) / 2;
  const lowerWage = getWageAtIndex(sortedBuckets, Math.floor(middleIndex));
  const upperWage = getWageAtIndex(sortedBuckets, Math.ceil(middleIndex));
  return Math.round((lowerWage + upperWage) / 2);
}
