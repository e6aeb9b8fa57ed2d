import type { AppFeature } from '../../types/feature';

export const givingFeature: AppFeature = {};
