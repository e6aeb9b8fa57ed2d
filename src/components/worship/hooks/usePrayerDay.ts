import { useEffect, useMemo, useState } from 'react';
import { getCurrentTime } from '../../../services/clock';
import { getLocalDate } from '../utils/localTime';
import { resolveLocation } from '../utils/locations';
import { findNextPrayer } from '../utils/upcomingPrayers';
import { usePrayerSetting } from '../worshipStore';

const CHECK_INTERVAL_MILLISECONDS = 1_000;

/** Returns today's date at the location and the next prayer. It re-renders only when one changes. */
export function usePrayerDay() {
  const setting = usePrayerSetting();
  const [changedAt, setChangedAt] = useState(0);
  const prayerDay = useMemo(() => {
    const now = getCurrentTime();
    const location = resolveLocation(setting);
    return {
      setting,
      location,
      today: getLocalDate(now, location),
      nextPrayer: findNextPrayer(location, setting.method, now),
    };
    // eslint-disable-next-line react-hooks/exhaustive-deps -- `changedAt` stands for the clock.
  }, [setting, changedAt]);

  useEffect(() => {
    const { location, today, nextPrayer } = prayerDay;
    const timer = setInterval(() => {
      const now = getCurrentTime();
      if (now >= nextPrayer.time.getTime() || getLocalDate(now, location) !== today) {
        setChangedAt(now);
      }
    }, CHECK_INTERVAL_MILLISECONDS);
    return () => clearInterval(timer);
  }, [prayerDay]);

  return prayerDay;
}

export type PrayerDay = ReturnType<typeof usePrayerDay>;
