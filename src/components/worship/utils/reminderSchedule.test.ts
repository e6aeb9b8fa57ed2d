import i18next from 'i18next';
import '../../../i18n';
import { DEFAULT_PRAYER_SETTING } from '../worshipStore';
import { formatDuration } from './formatPrayer';
import { planReminders } from './reminderSchedule';

const NOW = Date.parse('2027-02-08T13:00+07:00');
const EVERY_REMINDER = { fajr: true, dhuhr: true, asr: true, maghrib: true, isha: true };

const planWith = (reminders) =>
  planReminders(
    { ...DEFAULT_PRAYER_SETTING, reminders: { ...DEFAULT_PRAYER_SETTING.reminders, ...reminders } },
    NOW
  );

beforeAll(() => i18next.changeLanguage('en'));

test('nothing is planned while every toggle is off', () => {
  expect(planWith({})).toEqual([]);
});

test('the plan starts at the next prayer', () => {
  expect(planWith(EVERY_REMINDER)[0]).toEqual({
    id: 'asr-2027-02-08',
    title: 'Time for Asr',
    body: '15:27 WIB · Jakarta Pusat',
    timestamp: Date.parse('2027-02-08T15:27+07:00'),
  });
});

test('the plan has 60 distinct reminders, in order', () => {
  const reminders = planWith(EVERY_REMINDER);
  const timestamps = reminders.map(({ timestamp }) => timestamp);

  expect(new Set(reminders.map(({ id }) => id)).size).toBe(60);
  expect(timestamps).toEqual([...new Set(timestamps)].sort());
});

test('the plan ends with a notice to open the app', () => {
  expect(planWith(EVERY_REMINDER).at(-1).body).toBe('Open Wafira to schedule the next ones.');
});

test('only enabled prayers are planned', () => {
  const titles = planWith({ fajr: true })
    .slice(0, -1)
    .map(({ title }) => title);

  expect(new Set(titles)).toEqual(new Set(['Time for Fajr']));
});

test.each([
  [-5_000, 'In 1 min'],
  [59.5 * 60_000, 'In 1 h'],
  [125 * 60_000, 'In 2 h 5 min'],
])('a countdown of %i ms reads "%s"', (milliseconds, expectedText) => {
  expect(formatDuration(milliseconds)).toBe(expectedText);
});
