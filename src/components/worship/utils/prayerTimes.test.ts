import { getLocalDate, toLocalTime } from './localTime';
import { resolveLocation } from './locations';
import { calculatePrayerTimes, resolveMethod } from './prayerTimes';
import { findNextPrayer } from './upcomingPrayers';

const MINUTE = 60_000;
const TIME_NAMES = ['fajr', 'sunrise', 'dhuhr', 'asr', 'maghrib', 'isha'];

const getCity = (city) => resolveLocation({ city, lat: null, lng: null });
const jakarta = getCity('31.71');
const makkah = resolveLocation({ city: null, lat: 21.42, lng: 39.83 });

// Rows of the ministry's published timetable, with its coordinates.
test.each([
  [
    '31.71',
    -6.170089,
    106.83105,
    'Asia/Jakarta',
    '2027-02-08',
    '04:39 05:53 12:10 15:27 18:20 19:31',
  ],
  [
    '73.71',
    -5.130419,
    119.419731,
    'Asia/Makassar',
    '2027-02-08',
    '04:50 06:04 12:20 15:37 18:29 19:40',
  ],
  [
    '91.71',
    -2.544719,
    140.699122,
    'Asia/Jayapura',
    '2027-02-08',
    '04:28 05:42 11:55 15:13 18:01 19:11',
  ],
  [
    '32.73',
    -6.921583,
    107.605997,
    'Asia/Jakarta',
    '2026-04-15',
    '04:35 05:44 11:53 15:12 17:55 19:01',
  ],
])(
  'regency %s is within a minute of the ministry',
  (regencyCode, latitude, longitude, timeZone, date, expectedTimes) => {
    const location = { regencyCode, latitude, longitude, timeZone };
    const timetable = calculatePrayerTimes(location, date);
    const offset = toLocalTime(timetable.fajr, location).format('Z');

    expectedTimes.split(' ').forEach((expectedTime, index) => {
      const difference =
        timetable[TIME_NAMES[index]] - Date.parse(`${date}T${expectedTime}${offset}`);
      expect(Math.abs(difference)).toBeLessThanOrEqual(MINUTE);
    });
  }
);

test('imsak is ten minutes before Fajr', () => {
  const { imsak, fajr } = calculatePrayerTimes(jakarta, '2027-02-08');

  expect(fajr - imsak).toBe(10 * MINUTE);
});

test("the date is the location's, not the device's", () => {
  const instant = Date.parse('2027-02-07T15:30Z');

  expect(getLocalDate(instant, getCity('91.71'))).toBe('2027-02-08');
  expect(getLocalDate(instant, jakarta)).toBe('2027-02-07');
});

test("after Isha the next prayer is tomorrow's Fajr", () => {
  const nextPrayer = findNextPrayer(jakarta, 'automatic', Date.parse('2027-02-08T21:00+07:00'));

  expect(nextPrayer).toMatchObject({ name: 'fajr', date: '2027-02-09' });
});

test('at the time of Fajr the next prayer is Dhuhr, not sunrise', () => {
  const { fajr } = calculatePrayerTimes(jakarta, '2027-02-08');

  expect(findNextPrayer(jakarta, 'automatic', fajr.getTime()).name).toBe('dhuhr');
});

test.each([
  ['Jakarta', -6.2, 106.8, 'kemenag'],
  ['Madinah', 24.47, 39.61, 'umm_al_qura'],
  ['London', 51.5, -0.12, 'muslim_world_league'],
])('the automatic method fits %s', (_, lat, lng, expectedMethod) => {
  expect(resolveMethod('automatic', resolveLocation({ city: null, lat, lng }))).toBe(
    expectedMethod
  );
});

test.each([
  ['2027-01-20', 90],
  ['2027-02-20', 120],
])("on %s Makkah's Isha is %i minutes after Maghrib", (date, expectedMinutes) => {
  const { maghrib, isha } = calculatePrayerTimes(makkah, date);

  expect(isha - maghrib).toBe(expectedMinutes * MINUTE);
});

test.each(['2027-06-21T12:00Z', '2027-12-21T12:00Z'])(
  'inside the polar circle there is a next prayer at %s',
  (instant) => {
    const tromso = resolveLocation({ city: null, lat: 69.65, lng: 18.96 });

    const { time } = findNextPrayer(tromso, 'automatic', Date.parse(instant));

    expect(time - Date.parse(instant)).toBeLessThan(24 * 60 * MINUTE);
  }
);
