import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useApiQuery } from '../../hooks/useApiQuery';
import { api, type Schemas } from '../../services/api';
import { formatRate, formatRupiah } from '../../utils/formatNumbers';
import { createRupiahField } from '../../utils/formFields';
import { Card, FormAmountField, Notice, QueryView, RadioList, Screen } from '../common';
import { PaymentSheet, QuoteButton, usePaymentFlow } from '../payment';
import { BillSummary } from './components/BillSummary';

type PaymentOption = Schemas['CardQuoteRequest']['option'];

export function CardPaymentScreen() {
  const { t } = useTranslation();
  const query = useApiQuery('/card/dashboard', {});
  const flow = usePaymentFlow();
  const [chosenOption, setChosenOption] = useState<PaymentOption>();
  const { billAmount = 0, minPayment = 0, outstanding = 0 } = query.data?.card ?? {};
  const { control, handleSubmit } = useForm({
    defaultValues: { amount: '' },
    resolver: zodResolver(z.object({ amount: createRupiahField(t, { maximum: outstanding }) })),
  });

  const descriptions: [PaymentOption, string | false][] = [
    ['full', billAmount > 0 && formatRupiah(billAmount)],
    ['minimum', minPayment > 0 && minPayment < billAmount && formatRupiah(minPayment)],
    ['other', t('card.payment.upTo', { outstanding })],
  ];
  const options = descriptions.flatMap(([value, description]) =>
    description ? { value, description, label: t(`card.payment.options.${value}`) } : []
  );
  const option = chosenOption ?? (billAmount ? 'full' : 'other');
  const startPayment = (amount?: number) =>
    flow.startPayment(() => api.post('/card/quotes', { body: { option, amount } }));
  const handleContinue =
    option === 'other' ? handleSubmit(({ amount }) => startPayment(amount)) : () => startPayment();

  return (
    <Screen
      title={t('card.bill.pay')}
      error={flow.quoteError}
      footer={<QuoteButton flow={flow} isDisabled={!outstanding} onPress={handleContinue} />}
    >
      <QueryView query={query}>
        {({ card, isOverdue }) =>
          card && (
            <>
              <BillSummary card={card} isOverdue={isOverdue} />
              <Card isList>
                <RadioList options={options} value={option} onChange={setChosenOption} />
              </Card>
              {option === 'other' && (
                <FormAmountField
                  control={control}
                  name="amount"
                  label={t('payment.amount')}
                  autoFocus
                />
              )}
              {billAmount > 0 && !isOverdue && (
                <Notice
                  text={t('card.payment.feeHint', {
                    dueDate: card.dueDate,
                    rate: formatRate(card.terms.monthlyFeeRate),
                  })}
                />
              )}
            </>
          )
        }
      </QueryView>
      <PaymentSheet flow={flow} />
    </Screen>
  );
}
