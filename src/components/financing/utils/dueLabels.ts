import type { TFunction } from 'i18next';

function formatDayCount(dayCount: number, t: TFunction): string {
  return dayCount === 1 ? t('financing.oneDay') : t('financing.days', { dayCount });
}

export function formatOverdueDays(dayCount: number, t: TFunction): string {
  return t('financing.overdue', { duration: formatDayCount(dayCount, t) });
}

export function formatRemainingDays(dayCount: number, t: TFunction): string {
  return dayCount === 0
    ? t('financing.dueToday')
    : t('financing.remaining', { duration: formatDayCount(dayCount, t) });
}
