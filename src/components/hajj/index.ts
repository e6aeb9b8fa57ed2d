import type { AppFeature } from '../../types/feature';

export const hajjFeature: AppFeature = {};
