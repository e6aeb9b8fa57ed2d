import { zodResolver } from '@hookform/resolvers/zod';
import { keepPreviousData } from '@tanstack/react-query';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useApiQuery } from '../../../hooks/useApiQuery';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import type { RootScreenProps } from '../../../navigation/types';
import { api } from '../../../services/api';
import { groupThousands } from '../../../utils/formatNumbers';
import { createParsedField } from '../../../utils/formFields';
import { parseRupiah } from '../../../utils/parseInput';
import {
  Amount,
  Card,
  ChipGroup,
  ContractDisclosure,
  DetailList,
  Divider,
  FormTextField,
  HeroCard,
  Notice,
  QueryScreen,
  Screen,
  Text,
} from '../../common';
import { PaymentSheet, QuoteButton, usePaymentFlow } from '../../payment';
import { getIncomeRows } from '../products';
import { getBondContract, getTermRows } from './presenters';
import { getOfferWindowRow, type Series } from './SeriesCard';

const UNIT_PRESETS = [1, 5, 10, 50];

/** Units are written like rupiah: whole, and perhaps with thousands separators. */
function parseUnits(text: string, { minUnits, maxUnits }: Series): number | null {
  const units = parseRupiah(text);
  return units !== null && units >= minUnits && units <= maxUnits ? units : null;
}

export function BondSeriesScreen({ route }: RootScreenProps<'BondSeries'>) {
  const { t } = useTranslation();
  const query = useApiQuery('/bonds/series/{id}', { path: { id: route.params.seriesId } });
  return (
    <QueryScreen title={t('invest.bonds.title')} query={query}>
      {(series) => <OrderForm series={series} />}
    </QueryScreen>
  );
}

function OrderForm({ series }: { series: Series }) {
  const { t } = useTranslation();
  const flow = usePaymentFlow();
  const limits = {
    unit: series.unit,
    minUnits: groupThousands(series.minUnits),
    maxUnits: groupThousands(series.maxUnits),
  };
  const { control, handleSubmit, setValue } = useForm({
    mode: 'onChange',
    defaultValues: { units: String(series.minUnits) },
    resolver: zodResolver(
      z.object({
        units: createParsedField(
          (text) => parseUnits(text, series),
          t('invest.bonds.unitsError', limits)
        ),
      })
    ),
  });
  const typedUnits = parseUnits(useWatch({ control, name: 'units' }), series);
  const estimate = useApiQuery(
    '/bonds/series/{id}/estimate',
    { path: { id: series.id }, query: { units: useDebouncedValue(typedUnits) ?? series.minUnits } },
    { placeholderData: keepPreviousData }
  ).data ?? { principal: series.unit, coupon: series.unitCoupon };
  const handleOrder = handleSubmit(({ units }) =>
    flow.startPayment(() => api.post('/bonds/quotes', { body: { seriesId: series.id, units } }))
  );
  const presets = UNIT_PRESETS.map((factor) => factor * series.minUnits).filter(
    (units) => units <= series.maxUnits
  );

  return (
    <Screen
      title={series.name}
      error={flow.quoteError}
      footer={
        series.status === 'open' && (
          <QuoteButton flow={flow} label={t('invest.bonds.order')} onPress={handleOrder} />
        )
      }
    >
      <HeroCard>
        <Text color="onHeroMuted">{t('invest.bonds.netCoupon')}</Text>
        <Amount value={estimate.coupon.net} />
        <Text color="onHeroMuted">
          {t('invest.bonds.forPrincipal', { principal: estimate.principal })}
        </Text>
      </HeroCard>
      {series.status === 'open' ? (
        <>
          <FormTextField
            control={control}
            name="units"
            label={t('invest.bonds.units')}
            hint={t('invest.bonds.unitsHint', limits)}
            inputMode="numeric"
          />
          <ChipGroup
            options={presets.map((value) => ({ value, label: groupThousands(value) }))}
            value={typedUnits}
            onChange={(units) => setValue('units', String(units), { shouldValidate: true })}
          />
        </>
      ) : (
        <Notice
          text={t(`invest.bonds.notOpen.${series.status}`, {
            offerStart: series.offerStart,
            offerEnd: series.offerEnd,
          })}
        />
      )}
      <Card gap="md">
        <DetailList items={getIncomeRows(t('invest.bonds.grossCoupon'), estimate.coupon, t)} />
        <Divider />
        <DetailList items={[getOfferWindowRow(series, t), ...getTermRows(series, t)]} />
      </Card>
      <ContractDisclosure contract={getBondContract(t)} />
      <PaymentSheet flow={flow} />
    </Screen>
  );
}
