import { StyleSheet, View } from 'react-native';
import { applyOpacity, radii, useTheme, type Tone } from '../../theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  /** For screen readers. */
  label: string;
  tone?: Tone;
}

export function ProgressBar({ progress, label, tone = 'accent' }: ProgressBarProps) {
  const { colors } = useTheme();
  const percentage = Math.round(Math.min(1, Math.max(0, progress)) * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.track, { backgroundColor: applyOpacity(colors.textMuted, 0.25) }]}
    >
      <View style={[styles.track, { width: `${percentage}%`, backgroundColor: colors[tone] }]} />
    </View>
  );
}

const styles = StyleSheet.create({ track: { height: 6, borderRadius: radii.pill } });
