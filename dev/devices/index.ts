import AsyncStorage from '@react-native-async-storage/async-storage';
import { getCurrentTime } from '../../src/services/clock';
import type { DeviceAdapters } from '../../src/services/device';
import type { Environment } from '../../src/services/device/environment';
import type { PermissionName } from '../../src/services/device/permissions';
import { FakePushGateway } from '../FakePushGateway';
import { DatePicker } from './DatePicker';
import { deviceLock } from './deviceLock';
import { recordDeviceEvent, useFakeDevice } from './fakeDevice';
import { files } from './files';
import { location } from './location';
import { PhotoCamera } from './PhotoCamera';
import { QrScanner } from './QrScanner';
import { reminders } from './reminders';
import { sharing } from './sharing';

export const fakePushGateway = new FakePushGateway();

const getPermission = async (name: PermissionName) => useFakeDevice.getState().permissions[name];

export function createFakeDeviceAdapters(environment: Environment): DeviceAdapters {
  return {
    DatePicker,
    PhotoCamera,
    QrScanner,
    deviceLock,
    environment,
    files,
    location,
    reminders,
    sharing,
    appearance: { setColorScheme: () => undefined },
    pushGateway: fakePushGateway,
    // Follows the server's clock, which the control panel and tests advance.
    uptime: { getMilliseconds: getCurrentTime },
    network: {
      subscribe(listener) {
        listener(useFakeDevice.getState().isOnline);
        return useFakeDevice.subscribe((state) => listener(state.isOnline));
      },
    },
    otpReader: {
      subscribe: (listener) =>
        useFakeDevice.subscribe(
          ({ smsCode }, previous) => smsCode && smsCode !== previous.smsCode && listener(smsCode)
        ),
    },
    permissions: {
      checkPermission: getPermission,
      requestPermission: getPermission,
      openSettings: async () => recordDeviceEvent('Opened settings'),
    },
    secureStorage: {
      getItem: (key) => AsyncStorage.getItem(`keychain.${key}`),
      setItem: (key, value) => AsyncStorage.setItem(`keychain.${key}`, value),
      removeItem: (key) => AsyncStorage.removeItem(`keychain.${key}`),
    },
  };
}
