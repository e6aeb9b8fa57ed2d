import { StyleSheet } from 'react-native';
import { getChoiceStyle, MIN_TOUCH_SIZE, radii, spacing, useTheme } from '../../theme';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ChoiceProps<Value> {
  options: readonly { value: Value; label: string; description?: string }[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

interface ChipGroupProps<Value> extends ChoiceProps<Value> {
  /** Lays the chips out in three equal columns, where their labels allow. */
  isGrid?: boolean;
}

/** One choice among a few short options, wrapping onto more lines. */
export function ChipGroup<Value extends string | number>({
  options,
  value,
  onChange,
  isGrid,
}: ChipGroupProps<Value>) {
  const { colors } = useTheme();
  return (
    <Row gap="sm" role="radiogroup" style={styles.group}>
      {options.map((option) => (
        <Touchable
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          style={[
            styles.chip,
            isGrid && styles.cell,
            getChoiceStyle(colors, option.value === value),
          ]}
        >
          <Text
            variant="label"
            color={option.value === value ? 'accent' : 'textSecondary'}
            style={isGrid && styles.cellLabel}
          >
            {option.label}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  group: { flexWrap: 'wrap' },
  cell: { minWidth: '31%', paddingHorizontal: 2 },
  cellLabel: { fontSize: 13 },
  chip: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: radii.control,
  },
});
