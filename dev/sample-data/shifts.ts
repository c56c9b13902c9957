import type { SampleDataStep } from './accounts.ts';

export const insertSampleShifts: SampleDataStep = () => Promise.resolve();
