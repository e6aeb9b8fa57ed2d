import DateTimePicker from '@react-native-community/datetimepicker';
import moment from 'moment';
import { Platform } from 'react-native';
import { useTheme } from '../../../theme';
import type { DatePickerProps } from '../datePicker';

/** Android shows a dialog; iOS shows a calendar in place. */
export function DatePicker({ value, maximumDate, onSelect, onDismiss }: DatePickerProps) {
  const { isDark } = useTheme();
  return (
    <DateTimePicker
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      themeVariant={isDark ? 'dark' : 'light'}
      value={moment(value).toDate()}
      maximumDate={maximumDate ? moment(maximumDate).toDate() : undefined}
      onValueChange={(_, date) => onSelect(moment(date).format('YYYY-MM-DD'))}
      onDismiss={onDismiss}
    />
  );
}
