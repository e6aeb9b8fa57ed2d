import { zodResolver } from '@hookform/resolvers/zod';
import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useApiQuery } from '../../../hooks/useApiQuery';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { api, type Schemas } from '../../../services/api';
import { groupThousands } from '../../../utils/formatNumbers';
import { createRupiahField } from '../../../utils/formFields';
import {
  Card,
  ContractDisclosure,
  DetailList,
  FieldFrame,
  FormAmountField,
  QueryScreen,
  QueryView,
  Screen,
  SegmentedTabs,
  Skeleton,
  Text,
} from '../../common';
import { PaymentSheet, QuoteButton, usePaymentFlow } from '../../payment';
import { getDepositContract, getTermRows } from './presenters';
import { RolloverCard } from './RolloverCard';

type Tenor = Schemas['DepositQuoteRequest']['tenorMonths'];

const TENORS: Tenor[] = [1, 3, 6, 12];

export function NewDepositScreen() {
  const { t } = useTranslation();
  const query = useApiQuery('/deposits/offer', {});
  return (
    <QueryScreen title={t('invest.deposits.open')} query={query}>
      {(offer) => <DepositForm minimum={offer.minPrincipal} />}
    </QueryScreen>
  );
}

function DepositForm({ minimum }: { minimum: number }) {
  const { t } = useTranslation();
  const flow = usePaymentFlow();
  const [tenorMonths, setTenorMonths] = useState<Tenor>(3);
  const [rollover, setRollover] = useState(false);
  const { control, handleSubmit } = useForm({
    defaultValues: { amount: groupThousands(minimum) },
    resolver: zodResolver(z.object({ amount: createRupiahField(t, { minimum }) })),
  });
  const amountText = useDebouncedValue(useWatch({ control, name: 'amount' }));
  const offerQuery = useApiQuery(
    '/deposits/offer',
    { query: { amount: createRupiahField(t).safeParse(amountText).data ?? 0 } },
    { placeholderData: keepPreviousData }
  );
  const handleContinue = handleSubmit(({ amount }) =>
    flow.startPayment(() =>
      api.post('/deposits/quotes', { body: { amount, tenorMonths, rollover } })
    )
  );

  return (
    <Screen
      title={t('invest.deposits.open')}
      error={flow.quoteError}
      footer={<QuoteButton flow={flow} onPress={handleContinue} />}
    >
      <FormAmountField
        control={control}
        name="amount"
        label={t('payment.amount')}
        hint={t('invest.deposits.minimumHint', { minimum })}
        isLarge
      />
      <FieldFrame label={t('invest.deposits.tenorInMonths')}>
        <SegmentedTabs
          options={TENORS.map((value) => ({ value, label: String(value) }))}
          value={tenorMonths}
          onChange={setTenorMonths}
        />
      </FieldFrame>
      <QueryView query={offerQuery} skeleton={<Skeleton height={190} />}>
        {({ terms }) => (
          <Card gap="md">
            <DetailList
              items={terms
                .filter((item) => item.tenorMonths === tenorMonths)
                .flatMap((item) => getTermRows(item, t))}
            />
            <Text variant="caption" color="textMuted">
              {t('invest.deposits.indicativeNotice')}
            </Text>
          </Card>
        )}
      </QueryView>
      <RolloverCard isOn={rollover} onChange={setRollover} />
      <ContractDisclosure contract={getDepositContract(t)} />
      <PaymentSheet flow={flow} />
    </Screen>
  );
}
