import DateTimePicker from '@react-native-community/datetimepicker';
import moment from 'moment';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button, Column } from '../../../components/common';
import { getLanguage } from '../../../i18n';
import { useTheme } from '../../../theme';
import type { DatePickerProps } from '../datePicker';

/** The calendar reports a change of month or year too, so only the button calls `onSelect`. */
export function DatePicker({ value, maximumDate, onSelect }: DatePickerProps) {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const [date, setDate] = useState(() => moment(value).toDate());
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Column gap="sm">
      <DateTimePicker
        testID="calendar"
        mode="date"
        display="inline"
        locale={getLanguage()}
        themeVariant={isDark ? 'dark' : 'light'}
        accentColor={colors.accent}
        value={date}
        maximumDate={maximumDate ? moment(maximumDate).endOf('day').toDate() : undefined}
        onValueChange={(_, newDate) => setDate(newDate)}
      />
      <Button
        variant="secondary"
        label={t('common.choose')}
        onPress={() => onSelect(moment(date).format('YYYY-MM-DD'))}
      />
    </Column>
  );
}
