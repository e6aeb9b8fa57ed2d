import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePagedQuery } from '../../hooks/useApiQuery';
import type { RootScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';
import { formatDate, formatMonth } from '../../utils/formatDates';
import { formatRupiah } from '../../utils/formatNumbers';
import { Amount, Card, Column, DetailList, PagedList, Screen, Text } from '../common';
import { CardTransactionItem } from './components/CardTransactionItem';

export function CardStatementScreen({ route }: RootScreenProps<'CardStatement'>) {
  const { t } = useTranslation();
  const { statementId } = route.params;
  const statement = usePagedQuery('/card/statements', {}).data?.find(
    ({ id }) => id === statementId
  );
  const query = usePagedQuery('/card/transactions', { query: { statementId } });
  const summary = statement && (
    <Card gap="md" style={styles.summary}>
      <Column>
        <Text color="textMuted">{t('card.statements.total')}</Text>
        <Amount value={statement.billAmount} size={32} />
      </Column>
      <DetailList
        items={[
          { label: t('card.statements.minimum'), value: formatRupiah(statement.minPayment) },
          { label: t('card.statements.date'), value: formatDate(statement.statementDate) },
          { label: t('card.statements.dueDate'), value: formatDate(statement.dueDate) },
        ]}
      />
    </Card>
  );
  return (
    <Screen
      title={
        statement
          ? t('card.statements.name', { month: formatMonth(statement.statementDate) })
          : t('card.statements.title')
      }
      layout="fill"
    >
      <PagedList
        query={query}
        ListHeaderComponent={summary}
        renderItem={({ item }) => <CardTransactionItem item={item} />}
        empty={{
          icon: 'cart-outline',
          title: t('card.transactions.emptyTitle'),
          text: t('card.transactions.emptyBilled'),
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ summary: { marginBottom: spacing.md } });
