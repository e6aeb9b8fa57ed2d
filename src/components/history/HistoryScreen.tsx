import { useTranslation } from 'react-i18next';
import { usePagedQuery } from '../../hooks/useApiQuery';
import { PagedList, Screen } from '../common';
import { TransactionItem } from '../payment';

export function HistoryScreen() {
  const { t } = useTranslation();
  const query = usePagedQuery('/transactions', {});
  return (
    <Screen title={t('history.title')} layout="fill">
      <PagedList
        query={query}
        renderItem={({ item }) => <TransactionItem transaction={item} />}
        empty={{
          icon: 'receipt-text-outline',
          title: t('home.empty.title'),
          text: t('home.empty.text'),
        }}
      />
    </Screen>
  );
}
