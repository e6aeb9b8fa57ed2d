import { Appearance } from 'react-native';
import type { DeviceAdapters } from '..';
import { DatePicker } from './DatePicker';
import { deviceLock } from './deviceLock';
import { readEnvironment } from './environment';
import { files } from './files';
import { location } from './location';
import { network } from './network';
import { otpReader } from './otpReader';
import { permissions } from './permissions';
import { PhotoCamera } from './PhotoCamera';
import { pushGateway } from './pushGateway';
import { QrScanner } from './QrScanner';
import { reminders } from './reminders';
import { secureStorage } from './secureStorage';
import { sharing } from './sharing';
import uptime from './specs/NativeUptime';

export function createNativeDeviceAdapters(): DeviceAdapters {
  return {
    DatePicker,
    PhotoCamera,
    QrScanner,
    appearance: Appearance,
    deviceLock,
    environment: readEnvironment(),
    files,
    location,
    network,
    otpReader,
    permissions,
    pushGateway,
    reminders,
    secureStorage,
    sharing,
    uptime,
  };
}
