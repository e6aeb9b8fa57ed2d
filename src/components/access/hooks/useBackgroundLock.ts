import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { getCurrentTime } from '../../../services/clock';
import { lockApp } from '../../../services/session';

const LOCK_TIMEOUT_MILLISECONDS = 5 * 60_000;

/** Locks the app on its return from 5 minutes in the background. Returns whether it is there now. */
export function useBackgroundLock(): boolean {
  const [isInBackground, setIsInBackground] = useState(false);
  useEffect(() => {
    let backgroundTime: number | null = null;
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') {
        backgroundTime ??= getCurrentTime();
      } else if (backgroundTime !== null) {
        // A clock that was set back counts too.
        if (Math.abs(getCurrentTime() - backgroundTime) >= LOCK_TIMEOUT_MILLISECONDS) {
          lockApp();
        }
        backgroundTime = null;
      }
      setIsInBackground(backgroundTime !== null);
    });
    return () => subscription.remove();
  }, []);
  return isInBackground;
}
