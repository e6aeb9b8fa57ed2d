import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { RootScreenProps } from '../../../navigation/types';
import { createGramsField } from '../../../utils/formFields';
import { ChipGroup, Column, FormTextField } from '../../common';
import { useCatalog } from '../hooks/useCatalog';
import type { Catalog } from '../types';
import { FormLoader, type ApplicationFormProps } from './components/FormLoader';
import { DownPaymentField, TenorField } from './components/InstalmentFields';
import { InstalmentFormScreen } from './components/InstalmentFormScreen';
import {
  createOptionalRupiahField,
  DEFAULT_TENOR_MONTHS,
  toAmountText,
  toGramsText,
} from './fields';
import { useSubmission } from './hooks/useSubmission';

const GRAM_PRESETS = ['1', '5', '10', '25'];

export function GoldInstalmentScreen({ route }: RootScreenProps<'GoldInstalment'>) {
  return (
    <FormLoader
      product="gold_instalment"
      applicationId={route.params?.applicationId}
      optionsQuery={useCatalog()}
      Form={GoldInstalmentForm}
    />
  );
}

function GoldInstalmentForm({
  options,
  previous,
}: ApplicationFormProps<'gold_instalment', Catalog>) {
  const { t } = useTranslation();
  const submission = useSubmission();
  const orderSchema = z.object({
    product: z.literal('gold_instalment'),
    grams: createGramsField(t),
    tenorMonths: z.number(),
    downPayment: createOptionalRupiahField(t),
  });
  const { control, handleSubmit, setValue } = useForm({
    mode: 'onTouched',
    resolver: zodResolver(orderSchema),
    defaultValues: {
      product: 'gold_instalment' as const,
      grams: toGramsText(previous?.order.grams ?? 5),
      tenorMonths: previous?.order.tenorMonths ?? DEFAULT_TENOR_MONTHS,
      downPayment: toAmountText(previous?.order.downPayment),
    },
  });
  const values = useWatch({ control });
  return (
    <InstalmentFormScreen
      product="gold_instalment"
      order={orderSchema.safeParse(values).data}
      submission={submission}
      onSubmit={handleSubmit((order) => submission.mutate({ order }))}
    >
      <Column gap="sm">
        <FormTextField
          control={control}
          name="grams"
          label={t('financing.applications.form.grams')}
          inputMode="decimal"
        />
        <ChipGroup
          options={GRAM_PRESETS.map((value) => ({ value, label: `${value} g` }))}
          value={values.grams}
          onChange={(grams) => setValue('grams', grams, { shouldValidate: true })}
        />
      </Column>
      <TenorField control={control} name="tenorMonths" tenors={options.tenors} />
      <DownPaymentField
        control={control}
        name="downPayment"
        minimumRate={options.goldInstalment.minDownPaymentRate}
      />
    </InstalmentFormScreen>
  );
}
