import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { formatRate } from '../../../../utils/formatNumbers';
import {
  FieldFrame,
  FormAmountField,
  SegmentedTabs,
  SelectField,
  type ChoiceProps,
  type FormFieldProps,
} from '../../../common';

export function TenorField<Values extends FieldValues, Output>({
  tenors,
  ...fieldProps
}: FormFieldProps<Values, Output> & { tenors: number[] }) {
  const { t } = useTranslation();
  const { field } = useController(fieldProps);
  return (
    <FieldFrame label={t('financing.applications.form.tenorInMonths')}>
      <SegmentedTabs
        options={tenors.map((value) => ({ value, label: String(value) }))}
        value={field.value}
        onChange={field.onChange}
      />
    </FieldFrame>
  );
}

export function DownPaymentField<Values extends FieldValues, Output>({
  minimumRate,
  ...fieldProps
}: FormFieldProps<Values, Output> & { minimumRate: string }) {
  const { t } = useTranslation();
  const rate = formatRate(minimumRate);
  return (
    <FormAmountField
      {...fieldProps}
      label={t('financing.terms.downPayment')}
      placeholder={t('financing.applications.form.minimum')}
      hint={t('financing.applications.form.minimumDownPayment', { rate })}
    />
  );
}

export function FormSelectField<Values extends FieldValues, Output>({
  label,
  options,
  ...fieldProps
}: FormFieldProps<Values, Output> & { label: string; options: ChoiceProps<string>['options'] }) {
  const { field, fieldState } = useController(fieldProps);
  return (
    <SelectField
      label={label}
      options={options}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}
