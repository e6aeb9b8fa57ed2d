import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../../hooks/useApiQuery';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { Column, QueryView, SectionHeader, StateMessage } from '../../common';
import { TransactionItem } from '../../payment';
import { refreshHome } from '../utils/refreshHome';

const ROW_COUNT = 5;

export function RecentTransactions() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = useApiQuery(
    '/transactions',
    { query: { limit: ROW_COUNT } },
    { isPersisted: true }
  );
  return (
    <Column>
      <SectionHeader
        title={t('home.recentTransactions')}
        action={{ label: t('common.seeAll'), onPress: () => navigation.navigate('History') }}
      />
      <QueryView query={{ ...query, refetch: refreshHome }}>
        {({ items }) =>
          items.length ? (
            items.map((transaction) => (
              <TransactionItem key={transaction.id} transaction={transaction} />
            ))
          ) : (
            <StateMessage
              icon="receipt-text-outline"
              title={t('home.empty.title')}
              text={t('home.empty.text')}
            />
          )
        }
      </QueryView>
    </Column>
  );
}
