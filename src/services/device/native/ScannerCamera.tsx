import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { Camera, useCameraDevice, type CameraOutput } from 'react-native-vision-camera';
import type { QrScannerProps } from '../qrScanner';

// The device list is empty until the camera provider has started.
const DEVICE_TIMEOUT_MILLISECONDS = 3_000;

interface ScannerCameraProps extends Omit<QrScannerProps, 'onScan'> {
  output: CameraOutput;
  position?: 'front' | 'back';
}

export function ScannerCamera({
  output,
  position = 'back',
  isActive,
  isTorchOn,
  onError,
}: ScannerCameraProps) {
  const device = useCameraDevice(position);

  useEffect(() => {
    if (device) {
      return undefined;
    }
    const timer = setTimeout(
      () => onError(new Error(`No ${position} camera`)),
      DEVICE_TIMEOUT_MILLISECONDS
    );
    return () => clearTimeout(timer);
  }, [device, onError, position]);

  if (!device) {
    return null;
  }
  const torchMode = isTorchOn ? 'on' : 'off';
  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device={device}
      isActive={isActive}
      outputs={[output]}
      torchMode={device.hasTorch && isActive ? torchMode : undefined}
      onError={onError}
    />
  );
}
