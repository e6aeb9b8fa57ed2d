import type { AppFeature } from '../../types/feature';

export const investFeature: AppFeature = {};
