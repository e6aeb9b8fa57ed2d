import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { customerStorage } from '../../../services/customerStorage';
import { useDevice } from '../../../services/device';
import type { DeviceLock } from '../../../services/device/deviceLock';
import { unlockApp } from '../../../services/session';

// Whoever holds a phone without a lock can add one, so a new lock counts only after the PIN.
const UNTRUSTED_LOCK_KEY = 'isDeviceLockUntrusted';

async function checkDeviceLock(deviceLock: DeviceLock): Promise<boolean> {
  if (!(await deviceLock.isAvailable())) {
    await customerStorage.setItem(UNTRUSTED_LOCK_KEY, 'true');
  }
  return (await customerStorage.getItem(UNTRUSTED_LOCK_KEY)) === null;
}

export async function trustDeviceLock(deviceLock: DeviceLock): Promise<void> {
  if (await deviceLock.isAvailable()) {
    await customerStorage.removeItem(UNTRUSTED_LOCK_KEY);
  }
}

/** Shows the phone's own lock prompt on mount. `isPrompting` holds until that first attempt ends. */
export function useDeviceUnlock() {
  const { t } = useTranslation();
  const { deviceLock } = useDevice();
  const [isAvailable, setIsAvailable] = useState(false);
  const [isPrompting, setIsPrompting] = useState(true);

  const showPrompt = async () => {
    if (await deviceLock.authenticate(t('access.lock.prompt'))) {
      unlockApp();
    }
  };
  const showFirstPrompt = useEffectEvent(showPrompt);

  useEffect(() => {
    checkDeviceLock(deviceLock)
      .then((isUsable) => {
        setIsAvailable(isUsable);
        return isUsable ? showFirstPrompt() : undefined;
      })
      .catch(() => setIsAvailable(false))
      .finally(() => setIsPrompting(false));
  }, [deviceLock]);

  return { isAvailable, isPrompting, showPrompt };
}
