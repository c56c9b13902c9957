import type { Feature } from '../feature.ts';

export const marketFeature: Feature = { routes: [] };
