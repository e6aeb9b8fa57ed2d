import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { DatePicker } from './DatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

test('a render with new callbacks does not reopen the dialog', () => {
  const onSelect = jest.fn();
  render(<DatePicker value="2027-01-10" onSelect={jest.fn()} onDismiss={jest.fn()} />);

  screen.rerender(<DatePicker value="2027-01-10" onSelect={onSelect} onDismiss={jest.fn()} />);
  DateTimePickerAndroid.open.mock.calls[0][0].onValueChange({}, new Date(1990, 4, 17));

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  expect(onSelect).toHaveBeenCalledWith('1990-05-17');
});
