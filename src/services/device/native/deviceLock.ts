import * as Keychain from 'react-native-keychain';
import type { DeviceLock } from '../deviceLock';

const SERVICE = 'id.wafira.app.deviceLock';

export const deviceLock: DeviceLock = {
  // Before Android 11 the library cannot prompt for the passcode, and reports biometrics only.
  isAvailable: async () =>
    (await Keychain.isPasscodeAuthAvailable()) ||
    (await Keychain.getSupportedBiometryType()) !== null,

  /**
   * The keychain prompts only around a protected item: Android to write it, iOS to read it.
   * The item is created each time, since changing the phone's lock invalidates its key.
   */
  async authenticate(title) {
    const options = {
      service: SERVICE,
      accessControl: Keychain.ACCESS_CONTROL.BIOMETRY_ANY_OR_DEVICE_PASSCODE,
      authenticationPrompt: { title },
    };
    try {
      await Keychain.resetGenericPassword({ service: SERVICE });
      await Keychain.setGenericPassword('deviceLock', 'unlocked', {
        ...options,
        accessible: Keychain.ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
        // Without this, Android falls back to a cipher that needs no authentication.
        storage: Keychain.STORAGE_TYPE.AES_GCM,
      });
      return (await Keychain.getGenericPassword(options)) !== false;
    } catch {
      return false;
    }
  },
};
