export type OnboardingParamList = { OpenAccount: undefined; Onboarding: undefined };
