// Runs once for Android and once for iOS, with nothing mocked above the native modules.
import { render, screen } from '@testing-library/react-native';
import { AppRegistry, Platform } from 'react-native';
import { installNativeModules } from '../dev/testing/nativeModules';

jest.mock('react-native-nitro-modules', () => {
  const { createNativeStub } = require('../dev/testing/nativeModules');
  const deviceFactory = createNativeStub({ cameraDevices: [] });
  return {
    callback: (handler) => handler,
    getHostComponent: (name) => name,
    NitroModules: {
      createHybridObject: () =>
        createNativeStub({ createDeviceFactory: async () => deviceFactory }),
    },
  };
});

installNativeModules({
  ImagePicker: {},
  NotifeeApiModule: { getTriggerNotificationIds: async () => [] },
  ReactNativeFs: {},
  RNCClipboard: {},
  RNCConfigModule: { getConfig: () => ({ config: { API_URL: 'https://api.example.com' } }) },
  RNCGeolocation: {},
  RNCNetInfo: { getCurrentState: async () => ({ type: 'wifi', isConnected: true }) },
  RNDocumentPicker: {},
  RNGetRandomValues: {},
  RNKeychainManager: { getGenericPasswordForOptions: async () => false },
  RNPermissions: {
    check: async () => 'denied',
    checkNotifications: async () => ({ status: 'denied' }),
  },
  RNShare: {},
  RNViewShot: {},
  Uptime: {},
  ...(Platform.OS === 'android'
    ? {
        OtpVerify: {},
        RNCDatePicker: {},
        RNCTimePicker: {},
        RNCMaterialDatePicker: {},
        RNCMaterialTimePicker: {},
        I18nManager: { getConstants: () => ({ localeIdentifier: 'in_ID' }) },
        PlatformConstants: {
          getConstants: () => ({
            Version: 34,
            Manufacturer: 'Test',
            Model: 'Phone',
            isTesting: true,
            reactNativeVersion: { major: 0, minor: 86, patch: 3 },
          }),
        },
      }
    : { SettingsManager: { getConstants: () => ({ settings: { AppleLanguages: ['id-ID'] } }) } }),
});

test(`index.js opens Welcome in the device's language on ${Platform.OS}`, async () => {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  require('../index');
  const [appName, getRootComponent] = registerComponent.mock.calls[0];
  const Root = getRootComponent();

  render(<Root />);

  expect(appName).toBe('Wafira');
  expect(await screen.findByText('Aktivasi rekening yang ada')).toBeOnTheScreen();
});
