import type { AppFeature } from '../../types/feature';

export const worshipFeature: AppFeature = {};
