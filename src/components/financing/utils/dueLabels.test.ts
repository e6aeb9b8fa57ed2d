import i18next from 'i18next';
import '../../../i18n';
import { formatOverdueDays, formatRemainingDays } from './dueLabels';

const t = i18next.getFixedT('en');

test.each([
  [0, 'Due today'],
  [1, '1 day left'],
  [120, '120 days left'],
])('%i remaining days read "%s"', (dayCount, expectedText) => {
  expect(formatRemainingDays(dayCount, t)).toBe(expectedText);
});

test('one overdue day is singular', () => {
  expect(formatOverdueDays(1, t)).toBe('1 day overdue');
});
