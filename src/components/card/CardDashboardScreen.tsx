import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../hooks/useApiQuery';
import type { RootScreenProps } from '../../navigation/types';
import {
  Button,
  Card,
  Introduction,
  ListRow,
  QueryView,
  Screen,
  Skeleton,
  SkeletonRows,
  StateMessage,
} from '../common';
import { ActivatedCard } from './components/ActivatedCard';
import { BillSummary } from './components/BillSummary';
import { CardActions } from './components/CardActions';
import { CardFace } from './components/CardFace';
import { CardNotices } from './components/CardNotices';
import { useStoredCard } from './hooks/useStoredCard';

export function CardDashboardScreen({ navigation }: RootScreenProps<'CardDashboard'>) {
  const { t } = useTranslation();
  // The stored card shows first, so that a slow issuer does not delay the Freeze button.
  const storedCard = useStoredCard().data?.card;
  const placeholderData = storedCard
    ? { card: storedCard, isIssuerAvailable: true, isOverdue: false, pendingPaymentId: null }
    : undefined;
  const query = useApiQuery('/card/dashboard', {}, { staleTime: 0, placeholderData });
  const dashboard = query.data;
  const card = dashboard?.card;
  const title = t('card.title');

  if (card?.status === 'issued' && dashboard) {
    return (
      <Screen
        title={title}
        onRefresh={query.refetch}
        footer={
          <Button
            label={t('card.issued.action')}
            needsConnection
            onPress={() => navigation.navigate('CardActivation')}
          />
        }
      >
        <CardFace card={card} />
        <CardNotices card={card} dashboard={dashboard} onRetry={query.refetch} />
        <Introduction title={t('card.issued.title')} text={t('card.issued.text')} />
        {/* A replacement card inherits the bill of the card before it. */}
        {card.outstanding > 0 && (
          <BillSummary card={card} isOverdue={dashboard.isOverdue}>
            <CardActions
              card={card}
              isPayable={dashboard.isIssuerAvailable && !dashboard.pendingPaymentId}
            />
          </BillSummary>
        )}
        <Card isList>
          <ListRow
            icon="scale-balance"
            title={t('card.terms.title')}
            onPress={() => navigation.navigate('CardTerms')}
          />
        </Card>
      </Screen>
    );
  }
  if (card && dashboard) {
    return (
      <Screen title={title} layout="fill">
        <ActivatedCard card={card} dashboard={dashboard} />
      </Screen>
    );
  }
  return (
    <Screen title={title} onRefresh={query.refetch}>
      <QueryView
        query={query}
        skeleton={
          <>
            <Skeleton height={186} />
            <Skeleton height={170} />
            <SkeletonRows />
          </>
        }
      >
        {({ isIssuerAvailable }) =>
          isIssuerAvailable ? (
            <StateMessage
              icon="credit-card-outline"
              title={t('card.none.title')}
              text={t('card.none.text')}
            />
          ) : (
            <StateMessage
              icon="cloud-alert-outline"
              tone="warning"
              title={t('card.unavailable.title')}
              text={t('card.unavailable.text')}
              action={{ label: t('common.tryAgain'), onPress: query.refetch }}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
