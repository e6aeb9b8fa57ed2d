import {
  CalculationMethod,
  CalculationParameters,
  Coordinates,
  HighLatitudeRule,
  PolarCircleResolution,
  PrayerTimes,
  Rounding,
} from 'adhan';
import type { PrayerSetting } from '../worshipStore';
import { getUmmAlQuraDate } from './hijriDate';
import { splitDate } from './localTime';
import type { PrayerLocation } from './locations';
import { isInSaudiArabia } from './regions';

export const PRAYER_NAMES = ['fajr', 'dhuhr', 'asr', 'maghrib', 'isha'] as const;

export type PrayerName = (typeof PRAYER_NAMES)[number];
export type PrayerMethod = PrayerSetting['method'];
type Timetable = Record<PrayerName | 'imsak' | 'sunrise' | 'dhuha', Date>;

type ResolvedMethod = Exclude<PrayerMethod, 'automatic'>;
type Calculator = (parameters: CalculationParameters) => PrayerTimes;

const IMSAK_LEAD_MILLISECONDS = 10 * 60_000;
const DHUHA_ALTITUDE_DEGREES = 4.5;
const RAMADAN = 9;

// The ministry puts the horizon 2° down, not 1°, in highlands; in mountains also twilight 1° lower.
const MOUNTAIN_REGENCY_CODES = ['92.12', '94.02', '94.03', '94.05', '94.07', '95.07'];
// prettier-ignore
const HIGHLAND_REGENCY_CODES = [
  '11.04', '11.13', '11.17', '12.02', '12.06', '12.08', '12.11', '12.12', '12.15', '12.16',
  '12.17', '13.02', '13.11', '13.74', '13.75', '15.01', '15.72', '16.72', '17.02', '17.08',
  '18.04', '32.04', '32.05', '32.08', '32.17', '32.71', '32.72', '32.73', '32.77', '33.07',
  '33.23', '33.73', '35.79', '53.02', '53.09', '53.10', '53.13', '71.02', '71.73', '73.18',
  '73.26', '76.03', '94.06', '94.08', '95.01', '95.02', '95.03', '95.04', '95.05', '95.06',
  ...MOUNTAIN_REGENCY_CODES,
];

const PARAMETER_FACTORIES = {
  umm_al_qura: CalculationMethod.UmmAlQura,
  muslim_world_league: CalculationMethod.MuslimWorldLeague,
  singapore: CalculationMethod.Singapore,
  egyptian: CalculationMethod.Egyptian,
  north_america: CalculationMethod.NorthAmerica,
};

export function resolveMethod(method: PrayerMethod, location: PrayerLocation): ResolvedMethod {
  if (method !== 'automatic') {
    return method;
  }
  if (location.regencyCode) {
    return 'kemenag';
  }
  return isInSaudiArabia(location) ? 'umm_al_qura' : 'muslim_world_league';
}

function createCalculator({ latitude, longitude }: PrayerLocation, date: string): Calculator {
  const { year, month, day } = splitDate(date);
  // adhan reads the calendar date in the device's zone.
  const deviceNoon = new Date(year, month - 1, day, 12);
  return (parameters) => {
    parameters.polarCircleResolution = PolarCircleResolution.AqrabBalad;
    return new PrayerTimes(new Coordinates(latitude, longitude), deviceNoon, parameters);
  };
}

/** Returns when the rising sun reaches `altitudeDegrees`, which adhan offers only as a Fajr angle. */
function calculateMorningTime(
  calculate: Calculator,
  altitudeDegrees: number,
  adjustmentMinutes: number
): Date {
  const parameters = new CalculationParameters('Other', -altitudeDegrees, 18);
  parameters.rounding = Rounding.Up;
  parameters.adjustments.fajr = adjustmentMinutes;
  return calculate(parameters).fajr;
}

function calculateKemenagTimes(calculate: Calculator, regencyCode: string) {
  const horizonDegrees = HIGHLAND_REGENCY_CODES.includes(regencyCode) ? 2 : 1;
  const [fajrDegrees, ishaDegrees] = MOUNTAIN_REGENCY_CODES.includes(regencyCode)
    ? [21, 19]
    : [20, 18];
  const parameters = new CalculationParameters('Other', fajrDegrees, ishaDegrees);
  parameters.maghribAngle = horizonDegrees;
  parameters.rounding = Rounding.Up;
  parameters.adjustments = { fajr: 2, sunrise: 0, dhuhr: 3, asr: 2, maghrib: 2, isha: 2 };
  return {
    ...calculate(parameters),
    sunrise: calculateMorningTime(calculate, -horizonDegrees, -3),
  };
}

function createStandardParameters(
  method: keyof typeof PARAMETER_FACTORIES,
  date: string
): CalculationParameters {
  const parameters = PARAMETER_FACTORIES[method]();
  parameters.highLatitudeRule = HighLatitudeRule.TwilightAngle;
  if (method === 'umm_al_qura' && getUmmAlQuraDate(date).month === RAMADAN) {
    parameters.ishaInterval = 120;
  }
  return parameters;
}

/** Returns the times of `date` (`YYYY-MM-DD`) at `location`, whatever the device's zone. */
export function calculatePrayerTimes(
  location: PrayerLocation,
  date: string,
  method: PrayerMethod = 'automatic'
): Timetable {
  const calculate = createCalculator(location, date);
  const resolvedMethod = resolveMethod(method, location);
  const { fajr, sunrise, dhuhr, asr, maghrib, isha } =
    resolvedMethod === 'kemenag'
      ? calculateKemenagTimes(calculate, location.regencyCode ?? '')
      : calculate(createStandardParameters(resolvedMethod, date));
  const imsak = new Date(fajr.getTime() - IMSAK_LEAD_MILLISECONDS);
  const dhuha = calculateMorningTime(calculate, DHUHA_ALTITUDE_DEGREES, 2);
  return { imsak, fajr, sunrise, dhuha, dhuhr, asr, maghrib, isha };
}
