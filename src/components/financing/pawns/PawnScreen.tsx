import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../../hooks/useApiQuery';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import type { RootScreenProps } from '../../../navigation/types';
import { api, invalidatePath } from '../../../services/api';
import { useIsOnline } from '../../../services/connectivity';
import { Card, ListRow, QueryScreen, Screen } from '../../common';
import { PaymentSheet, QuoteButton, usePaymentFlow } from '../../payment';
import { SignedTermsRow } from '../components/SignedTermsRow';
import type { Pawn } from '../types';
import { getProductTitle } from '../utils/products';
import { PawnOverview } from './components/PawnOverview';
import { Statement } from './components/Statement';

export function PawnScreen({ route }: RootScreenProps<'Pawn'>) {
  const { t } = useTranslation();
  const query = useApiQuery('/financing/pawns/{id}', { path: { id: route.params.pawnId } });
  return (
    <QueryScreen title={t('financing.products.gold_pawn')} query={query}>
      {(pawn) => <PawnDetails pawn={pawn} />}
    </QueryScreen>
  );
}

function PawnDetails({ pawn }: { pawn: Pawn }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const flow = usePaymentFlow();
  const { id: pawnId, status, grams, debt } = pawn.summary;
  const { renewableFrom } = pawn;
  const isActive = status === 'active';
  const hasDebt = debt.total > 0;

  const footer = hasDebt && (
    <QuoteButton
      flow={flow}
      label={t(`financing.pawns.${isActive ? 'redeem' : 'payDebt'}`)}
      onPress={() =>
        flow.startPayment(() => api.post('/financing/pawn-repayments/quotes', { body: { pawnId } }))
      }
    />
  );

  return (
    <Screen
      title={getProductTitle('gold_pawn', grams, t)}
      error={flow.quoteError}
      footer={footer}
      onRefresh={() => invalidatePath('/financing')}
    >
      <PawnOverview pawn={pawn} />
      <Card isList>
        {hasDebt && (
          <ListRow
            icon="cash-minus"
            title={t('financing.pawns.payPart')}
            subtitle={t('financing.pawns.payPartHint')}
            onPress={() => navigation.navigate('PawnPartPayment', { pawnId })}
          />
        )}
        {isActive && (
          <ListRow
            icon="calendar-refresh-outline"
            tone={renewableFrom ? 'textMuted' : 'accent'}
            title={t('financing.pawns.renew')}
            subtitle={
              renewableFrom
                ? t('financing.pawns.renewableFrom', { date: renewableFrom })
                : t('financing.pawns.renewHint', { dayCount: pawn.termDayCount })
            }
            isDisabled={!isOnline || flow.isQuoting}
            onPress={
              renewableFrom
                ? undefined
                : () =>
                    flow.startPayment(() =>
                      api.post('/financing/pawn-renewals/quotes', { body: { pawnId } })
                    )
            }
          />
        )}
        <SignedTermsRow applicationId={pawnId} />
      </Card>
      <Statement pawn={pawn} />
      <PaymentSheet flow={flow} />
    </Screen>
  );
}
