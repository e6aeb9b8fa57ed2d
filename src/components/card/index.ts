import type { AppFeature } from '../../types/feature';

export const cardFeature: AppFeature = {};
