import type { Feature } from '../feature.ts';

export const reviewsFeature: Feature = { routes: [] };
