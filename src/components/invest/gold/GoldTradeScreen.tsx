import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import type { RootScreenProps } from '../../../navigation/types';
import { api } from '../../../services/api';
import { fonts, spacing } from '../../../theme';
import { formatDecimal, formatGrams, formatRupiah } from '../../../utils/formatNumbers';
import { createGramsField, createRupiahField } from '../../../utils/formFields';
import { parseGrams, parseRupiah } from '../../../utils/parseInput';
import {
  Card,
  ChipGroup,
  DetailList,
  FormAmountField,
  FormTextField,
  Notice,
  Screen,
  SegmentedTabs,
  Text,
} from '../../common';
import { PaymentSheet, QuoteButton, usePaymentFlow } from '../../payment';
import { GoldPriceCard } from './GoldPriceCard';
import { useGoldHolding, useGoldPrice } from './useGold';

const AMOUNT_PRESETS = [50_000, 100_000, 500_000];
const GRAM_PRESETS = ['0.1000', '0.5000', '1.0000'];

export function GoldTradeScreen({ route }: RootScreenProps<'GoldTrade'>) {
  const { t } = useTranslation();
  const { side } = route.params;
  const isBuying = side === 'buy';
  const flow = usePaymentFlow();
  const price = useGoldPrice().data;
  const freeGrams = useGoldHolding().data?.freeGrams ?? '0';
  const { control, handleSubmit, setValue } = useForm({
    defaultValues: {
      unit: isBuying ? ('rupiah' as const) : ('grams' as const),
      amount: '',
      grams: '',
    },
    resolver: zodResolver(
      z.discriminatedUnion('unit', [
        z.object({ unit: z.literal('rupiah'), amount: createRupiahField(t), grams: z.string() }),
        z.object({ unit: z.literal('grams'), amount: z.string(), grams: createGramsField(t) }),
      ])
    ),
  });
  const [unit, amountText, gramsText] = useWatch({ control, name: ['unit', 'amount', 'grams'] });
  const handleContinue = handleSubmit((values) => {
    const quantity = values.unit === 'grams' ? { grams: values.grams } : { amount: values.amount };
    flow.startPayment(() => api.post('/gold/quotes', { body: { side, ...quantity } }));
  });

  const hint = isBuying
    ? t('invest.gold.buyHint')
    : t('invest.gold.sellHint', { grams: freeGrams });
  const gramOptions = isBuying
    ? GRAM_PRESETS.map((value) => ({ value, label: formatGrams(value) }))
    : [{ value: freeGrams, label: t('invest.gold.sellAll') }];
  const getEstimateRow = (perGram: number) =>
    unit === 'grams'
      ? {
          label: t('invest.gold.approximateValue'),
          value: formatRupiah(Math.round(Number(parseGrams(gramsText)) * perGram)),
        }
      : {
          label: t('invest.gold.approximateWeight'),
          value: formatGrams(
            String(Math.floor(((parseRupiah(amountText) ?? 0) * 1e4) / perGram) / 1e4)
          ),
        };

  return (
    <Screen
      title={t(`invest.gold.titles.${side}`)}
      error={flow.quoteError}
      footer={
        <QuoteButton flow={flow} isDisabled={!!price?.pauseReason} onPress={handleContinue} />
      }
    >
      <GoldPriceCard />
      <SegmentedTabs
        options={
          [
            { value: 'rupiah', label: t('invest.gold.inRupiah') },
            { value: 'grams', label: t('invest.gold.inGrams') },
          ] as const
        }
        value={unit}
        onChange={(value) => setValue('unit', value)}
      />
      {unit === 'grams' ? (
        <>
          <FormTextField
            control={control}
            name="grams"
            label={t('invest.gold.weight')}
            hint={hint}
            placeholder="0"
            inputMode="decimal"
            trailing={
              <Text color="textMuted" style={styles.unit}>
                gram
              </Text>
            }
            style={styles.figure}
          />
          <ChipGroup
            options={gramOptions}
            value={parseGrams(gramsText)}
            onChange={(grams) =>
              setValue('grams', formatDecimal(grams).replace(/\./g, ''), { shouldValidate: true })
            }
          />
        </>
      ) : (
        <FormAmountField
          control={control}
          name="amount"
          label={t('payment.amount')}
          hint={hint}
          isLarge
          presets={isBuying ? AMOUNT_PRESETS : undefined}
        />
      )}
      {price && (
        <Card>
          <DetailList items={[getEstimateRow(isBuying ? price.buyPerGram : price.sellPerGram)]} />
        </Card>
      )}
      {isBuying && <Notice text={t('invest.gold.spreadNotice')} />}
      <PaymentSheet flow={flow} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  figure: { fontFamily: fonts.bold, fontSize: 30, minHeight: 68 },
  unit: { paddingRight: spacing.md },
});
