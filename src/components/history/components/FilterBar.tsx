import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import type { Transaction } from '../../../services/api';
import { spacing } from '../../../theme';
import { formatDate } from '../../../utils/formatDates';
import { useAccountOptions } from '../hooks/useAccountOptions';
import { getPeriodRange, PERIODS, type DateRange, type Period } from '../utils/periods';
import { FilterChip } from './FilterChip';

const TYPES = [
  'transfer',
  'qr',
  'bill',
  'topup',
  'invest',
  'financing',
  'donation',
  'zakat',
  'card_payment',
] as const;

export interface HistoryFilters {
  period: Period;
  range: DateRange;
  type?: Transaction['type'];
  accountId?: string;
}

interface FilterBarProps {
  filters: HistoryFilters;
  onChange: (change: Partial<HistoryFilters>) => void;
  onChooseDates: () => void;
}

export function FilterBar({ filters, onChange, onChooseDates }: FilterBarProps) {
  const { t } = useTranslation();
  const accountOptions = useAccountOptions();
  const { fromDate, toDate } = filters.range;
  const rangeLabel =
    filters.period === 'custom' && fromDate && toDate
      ? `${formatDate(fromDate)} – ${formatDate(toDate)}`
      : undefined;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.chips}
    >
      <FilterChip
        title={t('history.filters.period')}
        options={PERIODS.map((value) => ({ value, label: t(`history.periods.${value}`) }))}
        value={filters.period}
        valueLabel={rangeLabel}
        onChange={(period) =>
          period === 'custom'
            ? onChooseDates()
            : onChange({ period, range: getPeriodRange(period) })
        }
      />
      <FilterChip<Transaction['type'] | 'all'>
        title={t('history.filters.type')}
        options={[
          { value: 'all', label: t('history.filters.allTypes') },
          ...TYPES.map((value) => ({ value, label: t(`payment.types.${value}`) })),
        ]}
        value={filters.type ?? 'all'}
        onChange={(type) => onChange({ type: type === 'all' ? undefined : type })}
      />
      <FilterChip
        title={t('history.filters.account')}
        options={[{ value: 'all', label: t('history.filters.allAccounts') }, ...accountOptions]}
        value={filters.accountId ?? 'all'}
        onChange={(accountId) =>
          onChange({ accountId: accountId === 'all' ? undefined : accountId })
        }
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0 },
  chips: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
});
