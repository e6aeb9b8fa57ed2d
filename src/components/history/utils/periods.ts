import { toBankTime } from '../../../utils/formatDates';

export const PERIODS = ['all', 'today', 'last7Days', 'thisMonth', 'lastMonth', 'custom'] as const;

export type Period = (typeof PERIODS)[number];

/** Business dates as `YYYY-MM-DD`, both included. */
export interface DateRange {
  fromDate?: string;
  toDate?: string;
}

const DATE_FORMAT = 'YYYY-MM-DD';

export function getPeriodRange(period: Exclude<Period, 'custom'>, now?: number): DateRange {
  const today = toBankTime(now);
  switch (period) {
    case 'all':
      return {};
    case 'today':
      return { fromDate: today.format(DATE_FORMAT) };
    case 'last7Days':
      return { fromDate: today.subtract(6, 'days').format(DATE_FORMAT) };
    case 'thisMonth':
      return { fromDate: today.startOf('month').format(DATE_FORMAT) };
    case 'lastMonth': {
      const lastDay = today.startOf('month').subtract(1, 'day');
      return { fromDate: lastDay.format('YYYY-MM-01'), toDate: lastDay.format(DATE_FORMAT) };
    }
  }
}
