import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePagedQuery } from '../../../hooks/useApiQuery';
import { invalidatePath, type Schemas } from '../../../services/api';
import { spacing } from '../../../theme';
import type { Shortcut } from '../../../types/feature';
import { Column, PagedList, SectionHeader, SegmentedTabs, ShortcutTiles } from '../../common';
import { getCardState, type CreditCard } from '../utils/cardState';
import { BillSummary } from './BillSummary';
import { CardActions } from './CardActions';
import { CardFace } from './CardFace';
import { CardNotices } from './CardNotices';
import { CardTransactionItem } from './CardTransactionItem';
import { LimitBar } from './LimitBar';

const SHORTCUTS: Shortcut[] = [
  {
    icon: 'file-document-multiple-outline',
    labelKey: 'card.statements.title',
    link: { screen: 'CardStatements' },
  },
  { icon: 'dialpad', labelKey: 'card.pin.change', link: { screen: 'CardPin' } },
  { icon: 'scale-balance', labelKey: 'card.terms.title', link: { screen: 'CardTerms' } },
];

const refreshCard = () => invalidatePath('/card');

export function ActivatedCard({
  card,
  dashboard,
}: {
  card: CreditCard;
  dashboard: Schemas['CardDashboard'];
}) {
  const { t } = useTranslation();
  const [tab, setTab] = useState<'unbilled' | 'billed'>('unbilled');
  const latestStatementId = usePagedQuery('/card/statements', {}).data?.[0]?.id;
  const statementId = tab === 'billed' ? latestStatementId : undefined;
  const query = usePagedQuery('/card/transactions', { query: { statementId } });
  const isBlocked = getCardState(card) === 'blocked';
  const header = (
    <Column gap="lg" style={styles.header}>
      <CardFace card={card} />
      <CardNotices card={card} dashboard={dashboard} onRetry={refreshCard} />
      <LimitBar card={card} />
      <BillSummary card={card} isOverdue={dashboard.isOverdue}>
        <CardActions
          card={card}
          isPayable={dashboard.isIssuerAvailable && !dashboard.pendingPaymentId}
        />
      </BillSummary>
      <ShortcutTiles
        shortcuts={SHORTCUTS.filter(({ link }) => !isBlocked || link.screen !== 'CardPin')}
      />
      <SectionHeader title={t('card.transactions.title')} />
      {latestStatementId && (
        <SegmentedTabs
          options={(['unbilled', 'billed'] as const).map((value) => ({
            value,
            label: t(`card.transactions.${value}`),
          }))}
          value={tab}
          onChange={setTab}
        />
      )}
    </Column>
  );
  return (
    <PagedList
      query={query}
      onRefresh={refreshCard}
      ListHeaderComponent={header}
      renderItem={({ item }) => <CardTransactionItem item={item} />}
      empty={{
        icon: 'cart-outline',
        title: t('card.transactions.emptyTitle'),
        text: t(statementId ? 'card.transactions.emptyBilled' : 'card.transactions.emptyUnbilled'),
      }}
    />
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: spacing.sm } });
