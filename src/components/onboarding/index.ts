import type { AppFeature } from '../../types/feature';

export { PhotoCapture } from './components/PhotoCapture';
export { UploadStatus } from './components/UploadStatus';
export {
  useDocumentUpload,
  type DocumentUpload,
  type UploadedDocument,
} from './hooks/useDocumentUpload';

export const onboardingFeature: AppFeature = {};
