import type { AppFeature } from '../../types/feature';

export const promotionsFeature: AppFeature = {};
