import '../../../i18n';
import { getPeriodRange } from './periods';

// 1 March 2027 in WIB, while it is still February in UTC.
const NOW = Date.parse('2027-02-28T17:30:00Z');

test.each([
  ['today', { fromDate: '2027-03-01' }],
  ['last7Days', { fromDate: '2027-02-23' }],
  ['thisMonth', { fromDate: '2027-03-01' }],
  ['lastMonth', { fromDate: '2027-02-01', toDate: '2027-02-28' }],
])('%s is counted in WIB', (period, expected) => {
  expect(getPeriodRange(period, NOW)).toEqual(expected);
});
