import { zodResolver } from '@hookform/resolvers/zod';
import { useQuery } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useAccounts } from '../../hooks/useAccounts';
import { useApiQuery } from '../../hooks/useApiQuery';
import type { RootScreenProps } from '../../navigation/types';
import { api, type Schemas } from '../../services/api';
import type { DetailItem } from '../../types/presentation';
import { formatRupiah, groupThousands } from '../../utils/formatNumbers';
import { createRupiahField } from '../../utils/formFields';
import { Card, DetailList, FormAmountField, FormTextField, QueryScreen, Screen } from '../common';
import { PaymentSheet, PinLockNotice, QuoteButton, usePaymentFlow } from '../payment';
import { RecipientCard } from './components/RecipientCard';
import { getRecipientQueryOptions } from './hooks/useRecipients';
import { MAX_LABEL_LENGTH } from './utils/recipients';

const AMOUNT_PRESETS = [50_000, 100_000, 500_000];

type Recipient = Schemas['TransferRecipient'];

export function TransferAmountScreen({ route }: RootScreenProps<'TransferAmount'>) {
  const { t } = useTranslation();
  const { amount, note } = route.params;
  const query = useQuery(getRecipientQueryOptions(route.params));
  return (
    <QueryScreen title={t('transfer.title')} query={query}>
      {(recipient) => (
        <TransferForm
          recipient={recipient}
          defaultValues={{ amount: groupThousands(amount ?? ''), note: note ?? '' }}
        />
      )}
    </QueryScreen>
  );
}

interface TransferFormProps {
  recipient: Recipient;
  defaultValues: { amount: string; note: string };
}

function TransferForm({ recipient, defaultValues }: TransferFormProps) {
  const { t } = useTranslation();
  const flow = usePaymentFlow();
  const { bankCode, accountNumber, isOwnAccount } = recipient;
  const accounts = useAccounts().data?.items;
  const ownSource = isOwnAccount
    ? accounts?.find((item) => item.type === 'savings' && item.number !== accountNumber)
    : undefined;
  const { control, handleSubmit } = useForm({
    defaultValues,
    resolver: zodResolver(z.object({ amount: createRupiahField(t), note: z.string() })),
  });
  const handleContinue = handleSubmit((values) =>
    flow.startPayment(() =>
      api.post('/transfers/quotes', { body: { bankCode, accountNumber, ...values } })
    )
  );

  return (
    <Screen
      title={t('transfer.title')}
      error={flow.quoteError}
      footer={<QuoteButton flow={flow} onPress={handleContinue} />}
    >
      <PinLockNotice />
      <RecipientCard recipient={recipient} />
      <FormAmountField
        control={control}
        name="amount"
        label={t('payment.amount')}
        presets={AMOUNT_PRESETS}
        isLarge
        autoFocus={!defaultValues.amount}
        onSubmitEditing={() => handleContinue()}
      />
      <FormTextField
        control={control}
        name="note"
        label={t('transfer.optionalNote')}
        placeholder={t('transfer.notePlaceholder')}
        maxLength={MAX_LABEL_LENGTH}
      />
      <TransferTerms recipient={recipient} />
      <PaymentSheet flow={flow} accountId={ownSource?.id} />
    </Screen>
  );
}

function TransferTerms({ recipient: { fee, isOwnAccount } }: { recipient: Recipient }) {
  const { t } = useTranslation();
  const limit = useApiQuery('/transfers/limit', {}).data;
  const feeRow: DetailItem = fee
    ? { label: t('payment.fee'), value: formatRupiah(fee) }
    : { label: t('payment.fee'), value: t('payment.free'), color: 'success' };
  const limitRows =
    limit && !isOwnAccount
      ? [{ label: t('transfer.remainingLimit'), value: formatRupiah(limit.remainingAmount) }]
      : [];
  return (
    <Card>
      <DetailList items={[feeRow, ...limitRows]} />
    </Card>
  );
}
