import type { AppFeature } from '../../types/feature';

export const onboardingFeature: AppFeature = {};
