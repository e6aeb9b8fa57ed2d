import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { RootScreenProps } from '../../navigation/types';
import { api, type Schemas } from '../../services/api';
import { formatDecimal, groupThousands } from '../../utils/formatNumbers';
import { createRupiahField } from '../../utils/formFields';
import {
  Amount,
  Card,
  FormAmountField,
  ListRow,
  Notice,
  QueryScreen,
  Screen,
  Text,
} from '../common';
import { PaymentSheet, QuoteButton, usePaymentFlow } from '../payment';
import { useQrMerchant } from './hooks/useQrMerchant';
import { describeMerchant } from './presentQrPayment';

const TIP_PRESETS = [2_000, 5_000, 10_000];

export function QrAmountScreen({ route }: RootScreenProps<'QrAmount'>) {
  const { t } = useTranslation();
  const { payload } = route.params;
  const query = useQrMerchant(payload);
  return (
    <QueryScreen title={t('qr.title')} query={query}>
      {(merchant) => <QrAmountForm payload={payload} merchant={merchant} />}
    </QueryScreen>
  );
}

interface QrAmountFormProps {
  payload: string;
  merchant: Schemas['QrMerchant'];
}

function QrAmountForm({ payload, merchant }: QrAmountFormProps) {
  const { t } = useTranslation();
  const flow = usePaymentFlow();
  const { control, handleSubmit } = useForm({
    defaultValues: { amount: groupThousands(merchant.amount ?? ''), tip: '' },
    resolver: zodResolver(
      z.object({
        amount: createRupiahField(t, { maximum: merchant.maxTotal }),
        tip: createRupiahField(t, { minimum: 0, maximum: merchant.maxTotal }),
      })
    ),
  });
  const handleContinue = handleSubmit((values) =>
    flow.startPayment(() => api.post('/qr/quotes', { body: { payload, ...values } }))
  );

  return (
    <Screen
      title={t('qr.title')}
      error={flow.quoteError}
      footer={<QuoteButton flow={flow} onPress={handleContinue} />}
    >
      <Card isList>
        <ListRow
          icon="storefront-outline"
          title={merchant.merchantName}
          subtitle={describeMerchant(merchant)}
        />
      </Card>
      {merchant.amount === null ? (
        <FormAmountField
          control={control}
          name="amount"
          label={t('payment.amount')}
          hint={t('qr.limitHint', { maximum: merchant.maxTotal })}
          isLarge
          autoFocus
          onSubmitEditing={() => handleContinue()}
        />
      ) : (
        <Card>
          <Text color="textMuted">{t('payment.amount')}</Text>
          <Amount value={merchant.amount} />
        </Card>
      )}
      {merchant.tipMode === 'prompt' && (
        <FormAmountField
          control={control}
          name="tip"
          label={t('qr.optionalTip')}
          presets={TIP_PRESETS}
        />
      )}
      {merchant.fixedFee ? (
        <Notice text={t('qr.fixedFeeNotice', { fee: merchant.fixedFee })} />
      ) : (
        !!merchant.feePercentage && (
          <Notice
            text={t('qr.percentageFeeNotice', {
              percentage: formatDecimal(merchant.feePercentage),
            })}
          />
        )
      )}
      <PaymentSheet flow={flow} />
    </Screen>
  );
}
