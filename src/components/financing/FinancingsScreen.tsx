import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePagedQuery } from '../../hooks/useApiQuery';
import type { RootScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';
import { PagedList, Screen, SegmentedTabs } from '../common';
import { FinancingRow } from './components/FinancingRow';

const FILTERS = ['active', 'closed'] as const;

export function FinancingsScreen({ navigation }: RootScreenProps<'Financings'>) {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('active');
  const isClosed = filter === 'closed';
  const query = usePagedQuery('/financing/financings', { query: { isClosed } });
  const emptyKey = isClosed ? 'emptyClosed' : 'emptyActive';
  return (
    <Screen title={t('financing.contracts.title')} layout="fill">
      <View style={styles.filter}>
        <SegmentedTabs
          options={FILTERS.map((value) => ({ value, label: t(`financing.contracts.${value}`) }))}
          value={filter}
          onChange={setFilter}
        />
      </View>
      <PagedList
        query={query}
        renderItem={({ item }) => <FinancingRow financing={item} />}
        empty={{
          icon: 'calendar-check-outline',
          title: t(`financing.contracts.${emptyKey}Title`),
          text: t(`financing.contracts.${emptyKey}Text`),
          action: isClosed
            ? undefined
            : { label: t('financing.applications.seeProducts'), onPress: navigation.goBack },
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filter: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs },
});
