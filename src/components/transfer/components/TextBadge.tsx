import { StyleSheet, View } from 'react-native';
import { applyOpacity, radii, useTheme } from '../../../theme';
import { Text } from '../../common';

/** Initials or a step's number on a tinted circle, the size of a row's icon. */
export function TextBadge({ text }: { text: string }) {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      style={[styles.badge, { backgroundColor: applyOpacity(colors.accent, 0.16) }]}
    >
      <Text variant="label" color="accent" maxFontSizeMultiplier={1.2}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
