import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { createRupiahField } from '../../../utils/formFields';
import { parseRupiah } from '../../../utils/parseInput';
import { FormAmountField } from '../../common';
import { InquiryLayout, type OrderFormProps } from './InquiryLayout';
import { OrderFooter } from './OrderFooter';

const PRESET_AMOUNTS = [20_000, 50_000, 100_000, 200_000, 300_000, 500_000];

export function WalletForm({ order, inquiry }: OrderFormProps) {
  const { t } = useTranslation();
  // A wallet's inquiry has exactly one item.
  const { id, minimumAmount, maximumAmount } = inquiry.items[0]!;
  const { control, handleSubmit } = useForm({
    defaultValues: { amount: '' },
    resolver: zodResolver(
      z.object({
        amount: createRupiahField(t, {
          minimum: minimumAmount,
          maximum: maximumAmount ?? undefined,
        }),
      })
    ),
  });
  const amountText = useWatch({ control, name: 'amount' });
  const handleContinue = handleSubmit(({ amount }) => order.payItems([{ id, amount }]));
  return (
    <InquiryLayout
      order={order}
      footer={
        <OrderFooter
          order={order}
          inquiry={inquiry}
          summary={t('bills.topUp')}
          amount={parseRupiah(amountText) ?? 0}
          onContinue={handleContinue}
        />
      }
    >
      <FormAmountField
        control={control}
        name="amount"
        label={t('payment.amount')}
        hint={t('bills.inquiry.walletLimits', { minimumAmount, maximumAmount })}
        presets={PRESET_AMOUNTS.filter(
          (amount) => amount >= minimumAmount && amount <= (maximumAmount ?? Infinity)
        )}
        isLarge
        onSubmitEditing={() => handleContinue()}
      />
    </InquiryLayout>
  );
}
