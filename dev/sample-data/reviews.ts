import type { SampleDataStep } from './accounts.ts';

export const insertSampleReviews: SampleDataStep = () => Promise.resolve();
