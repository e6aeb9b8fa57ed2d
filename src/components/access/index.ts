import type { AppFeature } from '../../types/feature';

export const accessFeature: AppFeature = {};
