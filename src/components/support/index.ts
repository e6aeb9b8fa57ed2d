import type { AppFeature } from '../../types/feature';

export const supportFeature: AppFeature = {};
