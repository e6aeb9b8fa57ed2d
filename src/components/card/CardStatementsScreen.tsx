import { useTranslation } from 'react-i18next';
import { usePagedQuery } from '../../hooks/useApiQuery';
import type { RootScreenProps } from '../../navigation/types';
import { formatDate, formatMonth } from '../../utils/formatDates';
import { formatRupiah } from '../../utils/formatNumbers';
import { ListRow, PagedList, Screen } from '../common';

export function CardStatementsScreen({ navigation }: RootScreenProps<'CardStatements'>) {
  const { t } = useTranslation();
  const query = usePagedQuery('/card/statements', {});
  return (
    <Screen title={t('card.statements.title')} layout="fill">
      <PagedList
        query={query}
        renderItem={({ item }) => (
          <ListRow
            icon="file-document-outline"
            title={formatMonth(item.statementDate)}
            subtitle={t('card.bill.due', { date: formatDate(item.dueDate) })}
            value={formatRupiah(item.billAmount)}
            onPress={() => navigation.navigate('CardStatement', { statementId: item.id })}
          />
        )}
        empty={{
          icon: 'file-document-outline',
          title: t('card.statements.emptyTitle'),
          text: t('card.statements.emptyText'),
        }}
      />
    </Screen>
  );
}
