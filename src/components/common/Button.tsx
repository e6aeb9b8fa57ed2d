import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { useIsOnline } from '../../services/connectivity';
import { MIN_TOUCH_SIZE, radii, spacing, useTheme, type ColorName } from '../../theme';
import type { IconName } from '../../types/icon';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { background: 'accent', foreground: 'onAccent' },
  secondary: { background: 'surfaceElevated', foreground: 'text' },
  destructive: { background: 'surfaceElevated', foreground: 'error' },
  link: { background: null, foreground: 'accent' },
  quiet: { background: null, foreground: 'textSecondary' },
} satisfies Record<string, { background: ColorName | null; foreground: ColorName }>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Disables the button while offline. Set it on every money action. */
  needsConnection?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button(props: ButtonProps) {
  const {
    label,
    onPress,
    variant = 'primary',
    icon,
    isLoading,
    isDisabled,
    needsConnection,
  } = props;
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const { background, foreground } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading || (needsConnection && !isOnline)}
      onPress={() => onPress()}
      style={[
        styles.button,
        background && [styles.filled, { backgroundColor: colors[background] }],
        props.style,
      ]}
    >
      {isLoading && <ActivityIndicator size={18} color={colors[foreground]} aria-hidden />}
      {icon && !isLoading && <Icon name={icon} size={background ? 20 : 17} color={foreground} />}
      <Text
        variant={background ? 'section' : 'label'}
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps {
  icon: IconName;
  /** For screen readers. */
  label: string;
  onPress: () => void;
  color?: ColorName;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({ icon, label, onPress, color, style }: IconButtonProps) {
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={[styles.iconButton, style]}>
      <Icon name={icon} size={24} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  filled: { minHeight: 54, padding: spacing.md, borderRadius: radii.control, gap: spacing.sm },
  label: { flexShrink: 1 },
  iconButton: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
