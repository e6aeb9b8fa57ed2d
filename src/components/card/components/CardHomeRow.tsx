import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { Card, ListRow } from '../../common';
import { useStoredCard } from '../hooks/useStoredCard';
import { getCardState } from '../utils/cardState';

export function CardHomeRow() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const card = useStoredCard().data?.card;
  if (!card) {
    return null;
  }
  const state = getCardState(card);
  const statusText =
    state === 'issued'
      ? t('card.home.activate')
      : `•••• ${card.maskedNumber.slice(-4)} · ${t(`card.statuses.${state}`)}`;
  return (
    <Card isList>
      <ListRow
        icon="credit-card-outline"
        title={t('card.title')}
        subtitle={
          card.billAmount && state === 'active'
            ? t('card.home.due', { dueDate: card.dueDate })
            : statusText
        }
        onPress={() => navigation.navigate('CardDashboard')}
      />
    </Card>
  );
}
