import type { AppFeature } from '../../types/feature';
import { OnboardingScreen } from './OnboardingScreen';
import { OpenAccountScreen } from './OpenAccountScreen';

export { EvidenceSteps } from './components/EvidenceSteps';
export { PhotoCapture } from './components/PhotoCapture';
export { ResultHeading } from './components/ResultHeading';
export { UploadStatus } from './components/UploadStatus';
export { useDocumentUpload, type UploadRequest } from './hooks/useDocumentUpload';
export { translateContract } from './utils/translateContract';

export const onboardingFeature: AppFeature = {
  signedOutScreens: { OpenAccount: OpenAccountScreen },
  onboardingScreens: { Onboarding: OnboardingScreen },
};
