import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { RootScreenProps } from '../../../navigation/types';
import { api } from '../../../services/api';
import { formatRupiah } from '../../../utils/formatNumbers';
import { createRupiahField } from '../../../utils/formFields';
import { Card, FormAmountField, Notice, Screen } from '../../common';
import { PaymentSheet, QuoteButton, usePaymentFlow } from '../../payment';
import { FundLoader, type Fund } from './FundLoader';
import { FundRow } from './FundRow';

const AMOUNT_PRESETS = [100_000, 500_000, 1_000_000];

export function FundPurchaseScreen({ route }: RootScreenProps<'FundPurchase'>) {
  return (
    <FundLoader fundId={route.params.fundId}>
      {(fund, { tradeDate }) => <PurchaseForm fund={fund} tradeDate={tradeDate} />}
    </FundLoader>
  );
}

function PurchaseForm({ fund, tradeDate }: { fund: Fund; tradeDate: string }) {
  const { t } = useTranslation();
  const flow = usePaymentFlow();
  const minimum = fund.minPurchase;
  const { control, handleSubmit } = useForm({
    defaultValues: { amount: '' },
    resolver: zodResolver(z.object({ amount: createRupiahField(t, { minimum }) })),
  });
  const handleContinue = handleSubmit(({ amount }) =>
    flow.startPayment(() => api.post('/funds/quotes', { body: { fundId: fund.id, amount } }))
  );
  return (
    <Screen
      title={t('invest.funds.buyTitle')}
      error={flow.quoteError}
      footer={<QuoteButton flow={flow} onPress={handleContinue} />}
    >
      <Card isList>
        <FundRow fund={fund} />
      </Card>
      <FormAmountField
        control={control}
        name="amount"
        label={t('payment.amount')}
        hint={t('common.validation.minimum', { minimum: formatRupiah(minimum) })}
        isLarge
        presets={AMOUNT_PRESETS.filter((amount) => amount >= minimum)}
      />
      {fund.isAboveProfile && <Notice tone="warning" text={t('invest.funds.aboveProfile')} />}
      <Notice icon="clock-outline" text={t('invest.funds.cutOff', { date: tradeDate })} />
      <PaymentSheet flow={flow} />
    </Screen>
  );
}
