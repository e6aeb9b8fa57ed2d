import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePagedQuery } from '../../hooks/useApiQuery';
import type { RootScreenProps } from '../../navigation/types';
import type { Transaction } from '../../services/api';
import { spacing } from '../../theme';
import { Card, ListRow, PagedList, Screen } from '../common';
import { TransactionItem } from '../payment';
import { useBiller } from './hooks/useBillers';
import { CATEGORY_STYLES } from './utils/categories';
import { labelCustomerNumber } from './utils/customerNumbers';
import { getItemTitle } from './utils/describeItems';

function describePaidItems({ details }: Transaction): string | undefined {
  return details.kind === 'bill_payment' ? details.items.map(getItemTitle).join(', ') : undefined;
}

export function BillHistoryScreen({ route }: RootScreenProps<'BillHistory'>) {
  const { t } = useTranslation();
  const { billerId, customerNumber } = route.params;
  const biller = useBiller(billerId).data;
  const query = usePagedQuery(
    '/bills/payments',
    { query: { billerId, customerNumber } },
    { isPersisted: true }
  );
  return (
    <Screen title={t('bills.history.title')} layout="fill">
      <PagedList
        query={query}
        ListHeaderComponent={
          biller && (
            <Card isList style={styles.header}>
              <ListRow
                {...CATEGORY_STYLES[biller.category]}
                title={biller.name}
                subtitle={labelCustomerNumber(biller, customerNumber)}
              />
            </Card>
          )
        }
        renderItem={({ item }) => (
          <TransactionItem transaction={item} title={describePaidItems(item)} />
        )}
        empty={{
          icon: 'history',
          title: t('bills.history.emptyTitle'),
          text: t('bills.history.emptyText'),
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { marginTop: spacing.xs, marginBottom: spacing.sm } });
