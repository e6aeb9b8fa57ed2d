import { gregorianToHijri } from '@tabby_ai/hijri-converter';
import { addDays, splitDate } from './localTime';

type HijriDate = ReturnType<typeof gregorianToHijri>;

// Days by which each month, Muharram first, starts later in Indonesia than in Umm al-Qura,
// by the ministry's crescent criterion (3° altitude, 6.4° elongation).
const INDONESIAN_MONTH_DELAYS: Record<number, string> = {
  1448: '010100000101',
  1449: '011010100110',
  1450: '101001010110',
  1451: '110100101010',
};

export function getUmmAlQuraDate(date: string): HijriDate {
  return gregorianToHijri(splitDate(date));
}

export function getIndonesianHijriDate(date: string): HijriDate {
  const { year, month, day } = getUmmAlQuraDate(date);
  const delayDays = Number(INDONESIAN_MONTH_DELAYS[year]?.[month - 1] ?? 0);
  if (day > delayDays) {
    return { year, month, day: day - delayDays };
  }
  const previousDate = getIndonesianHijriDate(addDays(date, -1));
  return { ...previousDate, day: previousDate.day + 1 };
}
