import { useImperativeHandle } from 'react';
import { CommonResolutions, usePhotoOutput } from 'react-native-vision-camera';
import type { PhotoCameraProps } from '../photoCamera';
import { CameraView } from './CameraView';

export function PhotoCamera({ ref, ...cameraProps }: PhotoCameraProps) {
  // The default container on iOS is HEIC, which the server refuses.
  const output = usePhotoOutput({
    containerFormat: 'jpeg',
    targetResolution: CommonResolutions.QHD_4_3,
    quality: 0.85,
  });
  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const { filePath } = await output.capturePhotoToFile({ flashMode: 'off' }, {});
      return { uri: `file://${filePath}`, name: 'photo.jpg', mimeType: 'image/jpeg' };
    },
  }));
  return <CameraView {...cameraProps} output={output} isTorchOn={false} />;
}
