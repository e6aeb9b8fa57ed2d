import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useDevice } from '../../../services/device';
import { lockApp } from '../../../services/session';

const LOCK_TIMEOUT_MILLISECONDS = 5 * 60_000;

/** Locks the app on its return from 5 minutes in the background. Returns whether it is there now. */
export function useBackgroundLock(): boolean {
  const { uptime } = useDevice();
  const [isInBackground, setIsInBackground] = useState(false);
  useEffect(() => {
    let backgroundTime: number | null = null;
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') {
        backgroundTime ??= uptime.getMilliseconds();
      } else if (backgroundTime !== null) {
        if (uptime.getMilliseconds() - backgroundTime >= LOCK_TIMEOUT_MILLISECONDS) {
          lockApp();
        }
        backgroundTime = null;
      }
      setIsInBackground(backgroundTime !== null);
    });
    return () => subscription.remove();
  }, [uptime]);
  return isInBackground;
}
