import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { fonts, radii, spacing, useTheme } from '../../theme';
import type { ChoiceProps } from './ChipGroup';
import { RadioList } from './ChoiceRows';
import { Icon } from './Icon';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { FieldFrame } from './TextField';
import { Touchable } from './Touchable';

interface ChoiceSheetProps<Value> extends ChoiceProps<Value> {
  title: string;
  onClose: () => void;
}

export function ChoiceSheet<Value extends string | number>({
  title,
  onClose,
  onChange,
  ...choiceProps
}: ChoiceSheetProps<Value>) {
  const handleChange = (value: Value) => {
    onClose();
    onChange(value);
  };
  return (
    <Sheet title={title} onClose={onClose}>
      <RadioList {...choiceProps} onChange={handleChange} />
    </Sheet>
  );
}

interface SelectFieldProps<Value> extends ChoiceProps<Value> {
  label: string;
  error?: string;
}

/** A field that opens its options in a sheet. */
export function SelectField<Value extends string | number>({
  label,
  error,
  ...choiceProps
}: SelectFieldProps<Value>) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = choiceProps.options.find(
    (option) => option.value === choiceProps.value
  )?.label;
  return (
    <FieldFrame label={label} error={error}>
      <Touchable
        aria-label={`${label}: ${selectedLabel ?? t('common.choose')}`}
        onPress={() => setIsOpen(true)}
        style={[
          styles.box,
          { backgroundColor: colors.surface, borderColor: error ? colors.error : colors.border },
        ]}
      >
        <Text color={selectedLabel ? 'text' : 'textMuted'} style={styles.value}>
          {selectedLabel ?? t('common.choose')}
        </Text>
        <Icon name="chevron-down" color="textMuted" />
      </Touchable>
      {isOpen && <ChoiceSheet title={label} onClose={() => setIsOpen(false)} {...choiceProps} />}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 54,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.control,
  },
  value: { flex: 1, fontFamily: fonts.medium, fontSize: 16 },
});
