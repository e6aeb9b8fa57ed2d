export const onboarding = { errors: {} };
