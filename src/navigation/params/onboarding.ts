export type OnboardingParamList = object;
