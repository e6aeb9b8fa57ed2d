import moment from 'moment';
import { useState } from 'react';
import { Button, IconButton, Row, Sheet, Text } from '../../src/components/common';
import type { DatePickerProps } from '../../src/services/device/datePicker';

const PARTS = [
  ['day', 'D'],
  ['month', 'MMMM'],
  ['year', 'YYYY'],
] as const;

export function DatePicker({
  value,
  maximumDate = '9999-12-31',
  onSelect,
  onDismiss,
}: DatePickerProps) {
  const [date, setDate] = useState(moment(value));
  const moveDate = (amount: number, unit: moment.unitOfTime.Base) =>
    setDate(moment.min(date.clone().add(amount, unit), moment(maximumDate)));
  return (
    <Sheet title="System date picker" onClose={onDismiss}>
      {PARTS.map(([unit, pattern]) => (
        <Row key={unit} justify="space-between">
          <IconButton
            icon="chevron-left"
            label={`Previous ${unit}`}
            onPress={() => moveDate(-1, unit)}
          />
          <Text variant="header">{date.format(pattern)}</Text>
          <IconButton
            icon="chevron-right"
            label={`Next ${unit}`}
            onPress={() => moveDate(1, unit)}
          />
        </Row>
      ))}
      <Button label="OK" onPress={() => onSelect(date.format('YYYY-MM-DD'))} />
    </Sheet>
  );
}
