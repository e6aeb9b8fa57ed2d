import { createContext, useContext, type ComponentType } from 'react';
import type { SystemAppearance } from './appearance';
import type { DatePickerProps } from './datePicker';
import type { DeviceLock } from './deviceLock';
import type { Environment } from './environment';
import type { Files } from './files';
import type { Location } from './location';
import type { NetworkMonitor } from './network';
import type { OtpReader } from './otpReader';
import type { Permissions } from './permissions';
import type { PhotoCameraProps } from './photoCamera';
import type { PushGateway } from './pushGateway';
import type { QrScannerProps } from './qrScanner';
import type { Reminders } from './reminders';
import type { SecureStorage } from './secureStorage';
import type { Sharing } from './sharing';
import type { Uptime } from './uptime';

/** Everything that needs native code. `App` receives it, so no screen imports a native library. */
export interface DeviceAdapters {
  DatePicker: ComponentType<DatePickerProps>;
  PhotoCamera: ComponentType<PhotoCameraProps>;
  QrScanner: ComponentType<QrScannerProps>;
  appearance: SystemAppearance;
  deviceLock: DeviceLock;
  environment: Environment;
  files: Files;
  location: Location;
  network: NetworkMonitor;
  otpReader: OtpReader;
  permissions: Permissions;
  pushGateway: PushGateway;
  reminders: Reminders;
  secureStorage: SecureStorage;
  sharing: Sharing;
  uptime: Uptime;
}

export const DeviceContext = createContext<DeviceAdapters | null>(null);

export function useDevice(): DeviceAdapters {
  const adapters = useContext(DeviceContext);
  if (!adapters) {
    throw new Error('useDevice needs a DeviceContext provider');
  }
  return adapters;
}
