import type { Feature } from '../feature.ts';

export const messagesFeature: Feature = { routes: [] };
