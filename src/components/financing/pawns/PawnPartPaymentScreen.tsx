import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useApiQuery } from '../../../hooks/useApiQuery';
import type { RootScreenProps } from '../../../navigation/types';
import { api } from '../../../services/api';
import { formatRupiah } from '../../../utils/formatNumbers';
import { createRupiahField } from '../../../utils/formFields';
import { Card, DetailList, Divider, FormAmountField, QueryScreen, Screen } from '../../common';
import { PaymentSheet, QuoteButton, usePaymentFlow } from '../../payment';
import type { Pawn } from '../types';

export function PawnPartPaymentScreen({ route }: RootScreenProps<'PawnPartPayment'>) {
  const { t } = useTranslation();
  const query = useApiQuery('/financing/pawns/{id}', { path: { id: route.params.pawnId } });
  return (
    <QueryScreen title={t('financing.pawns.payPart')} query={query}>
      {(pawn) => <PartPaymentForm pawn={pawn} />}
    </QueryScreen>
  );
}

function PartPaymentForm({ pawn }: { pawn: Pawn }) {
  const { t } = useTranslation();
  const flow = usePaymentFlow();
  const { id: pawnId, debt } = pawn.summary;
  const { control, handleSubmit } = useForm({
    defaultValues: { amount: '' },
    resolver: zodResolver(z.object({ amount: createRupiahField(t, { maximum: debt.total }) })),
  });
  const handleContinue = handleSubmit(({ amount }) =>
    flow.startPayment(() =>
      api.post('/financing/pawn-repayments/quotes', { body: { pawnId, amount } })
    )
  );
  return (
    <Screen
      title={t('financing.pawns.payPart')}
      error={flow.quoteError}
      footer={<QuoteButton flow={flow} onPress={handleContinue} />}
    >
      <FormAmountField
        control={control}
        name="amount"
        label={t('financing.pawns.amountToPay')}
        hint={t('financing.pawns.payPartHint')}
        isLarge
        autoFocus
        onSubmitEditing={() => handleContinue()}
      />
      <Card gap="md">
        <DetailList
          items={[
            { label: t('financing.pawns.unpaidFee'), value: formatRupiah(debt.storageFee) },
            { label: t('financing.terms.loan'), value: formatRupiah(debt.principal) },
          ]}
        />
        <Divider />
        <DetailList
          items={[{ label: t('financing.pawns.debt'), value: formatRupiah(debt.total) }]}
        />
      </Card>
      <PaymentSheet flow={flow} />
    </Screen>
  );
}
