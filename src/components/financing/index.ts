import type { AppFeature } from '../../types/feature';

export const financingFeature: AppFeature = {};
