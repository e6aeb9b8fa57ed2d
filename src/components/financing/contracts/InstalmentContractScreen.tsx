import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../../hooks/useApiQuery';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import type { RootScreenProps } from '../../../navigation/types';
import { api, invalidatePath } from '../../../services/api';
import { useIsOnline } from '../../../services/connectivity';
import { formatRupiah } from '../../../utils/formatNumbers';
import { Card, ListRow, Notice, ProgressBar, QueryScreen, Screen, Text } from '../../common';
import { PaymentSheet, QuoteButton, usePaymentFlow } from '../../payment';
import { FigureCard } from '../components/FigureCard';
import { Schedule } from '../components/Schedule';
import { SignedTermsRow } from '../components/SignedTermsRow';
import type { InstalmentContract } from '../types';
import { formatOverdueDays } from '../utils/dueLabels';
import { getProductTitle, PRODUCT_STYLES } from '../utils/products';
import { AutomaticDebitRow } from './components/AutomaticDebitRow';

export function InstalmentContractScreen({ route }: RootScreenProps<'InstalmentContract'>) {
  const { t } = useTranslation();
  const query = useApiQuery('/financing/contracts/{id}', { path: { id: route.params.contractId } });
  return (
    <QueryScreen title={t('financing.contracts.detailTitle')} query={query}>
      {(contract) => <ContractDetails contract={contract} />}
    </QueryScreen>
  );
}

function ContractNotice({ contract }: { contract: InstalmentContract }) {
  const { t } = useTranslation();
  const { status, grams, overdueDayCount } = contract.summary;
  if (status !== 'active') {
    const sentences = [
      grams && status !== 'pawned' && t('financing.contracts.goldReceived', { grams }),
      contract.waivedMargin &&
        t('financing.contracts.marginWaived', { amount: contract.waivedMargin }),
    ];
    const text = sentences.filter(Boolean).join(' ');
    const statusLabel = t(`financing.contracts.statuses.${status}`);
    return <Notice tone="success" title={text && statusLabel} text={text || statusLabel} />;
  }
  if (overdueDayCount) {
    return (
      <Notice
        tone="error"
        title={formatOverdueDays(overdueDayCount, t)}
        text={t('financing.contracts.overdueText')}
      />
    );
  }
  return (
    contract.payableFrom && (
      <Notice
        tone="success"
        text={t('financing.contracts.payableFrom', { date: contract.payableFrom })}
      />
    )
  );
}

function ContractDetails({ contract }: { contract: InstalmentContract }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const flow = usePaymentFlow();
  const { summary, nextInstalment, earlySettlement } = contract;
  const { id: contractId, product, paidCount, tenorMonths } = summary;
  const progressLabel = t('financing.contracts.progress', { paidCount, tenorMonths });

  const footer = nextInstalment && (
    <QuoteButton
      flow={flow}
      label={t('financing.contracts.pay')}
      isDisabled={contract.payableFrom !== null}
      onPress={() =>
        flow.startPayment(() =>
          api.post('/financing/instalments/quotes', {
            body: { contractId, number: nextInstalment.number },
          })
        )
      }
    />
  );

  return (
    <Screen
      title={getProductTitle(product, summary.grams, t)}
      error={flow.quoteError}
      footer={footer}
      onRefresh={() => invalidatePath('/financing')}
    >
      <FigureCard
        product={product}
        label={t('financing.contracts.remaining')}
        amount={summary.remainingAmount}
      >
        {nextInstalment && (
          <>
            <ProgressBar
              progress={paidCount / tenorMonths}
              label={progressLabel}
              tone={product === 'gold_instalment' ? 'gold' : 'accent'}
            />
            <Text variant="caption" color="textSecondary">
              {progressLabel}
            </Text>
          </>
        )}
      </FigureCard>
      <ContractNotice contract={contract} />
      <Card isList>
        {nextInstalment && earlySettlement && (
          <>
            <ListRow
              icon="calendar-clock-outline"
              title={t('financing.contracts.nextInstalment')}
              subtitle={t('financing.dueOn', { date: nextInstalment.dueDate })}
              value={formatRupiah(nextInstalment.amount)}
            />
            <AutomaticDebitRow contract={contract} />
            <ListRow
              icon="check-decagram-outline"
              tone="success"
              title={t('financing.contracts.settle')}
              subtitle={t('financing.contracts.settleHint', { ...earlySettlement })}
              isDisabled={!isOnline || flow.isQuoting}
              onPress={() =>
                flow.startPayment(() =>
                  api.post('/financing/settlements/quotes', { body: { contractId } })
                )
              }
            />
          </>
        )}
        {contract.isPawnable && (
          <ListRow
            {...PRODUCT_STYLES.gold_pawn}
            title={t('financing.contracts.pawnPlan')}
            subtitle={t('financing.contracts.pawnPlanHint')}
            onPress={() => navigation.navigate('GoldPawn', { planId: contractId })}
          />
        )}
        <SignedTermsRow applicationId={contractId} />
      </Card>
      <Schedule schedule={contract.schedule} />
      <PaymentSheet flow={flow} />
    </Screen>
  );
}
