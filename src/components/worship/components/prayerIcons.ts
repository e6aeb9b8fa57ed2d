import type { IconName } from '../../../types/icon';
import type { PrayerName } from '../utils/prayerTimes';

export const PRAYER_ICONS: Record<PrayerName, IconName> = {
  fajr: 'weather-sunset-up',
  dhuhr: 'white-balance-sunny',
  asr: 'weather-sunny',
  maghrib: 'weather-sunset-down',
  isha: 'weather-night',
};
