import { useController, type FieldValues } from 'react-hook-form';
import { SelectField, type FormFieldProps } from '../../common';

interface FormChoiceFieldProps<Values extends FieldValues, Output> extends FormFieldProps<
  Values,
  Output
> {
  label: string;
  /** The options' labels by value. */
  labels: Record<string, string>;
}

export function FormChoiceField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  labels,
}: FormChoiceFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  const options = Object.entries(labels).map(([value, text]) => ({ value, label: text }));
  return (
    <SelectField<string>
      label={label}
      options={options}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}
