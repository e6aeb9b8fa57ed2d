import { StyleSheet, View } from 'react-native';
import { radii, spacing, useTheme } from '../../theme';
import type { ChoiceProps } from './ChipGroup';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function SegmentedTabs<Value extends string | number>({
  options,
  value,
  onChange,
}: ChoiceProps<Value>) {
  const { colors, isDark } = useTheme();
  return (
    <View
      role="tablist"
      style={[styles.track, { backgroundColor: isDark ? colors.surface : colors.surfaceElevated }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            hitSlop={spacing.xs}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && { backgroundColor: colors.surfaceSelected }]}
          >
            <Text variant="label" align="center" color={isSelected ? 'text' : 'textMuted'}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', padding: spacing.xs, borderRadius: radii.control },
  segment: { flex: 1, minHeight: 40, justifyContent: 'center', borderRadius: spacing.sm },
});
