import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  useCameraDevice,
  type CameraOutput,
  type CameraRef,
} from 'react-native-vision-camera';
import type { QrScannerProps } from '../qrScanner';

// The device list is empty until the camera provider has started.
const DEVICE_TIMEOUT_MILLISECONDS = 3_000;

interface CameraViewProps extends Omit<QrScannerProps, 'onScan'> {
  output: CameraOutput;
  position?: 'front' | 'back';
}

export function CameraView({
  output,
  position = 'back',
  isActive,
  isTorchOn,
  onError,
}: CameraViewProps) {
  const device = useCameraDevice(position);
  const camera = useRef<CameraRef>(null);
  const [isRunning, setIsRunning] = useState(false);
  const canSetTorch = isRunning && !!device?.hasTorch;

  // Android cancels a torch request while the camera starts or stops, or when another follows it.
  // The `torchMode` prop would report each cancellation through `onError`.
  useEffect(() => {
    if (canSetTorch) {
      camera.current?.controller?.setTorchMode(isTorchOn ? 'on' : 'off').catch(() => undefined);
    }
  }, [canSetTorch, isTorchOn]);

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
  return (
    <Camera
      ref={camera}
      style={StyleSheet.absoluteFill}
      device={device}
      isActive={isActive}
      outputs={[output]}
      // Android's default SurfaceView ignores a parent's rounded corners and opacity.
      implementationMode="compatible"
      // The default follows the accelerometer, which rotates a photo taken with the phone held flat.
      orientationSource="interface"
      onStarted={() => setIsRunning(true)}
      onStopped={() => setIsRunning(false)}
      onError={onError}
    />
  );
}
