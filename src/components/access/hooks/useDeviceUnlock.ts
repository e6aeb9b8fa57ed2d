import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice, type DeviceAdapters } from '../../../services/device';
import { unlockApp } from '../../../services/session';

// Whoever holds a phone without a lock can add one, so a new lock counts only after the PIN.
// The mark is in the keychain because, like the token, it must survive a reinstall on iOS.
const UNTRUSTED_LOCK_KEY = 'isDeviceLockUntrusted';

/** Marks a missing lock, and returns whether the phone's lock may open the app. */
export async function checkDeviceLock({
  deviceLock,
  secureStorage,
}: DeviceAdapters): Promise<boolean> {
  if (!(await deviceLock.isAvailable())) {
    await secureStorage.setItem(UNTRUSTED_LOCK_KEY, 'true');
  }
  return (await secureStorage.getItem(UNTRUSTED_LOCK_KEY)) === null;
}

export async function trustDeviceLock({
  deviceLock,
  secureStorage,
}: DeviceAdapters): Promise<void> {
  if (await deviceLock.isAvailable()) {
    await secureStorage.removeItem(UNTRUSTED_LOCK_KEY);
  }
}

/** Shows the phone's own lock prompt on mount. `isPrompting` holds until that first attempt ends. */
export function useDeviceUnlock() {
  const { t } = useTranslation();
  const adapters = useDevice();
  const [isAvailable, setIsAvailable] = useState(false);
  const [isPrompting, setIsPrompting] = useState(true);

  const showPrompt = async () => {
    if (await adapters.deviceLock.authenticate(t('access.lock.prompt'))) {
      unlockApp();
    }
  };
  const showFirstPrompt = useEffectEvent(showPrompt);

  useEffect(() => {
    checkDeviceLock(adapters)
      .then((isUsable) => {
        setIsAvailable(isUsable);
        return isUsable ? showFirstPrompt() : undefined;
      })
      .catch(() => setIsAvailable(false))
      .finally(() => setIsPrompting(false));
  }, [adapters]);

  return { isAvailable, isPrompting, showPrompt };
}
