/** A figure from fewer workers than this could reveal one person, so it is withheld. */
export const MIN_DISCLOSED_WORKER_COUNT = 5;

/** The groups whose median desired wage is tried, in order. */
export const MEDIAN_SCOPES = ['matching', 'prefecture', 'nation'] as const;
export type MedianScope = (typeof MEDIAN_SCOPES)[number];

export function discloseWorkerCount(workerCount: number): number | null {
  return workerCount < MIN_DISCLOSED_WORKER_COUNT ? null : workerCount;
}
