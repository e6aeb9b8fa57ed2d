import type { Ref } from 'react';
import type { LocalFile } from './files';

export interface PhotoCameraHandle {
  /** Resolves to a JPEG in the app's temporary directory. */
  takePhoto(): Promise<LocalFile>;
}

/** The camera fills its parent view. */
export interface PhotoCameraProps {
  ref: Ref<PhotoCameraHandle>;
  position: 'front' | 'back';
  isActive: boolean;
  onError: (error: Error) => void;
}
