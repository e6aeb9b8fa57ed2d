import { useTranslation } from 'react-i18next';
import { FormAmountField } from '../../common';
import { PaymentSheet, QuoteButton } from '../../payment';
import type { GiftForm } from '../hooks/useGiftForm';

const PRESET_AMOUNTS = [10_000, 25_000, 50_000, 100_000, 250_000, 500_000];

export function GiftAmountField({ form }: { form: GiftForm }) {
  const { t } = useTranslation();
  return (
    <>
      <FormAmountField
        control={form.control}
        name="amount"
        label={t('payment.amount')}
        hint={t('giving.noFee')}
        presets={PRESET_AMOUNTS}
        isLarge
      />
      <PaymentSheet flow={form.flow} />
    </>
  );
}

export function GiftFooter({ form }: { form: GiftForm }) {
  return <QuoteButton flow={form.flow} onPress={form.submitGift} />;
}
