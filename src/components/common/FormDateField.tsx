import moment from 'moment';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../services/device';
import { editDateText } from '../../utils/editInput';
import { getBusinessDate } from '../../utils/formatDates';
import { parseDate } from '../../utils/parseInput';
import { IconButton } from './Button';
import { TextField, useFormText, type FormFieldProps, type TextFieldProps } from './TextField';

/** A date up to today, typed or picked. Its form value is the text; `createDateField` parses it. */
export function FormDateField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormFieldProps<Values, Output> & TextFieldProps) {
  const { t } = useTranslation();
  const { DatePicker } = useDevice();
  const field = useFormText({ control, name });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const today = getBusinessDate();

  const handleSelect = (date: string) => {
    setIsPickerOpen(false);
    field.onChangeText(moment(date).format('DD/MM/YYYY'));
  };

  return (
    <>
      <TextField
        {...field}
        onChangeText={(text) => field.onChangeText(editDateText(text))}
        inputMode="numeric"
        placeholder={t('common.datePlaceholder')}
        trailing={
          <IconButton
            icon="calendar-blank-outline"
            color="textMuted"
            label={t('common.openCalendar')}
            onPress={() => setIsPickerOpen(!isPickerOpen)}
          />
        }
        {...props}
      />
      {isPickerOpen && (
        <DatePicker
          value={parseDate(field.value) ?? today}
          maximumDate={today}
          onSelect={handleSelect}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
