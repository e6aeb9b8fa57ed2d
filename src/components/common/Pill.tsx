import { StyleSheet } from 'react-native';
import { applyOpacity, radii, spacing, useTheme, type Tone } from '../../theme';
import type { IconName } from '../../types/icon';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface PillProps {
  label: string;
  tone?: Tone | 'onHero';
  icon?: IconName;
  onPress?: () => void;
}

export function Pill({ label, tone = 'accent', icon, onPress }: PillProps) {
  const { colors } = useTheme();
  const pill = (
    <Row
      gap="xs"
      style={[styles.pill, styles.shrinking, { backgroundColor: applyOpacity(colors[tone], 0.13) }]}
    >
      {icon && <Icon name={icon} size={14} color={tone} />}
      <Text variant="captionStrong" color={tone} numberOfLines={1} style={styles.shrinking}>
        {label}
      </Text>
    </Row>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()} style={[styles.target, styles.shrinking]}>
      {pill}
    </Touchable>
  ) : (
    pill
  );
}

const styles = StyleSheet.create({
  pill: { paddingHorizontal: 10, paddingVertical: spacing.xs, borderRadius: radii.pill },
  shrinking: { flexShrink: 1 },
  target: { paddingVertical: spacing.md, marginVertical: -spacing.md },
});
