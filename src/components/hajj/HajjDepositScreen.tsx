import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { api } from '../../services/api';
import { createRupiahField } from '../../utils/formFields';
import { FormAmountField, Notice, QueryView, Screen } from '../common';
import { PaymentSheet, QuoteButton, usePaymentFlow } from '../payment';
import { useHajjOverview } from './hooks/useHajjOverview';

const PRESET_AMOUNTS = [100_000, 500_000, 1_000_000];

export function HajjDepositScreen() {
  const { t } = useTranslation();
  const flow = usePaymentFlow();
  const query = useHajjOverview();
  const isOpening = query.data?.account === null;
  const minimum = isOpening ? query.data?.minOpeningDeposit : query.data?.minDeposit;
  const { control, handleSubmit } = useForm({
    defaultValues: { amount: '' },
    resolver: zodResolver(z.object({ amount: createRupiahField(t, { minimum }) })),
  });
  const handleContinue = handleSubmit((body) =>
    flow.startPayment(() => api.post('/hajj/quotes', { body }))
  );

  return (
    <Screen
      title={t(isOpening ? 'hajj.open' : 'hajj.deposit.title')}
      error={flow.quoteError}
      footer={query.data && <QuoteButton flow={flow} onPress={handleContinue} />}
    >
      <QueryView query={query}>
        {() => (
          <>
            <FormAmountField
              control={control}
              name="amount"
              label={t(isOpening ? 'hajj.deposit.firstAmount' : 'payment.amount')}
              hint={t('hajj.deposit.minimum', { minimum })}
              presets={PRESET_AMOUNTS}
              isLarge
              autoFocus
              onSubmitEditing={() => handleContinue()}
            />
            <Notice text={t('hajj.deposit.restriction')} />
          </>
        )}
      </QueryView>
      <PaymentSheet flow={flow} />
    </Screen>
  );
}
