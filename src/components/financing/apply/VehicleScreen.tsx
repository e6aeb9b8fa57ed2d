import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { RootScreenProps } from '../../../navigation/types';
import { createRupiahField } from '../../../utils/formFields';
import { FormAmountField, Notice, SegmentedTabs } from '../../common';
import { useCatalog } from '../hooks/useCatalog';
import type { Catalog } from '../types';
import { FormLoader, type ApplicationFormProps } from './components/FormLoader';
import { IncomeFields } from './components/IncomeFields';
import { DownPaymentField, FormSelectField, TenorField } from './components/InstalmentFields';
import { InstalmentFormScreen } from './components/InstalmentFormScreen';
import {
  createIncomeFields,
  createOptionalRupiahField,
  DEFAULT_TENOR_MONTHS,
  toAmountText,
} from './fields';
import { useIncomeDocument } from './hooks/useIncomeDocument';
import { useSubmission } from './hooks/useSubmission';

const VEHICLE_TYPES = ['new_car', 'used_car', 'motorcycle'] as const;

export function VehicleScreen({ route }: RootScreenProps<'VehicleFinancing'>) {
  return (
    <FormLoader
      product="vehicle"
      applicationId={route.params?.applicationId}
      optionsQuery={useCatalog()}
      Form={VehicleForm}
    />
  );
}

function VehicleForm({ options, previous }: ApplicationFormProps<'vehicle', Catalog>) {
  const { t } = useTranslation();
  const submission = useSubmission();
  const { dealers, tenors, vehicle } = options;
  const orderSchema = z.object({
    product: z.literal('vehicle'),
    vehicleType: z.enum(VEHICLE_TYPES),
    price: createRupiahField(t, { minimum: vehicle.minAmount }),
    downPayment: createOptionalRupiahField(t),
    tenorMonths: z.number(),
    dealerId: z.string().transform((id) => id || null),
    monthlyIncome: createOptionalRupiahField(t),
  });
  const { control, handleSubmit, setValue } = useForm({
    mode: 'onTouched',
    resolver: zodResolver(
      orderSchema.extend({
        ...createIncomeFields(t),
        dealerId: z.string().min(1, t('financing.applications.form.choiceRequired')),
      })
    ),
    defaultValues: {
      product: 'vehicle' as const,
      vehicleType: previous?.order.vehicleType ?? 'new_car',
      price: toAmountText(previous?.order.price),
      downPayment: toAmountText(previous?.order.downPayment),
      tenorMonths: previous?.order.tenorMonths ?? DEFAULT_TENOR_MONTHS,
      dealerId: dealers.find(({ id }) => id === previous?.order.dealerId)?.id ?? '',
      monthlyIncome: toAmountText(previous?.order.monthlyIncome),
      incomeDocumentId: previous?.incomeDocumentId ?? '',
    },
  });
  const values = useWatch({ control });
  const incomeDocument = useIncomeDocument((id) =>
    setValue('incomeDocumentId', id, { shouldValidate: true, shouldDirty: true })
  );
  return (
    <InstalmentFormScreen
      product="vehicle"
      order={orderSchema.safeParse(values).data}
      submission={submission}
      incomeDocument={incomeDocument}
      onSubmit={handleSubmit(({ incomeDocumentId, ...order }) =>
        submission.mutate({ order, incomeDocumentId })
      )}
    >
      <SegmentedTabs
        options={VEHICLE_TYPES.map((value) => ({
          value,
          label: t(`financing.applications.form.vehicleTypes.${value}`),
        }))}
        value={values.vehicleType}
        onChange={(vehicleType) => setValue('vehicleType', vehicleType)}
      />
      <FormAmountField
        control={control}
        name="price"
        label={t('financing.applications.form.vehiclePrice')}
      />
      <DownPaymentField
        control={control}
        name="downPayment"
        minimumRate={vehicle.minDownPaymentRate}
      />
      <TenorField control={control} name="tenorMonths" tenors={tenors} />
      {dealers.length ? (
        <FormSelectField
          control={control}
          name="dealerId"
          label={t('financing.terms.dealer')}
          options={dealers.map(({ id, name, city }) => ({
            value: id,
            label: name,
            description: city,
          }))}
        />
      ) : (
        <Notice tone="warning" text={t('financing.applications.form.noDealers')} />
      )}
      <IncomeFields control={control} incomeDocument={incomeDocument} submission={submission} />
    </InstalmentFormScreen>
  );
}
