import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useApiQuery, usePagedQuery } from '../../hooks/useApiQuery';
import type { RootScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';
import { formatDate } from '../../utils/formatDates';
import { formatRupiah } from '../../utils/formatNumbers';
import {
  Amount,
  ChipGroup,
  Column,
  HeroCard,
  ListRow,
  PagedList,
  QueryView,
  Screen,
  StateMessage,
  Text,
  type StateMessageProps,
} from '../common';

export function ZakatHistoryScreen({ navigation }: RootScreenProps<'ZakatHistory'>) {
  const { t } = useTranslation();
  const yearsQuery = useApiQuery('/zakat/years', {});
  const years = yearsQuery.data?.items ?? [];
  const [chosenYear, setChosenYear] = useState<number>();
  const summary = years.find(({ year }) => year === chosenYear) ?? years[0];
  const recordsQuery = usePagedQuery(
    '/zakat/records',
    { query: { year: summary?.year ?? 0 } },
    { enabled: !!summary }
  );
  const empty: StateMessageProps = {
    icon: 'hand-coin-outline',
    title: t('giving.zakat.emptyTitle'),
    text: t('giving.zakat.emptyText'),
    action: { label: t('giving.zakat.calculate'), onPress: () => navigation.popTo('Zakat') },
  };

  if (!summary) {
    return (
      <Screen title={t('giving.zakat.history')}>
        <QueryView query={yearsQuery}>{() => <StateMessage {...empty} />}</QueryView>
      </Screen>
    );
  }
  return (
    <Screen title={t('giving.zakat.history')} layout="fill">
      <PagedList
        query={recordsQuery}
        empty={empty}
        ListHeaderComponent={
          <Column gap="md" style={styles.header}>
            {years.length > 1 && (
              <ChipGroup
                options={years.map(({ year }) => ({ value: year, label: String(year) }))}
                value={summary.year}
                onChange={setChosenYear}
              />
            )}
            <HeroCard kind="worship">
              <Text color="onHeroMuted">{t('giving.zakat.yearTotal', { year: summary.year })}</Text>
              <Amount value={summary.total} />
              <Text variant="caption" color="onHeroMuted">
                {t('giving.zakat.taxNote')}
              </Text>
            </HeroCard>
          </Column>
        }
        renderItem={({ item }) => (
          <ListRow
            icon="hand-coin-outline"
            tone="success"
            title={item.institution.name}
            subtitle={`${t(`giving.zakat.bases.${item.basis}`)} · ${formatDate(item.createdAt)}`}
            value={formatRupiah(item.amount)}
            onPress={() => navigation.navigate('Receipt', { transactionId: item.paidTxId })}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { marginBottom: spacing.sm } });
