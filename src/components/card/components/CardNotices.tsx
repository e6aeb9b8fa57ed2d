import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import type { Schemas } from '../../../services/api';
import { Notice } from '../../common';
import { getCardState, type CreditCard } from '../utils/cardState';

interface CardNoticesProps {
  card: CreditCard;
  dashboard: Schemas['CardDashboard'];
  onRetry: () => void;
}

export function CardNotices({ card, dashboard, onRetry }: CardNoticesProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { isIssuerAvailable, isOverdue, pendingPaymentId } = dashboard;
  const state = getCardState(card);
  return (
    <>
      {state === 'frozen' && <Notice icon="snowflake" text={t('card.notices.frozen')} />}
      {state === 'freezing' && <Notice tone="warning" text={t('card.notices.freezing')} />}
      {state === 'blocked' && <Notice tone="error" text={t('card.notices.blocked')} />}
      {!isIssuerAvailable && (
        <Notice
          tone="warning"
          icon="cloud-alert-outline"
          title={t('card.unavailable.title')}
          text={t('card.unavailable.asOf', { syncedAt: card.syncedAt })}
          action={{ label: t('common.tryAgain'), onPress: onRetry }}
        />
      )}
      {pendingPaymentId && (
        <Notice
          icon="clock-outline"
          text={t('card.notices.pending')}
          action={{
            label: t('card.notices.viewPayment'),
            onPress: () => navigation.navigate('Receipt', { transactionId: pendingPaymentId }),
          }}
        />
      )}
      {isOverdue && !pendingPaymentId && (
        <Notice
          tone="error"
          text={t('card.notices.overdue', {
            minPayment: card.minPayment,
            lateCharge: card.terms.lateCharge,
          })}
        />
      )}
    </>
  );
}
