import { getIndonesianHijriDate } from './hijriDate';
import { addDays } from './localTime';

test('Ramadan 1448 starts on 8 February 2027', () => {
  expect(getIndonesianHijriDate('2027-02-08')).toEqual({ year: 1448, month: 9, day: 1 });
});

test('Idul Fitri 1448 is a day later than in Umm al-Qura', () => {
  expect(getIndonesianHijriDate('2027-03-09')).toEqual({ year: 1448, month: 9, day: 30 });
  expect(getIndonesianHijriDate('2027-03-10')).toEqual({ year: 1448, month: 10, day: 1 });
});

test('every month from 1448 to 1452 has 29 or 30 days', () => {
  const days = Array.from(
    { length: 1800 },
    (_, index) => getIndonesianHijriDate(addDays('2026-06-20', index)).day
  );

  const lastDays = days.filter(
    (day, index) => index < days.length - 1 && days[index + 1] !== day + 1
  );

  expect(new Set(lastDays)).toEqual(new Set([29, 30]));
});
