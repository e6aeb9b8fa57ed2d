import { isScannedCode, useObjectOutput, type ScannedObjectType } from 'react-native-vision-camera';
import type { QrScannerProps } from '../qrScanner';
import { CameraView } from './CameraView';

// A new array would recreate the camera's output on each render.
const OBJECT_TYPES: ScannedObjectType[] = ['qr'];

export function QrScanner({ onScan, ...cameraProps }: QrScannerProps) {
  const output = useObjectOutput({
    types: OBJECT_TYPES,
    onObjectsScanned(objects) {
      const payload = objects.find(isScannedCode)?.value;
      if (payload) {
        onScan(payload);
      }
    },
  });
  return <CameraView output={output} {...cameraProps} />;
}
