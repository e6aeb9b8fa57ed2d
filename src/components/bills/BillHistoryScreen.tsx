import { useTranslation } from 'react-i18next';
import { usePagedQuery } from '../../hooks/useApiQuery';
import type { RootScreenProps } from '../../navigation/types';
import type { Transaction } from '../../services/api';
import { PagedList, Screen, Text } from '../common';
import { TransactionItem } from '../payment';
import { useBiller } from './hooks/useBillers';
import { describeCustomerNumber } from './utils/customerNumbers';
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
          biller && <Text color="textMuted">{describeCustomerNumber(biller, customerNumber)}</Text>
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
