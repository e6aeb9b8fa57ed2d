import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useApiQuery, usePagedQuery } from '../../../hooks/useApiQuery';
import type { RootScreenProps } from '../../../navigation/types';
import { spacing } from '../../../theme';
import { formatRupiah } from '../../../utils/formatNumbers';
import {
  ListRow,
  PagedList,
  QueryView,
  Screen,
  SegmentedTabs,
  Skeleton,
  StateMessage,
  VirtualList,
} from '../../common';
import { PRODUCT_STYLES } from '../products';
import { SeriesCard, type Series } from './SeriesCard';

const TABS = ['series', 'orders'] as const;
const STATUS_ORDER = ['open', 'upcoming', 'closed'] as const;

function sortByStatus(series: Series[]): Series[] {
  return STATUS_ORDER.flatMap((status) => series.filter((item) => item.status === status));
}

export function BondsScreen({ navigation }: RootScreenProps<'Bonds'>) {
  const { t } = useTranslation();
  const [tab, setTab] = useState<(typeof TABS)[number]>('series');
  const seriesQuery = useApiQuery('/bonds/series', {});
  const ordersQuery = usePagedQuery('/bonds/orders', {}, { isPersisted: true });
  const tabs = (
    <View style={styles.tabs}>
      <SegmentedTabs
        options={TABS.map((value) => ({ value, label: t(`invest.bonds.tabs.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
    </View>
  );

  if (tab === 'orders') {
    return (
      <Screen title={t('invest.bonds.title')} layout="fill">
        <PagedList
          query={ordersQuery}
          ListHeaderComponent={tabs}
          renderItem={({ item }) => (
            <ListRow
              icon={PRODUCT_STYLES.bonds.icon}
              tone={
                item.status === 'allotted' || item.status === 'ordered'
                  ? PRODUCT_STYLES.bonds.tone
                  : 'textMuted'
              }
              title={item.series.name}
              subtitle={t(`invest.bonds.orderStatuses.${item.status}`)}
              value={formatRupiah(item.principal)}
              onPress={() => navigation.navigate('BondOrder', { orderId: item.id })}
            />
          )}
          empty={{
            ...PRODUCT_STYLES.bonds,
            title: t('invest.bonds.noOrders.title'),
            text: t('invest.bonds.noOrders.text'),
            action: { label: t('invest.bonds.noOrders.action'), onPress: () => setTab('series') },
          }}
        />
      </Screen>
    );
  }
  return (
    <Screen title={t('invest.bonds.title')} layout="fill">
      <VirtualList
        data={sortByStatus(seriesQuery.data?.items ?? [])}
        keyExtractor={({ id }) => id}
        onRefresh={seriesQuery.refetch}
        ListHeaderComponent={tabs}
        renderItem={({ item }) => (
          <View style={styles.series}>
            <SeriesCard
              series={item}
              onPress={() => navigation.navigate('BondSeries', { seriesId: item.id })}
            />
          </View>
        )}
        ListEmptyComponent={
          <QueryView query={seriesQuery} skeleton={<Skeleton height={220} />}>
            {() => (
              <StateMessage
                {...PRODUCT_STYLES.bonds}
                title={t('invest.bonds.noSeries.title')}
                text={t('invest.bonds.noSeries.text')}
              />
            )}
          </QueryView>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingBottom: spacing.lg },
  series: { paddingBottom: spacing.lg },
});
