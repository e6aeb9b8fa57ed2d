import type { AppFeature } from '../../types/feature';
import { ActivationScreen } from './ActivationScreen';
import { SignInScreen } from './SignInScreen';
import { WelcomeScreen } from './WelcomeScreen';

export type { Verification } from './components/types';
export { VerificationSteps } from './components/VerificationSteps';
export { useDeviceIdentity } from './hooks/useDeviceIdentity';

export const authFeature: AppFeature = {
  signedOutScreens: { Welcome: WelcomeScreen, Activation: ActivationScreen, SignIn: SignInScreen },
};
