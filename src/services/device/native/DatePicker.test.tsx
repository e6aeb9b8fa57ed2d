import { fireEvent, render, screen } from '@testing-library/react-native';
import { DatePicker } from './DatePicker';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

test('a date is selected by the button, and not by a change of year', () => {
  const onSelect = jest.fn();
  render(<DatePicker value="2027-01-10" onSelect={onSelect} onDismiss={jest.fn()} />);

  fireEvent(screen.getByTestId('calendar'), 'valueChange', {}, new Date(1990, 0, 10));
  fireEvent(screen.getByTestId('calendar'), 'valueChange', {}, new Date(1990, 4, 17));
  fireEvent.press(screen.getByRole('button'));

  expect(onSelect.mock.calls).toEqual([['1990-05-17']]);
});
