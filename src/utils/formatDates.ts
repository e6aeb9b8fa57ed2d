import i18next from 'i18next';
import moment, { type Moment } from 'moment';
import { getCurrentTime } from '../services/clock';

const WIB_OFFSET_MINUTES = 7 * 60;

moment.defineLocale('id', {
  months:
    'Januari Februari Maret April Mei Juni Juli Agustus September Oktober November Desember'.split(
      ' '
    ),
  monthsShort: 'Jan Feb Mar Apr Mei Jun Jul Agu Sep Okt Nov Des'.split(' '),
  weekdays: 'Minggu Senin Selasa Rabu Kamis Jumat Sabtu'.split(' '),
});
moment.locale('en');

/** An ISO instant, a `YYYY-MM-DD` business date or epoch milliseconds. */
type DateInput = string | number;

/** Returns the moment in WIB and in the app's language, whatever the phone's zone. */
export function toBankTime(value: DateInput = getCurrentTime()): Moment {
  return moment.utc(value).utcOffset(WIB_OFFSET_MINUTES).locale(i18next.language);
}

export function getBusinessDate(value?: DateInput): string {
  return toBankTime(value).format('YYYY-MM-DD');
}

export function formatDate(value: DateInput): string {
  return toBankTime(value).format('D MMM YYYY');
}

export function formatMonth(value: DateInput): string {
  return toBankTime(value).format('MMMM YYYY');
}

export function getTimePattern(): string {
  return i18next.language === 'id' ? 'HH.mm' : 'HH:mm';
}

export function formatTime(value: DateInput): string {
  return toBankTime(value).format(getTimePattern());
}

export function formatDateTime(value: DateInput): string {
  return `${formatDate(value)}, ${formatTime(value)} WIB`;
}

/** Returns "Today", "Yesterday" or the date. */
export function formatDay(value: DateInput): string {
  const dayCount = toBankTime().startOf('day').diff(toBankTime(value).startOf('day'), 'days');
  if (dayCount === 0) {
    return i18next.t('common.today');
  }
  return dayCount === 1 ? i18next.t('common.yesterday') : formatDate(value);
}

export function getMinutesUntil(instant: string): number {
  return Math.max(1, Math.round((Date.parse(instant) - getCurrentTime()) / 60_000));
}
