import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import moment from 'moment';
import { useEffect, useEffectEvent } from 'react';
import type { DatePickerProps } from '../datePicker';

/** The library's component reopens the dialog on each render, which resets the chosen date. */
export function DatePicker({ value, maximumDate, onSelect, onDismiss }: DatePickerProps) {
  const handleSelect = useEffectEvent(onSelect);
  const handleDismiss = useEffectEvent(onDismiss);
  useEffect(() => {
    DateTimePickerAndroid.open({
      value: moment(value).toDate(),
      maximumDate: maximumDate ? moment(maximumDate).toDate() : undefined,
      onValueChange: (_, date) => handleSelect(moment(date).format('YYYY-MM-DD')),
      onDismiss: () => handleDismiss(),
    });
    return () => void DateTimePickerAndroid.dismiss('date');
  }, [value, maximumDate]);
  return null;
}
