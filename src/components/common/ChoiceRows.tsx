import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';
import { applyOpacity, MIN_TOUCH_SIZE, spacing, useTheme } from '../../theme';
import type { ChoiceProps } from './ChipGroup';
import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** One choice among options that need a line each. */
export function RadioList<Value extends string | number>({
  options,
  value,
  onChange,
}: ChoiceProps<Value>) {
  return (
    <View role="radiogroup">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
          >
            <ListRow
              title={option.label}
              subtitle={option.description}
              trailing={
                <Icon
                  name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
                  color={isSelected ? 'accent' : 'textMuted'}
                />
              }
            />
          </Touchable>
        );
      })}
    </View>
  );
}

interface ToggleProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
}

export function Toggle({ label, isOn, onChange, isDisabled }: ToggleProps & { label: string }) {
  const { colors } = useTheme();
  return (
    <Switch
      aria-label={label}
      value={isOn}
      onValueChange={onChange}
      disabled={isDisabled}
      color={colors.accent}
      trackColor={{
        false: applyOpacity(colors.textMuted, 0.35),
        true: applyOpacity(colors.accent, 0.55),
      }}
    />
  );
}

export function SwitchRow({ isOn, onChange, isDisabled, ...rowProps }: ToggleProps & ListRowProps) {
  const toggle = (
    <Toggle label={rowProps.title} isOn={isOn} onChange={onChange} isDisabled={isDisabled} />
  );
  return <ListRow {...rowProps} trailing={toggle} />;
}

export function CheckboxRow({
  label,
  isOn,
  onChange,
  isDisabled,
}: ToggleProps & { label: string }) {
  return (
    <Touchable
      role="checkbox"
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
      style={styles.checkbox}
    >
      <Icon
        name={isOn ? 'checkbox-marked' : 'checkbox-blank-outline'}
        size={24}
        color={isOn ? 'accent' : 'textMuted'}
      />
      <Text style={styles.checkboxLabel}>{label}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  checkbox: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: MIN_TOUCH_SIZE,
  },
  checkboxLabel: { flex: 1 },
});
