import { StyleSheet, View, type FlexAlignType, type ViewProps, type ViewStyle } from 'react-native';
import { radii, spacing, useTheme, type ColorName } from '../../theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing;
  align?: FlexAlignType;
  justify?: ViewStyle['justifyContent'];
  /** Takes the space that its siblings leave. */
  isFlexible?: boolean;
}

export function Column({ gap, align, justify, isFlexible, style, ...props }: StackProps) {
  const layout = { gap: gap && spacing[gap], alignItems: align, justifyContent: justify };
  return <View style={[layout, isFlexible && styles.flexible, style]} {...props} />;
}

interface RowProps extends StackProps {
  /** Moves a child that does not fit onto the next line, with no gap between the lines. */
  isWrapping?: boolean;
}

export function Row({ gap = 'md', align = 'center', isWrapping, style, ...props }: RowProps) {
  const rowStyle = [
    styles.row,
    isWrapping && [styles.wrapping, { columnGap: spacing[gap] }],
    style,
  ];
  return <Column gap={isWrapping ? undefined : gap} align={align} style={rowStyle} {...props} />;
}

interface CardProps extends StackProps {
  /** Use `background` for a card that lies on a sheet or on another card. */
  color?: ColorName;
  /** Leaves the vertical padding to the rows inside. */
  isList?: boolean;
}

export function Card({ color = 'surface', isList, style, ...props }: CardProps) {
  const backgroundColor = useTheme().colors[color];
  return (
    <Column
      style={[styles.card, isList && styles.listCard, { backgroundColor }, style]}
      {...props}
    />
  );
}

export function Divider() {
  const { colors } = useTheme();
  return <View style={[styles.divider, { backgroundColor: colors.border }]} />;
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  row: { flexDirection: 'row' },
  wrapping: { flexWrap: 'wrap' },
  card: { padding: spacing.lg, borderRadius: radii.card },
  listCard: { paddingVertical: spacing.xs },
  divider: { height: 1 },
});
