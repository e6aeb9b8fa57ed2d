import type { AppFeature } from '../../types/feature';

export const transferFeature: AppFeature = {};
