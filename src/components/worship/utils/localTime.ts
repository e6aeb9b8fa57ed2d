import moment, { type Moment } from 'moment';
import type { PrayerLocation } from './locations';

const DATE_PATTERN = 'YYYY-MM-DD';

// Indonesia has no daylight saving time.
const ZONES: Record<string, { label: string; offsetMinutes: number }> = {
  'Asia/Jakarta': { label: 'WIB', offsetMinutes: 420 },
  'Asia/Makassar': { label: 'WITA', offsetMinutes: 480 },
  'Asia/Jayapura': { label: 'WIT', offsetMinutes: 540 },
};

/** Returns `instant` in the location's zone, or in the device's for a location without one. */
export function toLocalTime(instant: Date | number, { timeZone }: PrayerLocation): Moment {
  const zone = ZONES[timeZone ?? ''];
  return zone ? moment(instant).utcOffset(zone.offsetMinutes) : moment(instant);
}

export function getZoneLabel(instant: Date | number, { timeZone }: PrayerLocation): string {
  const offsetText = moment(instant).format('Z').replace(/^(.)0/, '$1').replace(':00', '');
  return ZONES[timeZone ?? '']?.label ?? `GMT${offsetText}`;
}

export function getLocalDate(instant: Date | number, location: PrayerLocation): string {
  return toLocalTime(instant, location).format(DATE_PATTERN);
}

export function addDays(date: string, dayCount: number): string {
  return moment.utc(date).add(dayCount, 'days').format(DATE_PATTERN);
}

/** Splits `YYYY-MM-DD`; `month` starts at 1. */
export function splitDate(date: string): { year: number; month: number; day: number } {
  const value = moment.utc(date);
  return { year: value.year(), month: value.month() + 1, day: value.date() };
}
