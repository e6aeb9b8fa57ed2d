import {
  useBarcodeScannerOutput,
  type TargetBarcodeFormat,
} from 'react-native-vision-camera-barcode-scanner';
import type { QrScannerProps } from '../qrScanner';
import { CameraView } from './CameraView';

// A new array would recreate the camera's output on each render.
const BARCODE_FORMATS: TargetBarcodeFormat[] = ['qr-code'];

export function QrScanner({ onScan, ...cameraProps }: QrScannerProps) {
  const output = useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned: ([barcode]) => barcode?.rawValue && onScan(barcode.rawValue),
    onError: cameraProps.onError,
  });
  return <CameraView output={output} {...cameraProps} />;
}
