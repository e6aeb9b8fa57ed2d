import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePagedQuery } from '../../hooks/useApiQuery';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import type { RootScreenProps } from '../../navigation/types';
import type { Transaction } from '../../services/api';
import { spacing } from '../../theme';
import { formatDay, getBusinessDate } from '../../utils/formatDates';
import {
  IconButton,
  PagedList,
  Screen,
  SearchField,
  Text,
  type StateMessageProps,
} from '../common';
import { TransactionItem } from '../payment';
import { DateRangeForm } from './components/DateRangeForm';
import { FilterBar, type HistoryFilters } from './components/FilterBar';

const NO_FILTERS: HistoryFilters = { period: 'all', range: {} };

export function HistoryScreen({ navigation, route }: RootScreenProps<'History'>) {
  const { t } = useTranslation();
  const [filters, setFilters] = useState<HistoryFilters>({
    ...NO_FILTERS,
    accountId: route.params?.accountId,
  });
  const [searchText, setSearchText] = useState('');
  const [isChoosingDates, setIsChoosingDates] = useState(false);
  const search = useDebouncedValue(searchText.trim()) || undefined;
  const { accountId, type, range } = filters;
  const parameters = { accountId, type, search, ...range };
  const isFiltered = Object.values(parameters).some(Boolean);
  const query = usePagedQuery('/transactions', { query: parameters }, { isPersisted: !isFiltered });
  const changeFilters = (change: Partial<HistoryFilters>) => setFilters({ ...filters, ...change });

  if (isChoosingDates) {
    return (
      <DateRangeForm
        range={range}
        onCancel={() => setIsChoosingDates(false)}
        onSubmit={(newRange) => {
          changeFilters({ period: 'custom', range: newRange });
          setIsChoosingDates(false);
        }}
      />
    );
  }

  const clearFilters = () => {
    setFilters(NO_FILTERS);
    setSearchText('');
  };
  const empty: StateMessageProps = isFiltered
    ? {
        icon: 'magnify',
        title: t('history.noMatch.title'),
        text: t('history.noMatch.text'),
        action: { label: t('history.filters.clear'), onPress: clearFilters },
      }
    : { icon: 'receipt-text-outline', title: t('home.empty.title'), text: t('home.empty.text') };

  return (
    <Screen
      title={t('history.title')}
      layout="fill"
      headerAction={
        <IconButton
          icon="file-document-outline"
          label={t('history.statements.title')}
          onPress={() => navigation.navigate('Statements', { accountId })}
        />
      }
    >
      <View style={styles.search}>
        <SearchField
          placeholder={t('history.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      <FilterBar
        filters={filters}
        onChange={changeFilters}
        onChooseDates={() => setIsChoosingDates(true)}
      />
      <PagedList
        // Another result starts at its top.
        key={JSON.stringify(parameters)}
        query={query}
        renderItem={({ item, index }) => (
          <HistoryRow transaction={item} previous={query.data?.[index - 1]} />
        )}
        empty={empty}
      />
    </Screen>
  );
}

function HistoryRow({
  transaction,
  previous,
}: {
  transaction: Transaction;
  previous?: Transaction;
}) {
  const { createdAt } = transaction;
  const isFirstOfDay =
    !previous || getBusinessDate(previous.createdAt) !== getBusinessDate(createdAt);
  return (
    <>
      {isFirstOfDay && (
        <Text variant="label" color="textMuted" role="heading" style={styles.day}>
          {formatDay(createdAt)}
        </Text>
      )}
      <TransactionItem transaction={transaction} isUnderDayHeading />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.gutter, paddingTop: spacing.xs },
  day: { paddingTop: spacing.lg },
});
