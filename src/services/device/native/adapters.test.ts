import { NativeModules } from 'react-native';
import { installNativeModules } from '../../../../dev/testing/nativeModules';

installNativeModules({
  RNCNetInfo: { getCurrentState: async () => ({ type: 'none', isConnected: false }) },
  RNKeychainManager: {},
  RNPermissions: {},
});

const { network } = require('./network');
const { permissions } = require('./permissions');
const { secureStorage } = require('./secureStorage');

test('a secret is stored for this device only, under its own service', async () => {
  await secureStorage.setItem('session', 'secret');

  expect(NativeModules.RNKeychainManager.setGenericPasswordForOptions).toHaveBeenCalledWith(
    expect.objectContaining({
      service: 'id.wafira.app.session',
      accessible: 'AccessibleWhenUnlockedThisDeviceOnly',
    }),
    'session',
    'secret'
  );
});

test('a missing secret is null', async () => {
  NativeModules.RNKeychainManager.getGenericPasswordForOptions.mockResolvedValue(false);

  expect(await secureStorage.getItem('session')).toBeNull();
});

test('an unavailable permission counts as blocked', async () => {
  NativeModules.RNPermissions.request.mockResolvedValue('unavailable');

  expect(await permissions.requestPermission('camera')).toBe('blocked');
});

test('the network monitor reports the current state on subscription', async () => {
  expect(await new Promise(network.subscribe)).toBe(false);
});
