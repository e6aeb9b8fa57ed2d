import type { FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { fonts } from '../../theme';
import { editAmountText } from '../../utils/editInput';
import { formatRupiah, groupThousands } from '../../utils/formatNumbers';
import { parseRupiah } from '../../utils/parseInput';
import { ChipGroup } from './ChipGroup';
import { Column } from './Layout';
import { Text } from './Text';
import { TextField, useFormText, type FormFieldProps, type TextFieldProps } from './TextField';

interface AmountFieldProps extends TextFieldProps {
  /** For the screen's dominant figure. */
  isLarge?: boolean;
  presets?: number[];
}

/** A rupiah field. Its form value is the grouped text; `createRupiahField` parses it. */
export function FormAmountField<Values extends FieldValues, Output>({
  control,
  name,
  isLarge,
  presets,
  ...props
}: FormFieldProps<Values, Output> & AmountFieldProps) {
  const field = useFormText({ control, name });
  return (
    <Column gap="sm">
      <TextField
        {...field}
        onChangeText={(text) => field.onChangeText(editAmountText(field.value, text))}
        inputMode="numeric"
        placeholder="0"
        leading={
          <Text variant={isLarge ? 'header' : 'rowTitle'} color="textMuted">
            Rp
          </Text>
        }
        style={isLarge && [styles.large, field.value.length > 11 && styles.long]}
        {...props}
      />
      {presets && (
        <ChipGroup
          isGrid
          options={presets.map((value) => ({ value, label: formatRupiah(value) }))}
          value={parseRupiah(field.value)}
          onChange={(value) => field.onChangeText(groupThousands(value))}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  large: { fontFamily: fonts.bold, fontSize: 30, minHeight: 68 },
  long: { fontSize: 22 },
});
