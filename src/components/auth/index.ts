import type { AppFeature } from '../../types/feature';
import { ActivationScreen } from './ActivationScreen';
import { SignInScreen } from './SignInScreen';
import { WelcomeScreen } from './WelcomeScreen';

export type { Verification } from './components/types';
export { ContactsStep } from './components/ContactsStep';
export { LostContactLink } from './components/LostContactLink';
export { NotActivatedMessage } from './components/NotActivatedMessage';
export { SessionSteps } from './components/SessionSteps';
export { SignOutSheet } from './components/SignOutSheet';
export { usePublicLink } from './hooks/usePublicLink';
export { VerificationSteps } from './components/VerificationSteps';
export { useDeviceIdentity } from './hooks/useDeviceIdentity';
export { createIdentitySchema, getIdentityFieldProps } from './utils/identityFields';

export const authFeature: AppFeature = {
  signedOutScreens: { Welcome: WelcomeScreen, Activation: ActivationScreen, SignIn: SignInScreen },
};
