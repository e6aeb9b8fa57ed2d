import i18next from 'i18next';
import moment from 'moment';
import { getTimePattern } from '../../../utils/formatDates';
import { getIndonesianHijriDate, getUmmAlQuraDate } from './hijriDate';
import { addDays, getZoneLabel, toLocalTime } from './localTime';
import { findRegency, type PrayerLocation } from './locations';
import { isInSaudiArabia } from './regions';

export function formatLocationName(location: PrayerLocation): string {
  const regencyName = findRegency(location.regencyCode)?.name.replace('Kabupaten ', 'Kab. ');
  return (
    regencyName ??
    i18next.t(
      isInSaudiArabia(location) ? 'worship.location.saudiArabia' : 'worship.location.abroad'
    )
  );
}

/** At high latitudes the sun may not reach Dhuha's altitude, which gives an invalid `time`. */
export function formatLocalTime(time: Date, location: PrayerLocation): string {
  const localTime = toLocalTime(time, location);
  return localTime.isValid() ? localTime.format(getTimePattern()) : '–';
}

export function formatZonedTime(time: Date, location: PrayerLocation): string {
  return `${formatLocalTime(time, location)} ${getZoneLabel(time, location)}`;
}

export function formatCalendarDate(date: string): string {
  return moment.utc(date).locale(i18next.language).format('dddd, D MMM YYYY');
}

export function formatHijriDate(
  date: string,
  location: PrayerLocation,
  offsetDays: number
): string {
  const getHijriDate = location.regencyCode ? getIndonesianHijriDate : getUmmAlQuraDate;
  const { year, month, day } = getHijriDate(addDays(date, offsetDays));
  const monthName = i18next.t('worship.hijri.monthNames').split(', ')[month - 1];
  return i18next.t('worship.hijri.date', { day, monthName, year });
}

/** Rounds up to whole minutes, and never below one. */
export function formatDuration(remainingMilliseconds: number): string {
  const totalMinutes = Math.max(1, Math.ceil(remainingMilliseconds / 60_000));
  const [hours, minutes] = [Math.floor(totalMinutes / 60), totalMinutes % 60];
  if (hours === 0) {
    return i18next.t('worship.countdown.minutes', { minutes });
  }
  return i18next.t(
    minutes === 0 ? 'worship.countdown.hours' : 'worship.countdown.hoursAndMinutes',
    { hours, minutes }
  );
}
