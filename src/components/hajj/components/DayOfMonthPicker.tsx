import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, radii, useTheme } from '../../../theme';
import { FieldFrame, Text, Touchable } from '../../common';

/** The days that every month has. */
const DAYS = Array.from({ length: 28 }, (_, index) => index + 1);

interface DayOfMonthPickerProps {
  value: number;
  onChange: (day: number) => void;
}

export function DayOfMonthPicker({ value, onChange }: DayOfMonthPickerProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <FieldFrame label={t('hajj.plan.day')}>
      <View role="radiogroup" style={[styles.grid, { backgroundColor: colors.surface }]}>
        {DAYS.map((day) => (
          <Touchable
            key={day}
            role="radio"
            aria-label={t('hajj.plan.everyMonth', { day })}
            aria-checked={day === value}
            onPress={() => onChange(day)}
            style={[styles.day, day === value && { backgroundColor: colors.accent }]}
          >
            <Text variant="label" color={day === value ? 'onAccent' : 'textSecondary'}>
              {day}
            </Text>
          </Touchable>
        ))}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: radii.control },
  day: {
    width: '14.28%',
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
});
