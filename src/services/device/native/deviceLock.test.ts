import { installNativeModules } from '../../../../dev/testing/nativeModules';

const mockManager = {
  isPasscodeAuthAvailable: jest.fn(),
  getSupportedBiometryType: jest.fn(),
  resetGenericPasswordForOptions: jest.fn(),
  setGenericPasswordForOptions: jest.fn(),
  getGenericPasswordForOptions: jest.fn(),
};

installNativeModules({ RNKeychainManager: { ...mockManager } });

const { deviceLock } = require('./deviceLock');

beforeEach(() => Object.values(mockManager).forEach((method) => method.mockReset()));

test.each([
  [true, null, true],
  [false, 'Fingerprint', true],
  [false, null, false],
])(
  'with passcode %s and biometry %s, availability is %s',
  async (hasPasscode, biometryType, expected) => {
    mockManager.isPasscodeAuthAvailable.mockResolvedValue(hasPasscode);
    mockManager.getSupportedBiometryType.mockResolvedValue(biometryType);

    expect(await deviceLock.isAvailable()).toBe(expected);
  }
);

test('authentication succeeds by reading an item that needs biometrics or the passcode', async () => {
  mockManager.getGenericPasswordForOptions.mockResolvedValue({ password: 'unlocked' });

  expect(await deviceLock.authenticate('Unlock')).toBe(true);
  expect(mockManager.setGenericPasswordForOptions.mock.calls[0][0]).toMatchObject({
    accessControl: 'BiometryAnyOrDevicePasscode',
    storage: 'KeystoreAESGCM',
    authenticationPrompt: { title: 'Unlock' },
  });
});

test('a cancelled prompt does not authenticate', async () => {
  mockManager.getGenericPasswordForOptions.mockRejectedValue(new Error('Cancelled'));

  expect(await deviceLock.authenticate('Unlock')).toBe(false);
});

test('a missing item does not authenticate', async () => {
  mockManager.getGenericPasswordForOptions.mockResolvedValue(false);

  expect(await deviceLock.authenticate('Unlock')).toBe(false);
});
