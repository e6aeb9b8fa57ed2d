import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import type { RootScreenProps } from '../../../navigation/types';
import { api, hasErrorCode, invalidatePath, type Schemas } from '../../../services/api';
import { formatDecimal, groupThousands } from '../../../utils/formatNumbers';
import { createRupiahField } from '../../../utils/formFields';
import { parseRupiah } from '../../../utils/parseInput';
import {
  Amount,
  Button,
  Card,
  ChipGroup,
  Column,
  DetailList,
  ErrorNotice,
  FormAmountField,
  Notice,
  PinPrompt,
  Screen,
  Sheet,
  showToast,
  Text,
} from '../../common';
import { FundLoader, type Fund } from './FundLoader';
import { FundRow } from './FundRow';
import { formatNav } from './presenters';

export function FundRedemptionScreen({ route }: RootScreenProps<'FundRedemption'>) {
  return (
    <FundLoader fundId={route.params.fundId}>
      {(fund, { tradeDate }) => <RedemptionForm fund={fund} tradeDate={tradeDate} />}
    </FundLoader>
  );
}

function RedemptionForm({ fund, tradeDate }: { fund: Fund; tradeDate: string }) {
  const { t } = useTranslation();
  const freeValue = fund.position?.freeValue ?? 0;
  const { control, handleSubmit, setValue } = useForm({
    defaultValues: { amount: '' },
    resolver: zodResolver(z.object({ amount: createRupiahField(t, { maximum: freeValue }) })),
  });
  const typedAmount = parseRupiah(useWatch({ control, name: 'amount' }));
  const estimation = useMutation({
    mutationFn: (amount: number) =>
      api.post('/funds/{id}/redemption-estimates', {
        path: { id: fund.id },
        body: { amount: amount === freeValue ? null : amount },
      }),
  });
  return (
    <Screen
      title={t('invest.funds.sellTitle')}
      error={estimation.error}
      footer={
        <Button
          label={t('common.continue')}
          needsConnection
          isLoading={estimation.isPending}
          onPress={handleSubmit(({ amount }) => estimation.mutate(amount))}
        />
      }
    >
      <Card isList>
        <FundRow fund={fund} />
      </Card>
      <FormAmountField
        control={control}
        name="amount"
        label={t('payment.amount')}
        hint={t('invest.funds.sellHint', { value: freeValue })}
        isLarge
      />
      <ChipGroup
        options={[{ value: freeValue, label: t('invest.funds.sellAll') }]}
        value={typedAmount}
        onChange={(amount) => setValue('amount', groupThousands(amount), { shouldValidate: true })}
      />
      <Notice icon="clock-outline" text={t('invest.funds.cutOff', { date: tradeDate })} />
      {estimation.data && (
        <RedemptionSheet fund={fund} estimate={estimation.data} onClose={estimation.reset} />
      )}
    </Screen>
  );
}

interface RedemptionSheetProps {
  fund: Fund;
  estimate: Schemas['FundRedemptionEstimate'];
  onClose: () => void;
}

function RedemptionSheet({ fund, estimate, onClose }: RedemptionSheetProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [isEnteringPin, setIsEnteringPin] = useState(false);
  const { units, tradeDate, requestKey } = estimate;
  const redemption = useMutation({
    mutationFn: (pin: string) =>
      api.post('/funds/{id}/redemptions', {
        path: { id: fund.id },
        body: { units, tradeDate, requestKey, pin },
      }),
    onSuccess: () => {
      showToast(t('invest.funds.salePlaced'));
      navigation.goBack();
    },
    // After a lost response the order may exist, so the list is refetched either way.
    onSettled: () => void invalidatePath('/funds'),
  });
  const actionLabel = t('invest.funds.confirmSale', { units: formatDecimal(units) });

  function renderContent() {
    if (hasErrorCode(redemption.error, 'FUND_TRADE_DATE_CHANGED', 'INSUFFICIENT_FUND_UNITS')) {
      return (
        <>
          <ErrorNotice error={redemption.error} />
          <Button label={t('common.close')} onPress={onClose} />
        </>
      );
    }
    if (isEnteringPin) {
      return (
        <PinPrompt
          subtitle={`${actionLabel} · ${fund.name}`}
          error={redemption.error}
          isBusy={redemption.isPending}
          onComplete={redemption.mutate}
        />
      );
    }
    return (
      <>
        <Column align="center">
          <Text variant="header" role="heading" align="center">
            {fund.name}
          </Text>
          <Text variant="caption" color="textMuted">
            {t('invest.funds.estimatedProceeds')}
          </Text>
          <Amount value={estimate.estimatedAmount} size={42} align="center" />
        </Column>
        <DetailList
          items={[
            { label: t('invest.funds.units'), value: formatDecimal(units) },
            { label: t('invest.funds.lastNav'), value: formatNav(estimate.nav) },
            { label: t('payment.fee'), value: t('payment.free'), color: 'success' },
          ]}
        />
        <Notice text={t('invest.funds.saleNotice', { date: tradeDate })} />
        <Button label={actionLabel} needsConnection onPress={() => setIsEnteringPin(true)} />
      </>
    );
  }

  return (
    <Sheet isBusy={redemption.isPending} onClose={onClose}>
      {renderContent()}
    </Sheet>
  );
}
