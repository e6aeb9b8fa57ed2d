import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { RootScreenProps } from '../../../navigation/types';
import { createRupiahField } from '../../../utils/formFields';
import { FormAmountField } from '../../common';
import { useCatalog } from '../hooks/useCatalog';
import type { Catalog } from '../types';
import { FormLoader, type ApplicationFormProps } from './components/FormLoader';
import { IncomeFields } from './components/IncomeFields';
import { FormSelectField, TenorField } from './components/InstalmentFields';
import { InstalmentFormScreen } from './components/InstalmentFormScreen';
import {
  createIncomeFields,
  createOptionalRupiahField,
  DEFAULT_TENOR_MONTHS,
  toAmountText,
} from './fields';
import { useIncomeDocument } from './hooks/useIncomeDocument';
import { useSubmission } from './hooks/useSubmission';

const PURPOSES = [
  'renovation',
  'household_goods',
  'education',
  'health',
  'wedding',
  'umrah',
] as const;

export function MultipurposeScreen({ route }: RootScreenProps<'MultipurposeFinancing'>) {
  return (
    <FormLoader
      product="multipurpose"
      applicationId={route.params?.applicationId}
      optionsQuery={useCatalog()}
      Form={MultipurposeForm}
    />
  );
}

function MultipurposeForm({ options, previous }: ApplicationFormProps<'multipurpose', Catalog>) {
  const { t } = useTranslation();
  const submission = useSubmission();
  const limits = {
    minimum: options.multipurpose.minAmount,
    maximum: options.multipurpose.maxAmount,
  };
  const orderSchema = z.object({
    product: z.literal('multipurpose'),
    purpose: z.enum(PURPOSES),
    amount: createRupiahField(t, limits),
    tenorMonths: z.number(),
    monthlyIncome: createOptionalRupiahField(t),
  });
  const { control, handleSubmit, setValue } = useForm({
    mode: 'onTouched',
    resolver: zodResolver(orderSchema.extend(createIncomeFields(t))),
    defaultValues: {
      product: 'multipurpose' as const,
      purpose: previous?.order.purpose ?? 'renovation',
      amount: toAmountText(previous?.order.amount),
      tenorMonths: previous?.order.tenorMonths ?? DEFAULT_TENOR_MONTHS,
      monthlyIncome: toAmountText(previous?.order.monthlyIncome),
      incomeDocumentId: previous?.incomeDocumentId ?? '',
    },
  });
  const incomeDocument = useIncomeDocument((id) =>
    setValue('incomeDocumentId', id, { shouldValidate: true, shouldDirty: true })
  );
  return (
    <InstalmentFormScreen
      product="multipurpose"
      order={orderSchema.safeParse(useWatch({ control })).data}
      submission={submission}
      incomeDocument={incomeDocument}
      onSubmit={handleSubmit(({ incomeDocumentId, ...order }) =>
        submission.mutate({ order, incomeDocumentId })
      )}
    >
      <FormSelectField
        control={control}
        name="purpose"
        label={t('financing.applications.form.purpose')}
        options={PURPOSES.map((value) => ({
          value,
          label: t(`financing.applications.form.purposes.${value}`),
        }))}
      />
      <FormAmountField
        control={control}
        name="amount"
        label={t('financing.applications.form.amount')}
        hint={t('financing.applications.form.amountRange', limits)}
      />
      <TenorField control={control} name="tenorMonths" tenors={options.tenors} />
      <IncomeFields control={control} incomeDocument={incomeDocument} submission={submission} />
    </InstalmentFormScreen>
  );
}
