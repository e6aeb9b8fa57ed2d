import { useEffect, useReducer } from 'react';
import { getCurrentTime } from '../../../services/clock';
import { getLocalDate } from '../utils/localTime';
import { resolveLocation } from '../utils/locations';
import { findNextPrayer } from '../utils/upcomingPrayers';
import { usePrayerSetting, type PrayerSetting } from '../worshipStore';

const CHECK_INTERVAL_MILLISECONDS = 1_000;

function calculatePrayerDay(setting: PrayerSetting, now: number) {
  const location = resolveLocation(setting);
  return {
    setting,
    location,
    calculatedAt: now,
    today: getLocalDate(now, location),
    nextPrayer: findNextPrayer(location, setting.method, now),
  };
}

export type PrayerDay = ReturnType<typeof calculatePrayerDay>;

function isOutdated(
  { location, calculatedAt, today, nextPrayer }: PrayerDay,
  now: number
): boolean {
  const wasClockSetBack = now < calculatedAt;
  return (
    wasClockSetBack || now >= nextPrayer.time.getTime() || getLocalDate(now, location) !== today
  );
}

/** Returns today's date at the location and the next prayer. It re-renders only when one changes. */
export function usePrayerDay(): PrayerDay {
  const [, rerender] = useReducer((renderCount: number) => renderCount + 1, 0);
  const prayerDay = calculatePrayerDay(usePrayerSetting(), getCurrentTime());
  useEffect(() => {
    const timer = setInterval(
      () => isOutdated(prayerDay, getCurrentTime()) && rerender(),
      CHECK_INTERVAL_MILLISECONDS
    );
    return () => clearInterval(timer);
  }, [prayerDay]);
  return prayerDay;
}
