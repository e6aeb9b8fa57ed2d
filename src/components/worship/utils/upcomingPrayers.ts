import { addDays, getLocalDate } from './localTime';
import type { PrayerLocation } from './locations';
import {
  calculatePrayerTimes,
  PRAYER_NAMES,
  type PrayerMethod,
  type PrayerName,
} from './prayerTimes';

export interface Prayer {
  name: PrayerName;
  /** The timetable's date, `YYYY-MM-DD`. */
  date: string;
  time: Date;
}

interface PrayerFilter {
  after: number;
  count: number;
  names?: readonly PrayerName[];
}

/** Lists the first `count` prayers among `names` that start later than `after`, in order. */
export function listUpcomingPrayers(
  location: PrayerLocation,
  method: PrayerMethod,
  { after, count, names = PRAYER_NAMES }: PrayerFilter
): Prayer[] {
  const prayers: Prayer[] = [];
  // Starts a day early, because Isha can fall after midnight at high latitudes.
  for (let dayOffset = -1; dayOffset <= count && prayers.length < count; dayOffset += 1) {
    const date = addDays(getLocalDate(after, location), dayOffset);
    const timetable = calculatePrayerTimes(location, date, method);
    const datePrayers = names.map((name) => ({ name, date, time: timetable[name] }));
    prayers.push(...datePrayers.filter(({ time }) => time.getTime() > after));
  }
  return prayers.slice(0, count);
}

export function findNextPrayer(
  location: PrayerLocation,
  method: PrayerMethod,
  now: number
): Prayer {
  return listUpcomingPrayers(location, method, { after: now, count: 1 })[0]!;
}
