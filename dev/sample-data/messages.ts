import type { SampleDataStep } from './accounts.ts';

export const insertSampleMessages: SampleDataStep = () => Promise.resolve();
