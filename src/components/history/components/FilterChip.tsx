import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { getChoiceStyle, radii, spacing, useTheme } from '../../../theme';
import { ChoiceSheet, Icon, Text, Touchable, type ChoiceProps } from '../../common';

interface FilterChipProps<Value> extends ChoiceProps<Value> {
  title: string;
  /** Replaces the chosen option's label. */
  valueLabel?: string;
}

/** Opens its options in a sheet. The value `all` turns the filter off. */
export function FilterChip<Value extends string>({
  title,
  valueLabel,
  ...choiceProps
}: FilterChipProps<Value>) {
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const { options, value } = choiceProps;
  const isActive = value !== 'all';
  const label = valueLabel ?? options.find((option) => option.value === value)?.label;
  const color = isActive ? 'accent' : 'textSecondary';
  return (
    <>
      <Touchable
        aria-label={`${title}: ${label}`}
        onPress={() => setIsOpen(true)}
        style={[styles.chip, getChoiceStyle(colors, isActive)]}
      >
        <Text variant="label" color={color}>
          {isActive ? label : title}
        </Text>
        <Icon name="chevron-down" size={18} color={color} />
      </Touchable>
      {isOpen && <ChoiceSheet title={title} onClose={() => setIsOpen(false)} {...choiceProps} />}
    </>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 44,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.pill,
  },
});
