import type { SampleDataStep } from './accounts.ts';

export const insertSamplePayouts: SampleDataStep = () => Promise.resolve();
