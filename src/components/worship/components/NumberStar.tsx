import { StyleSheet, View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';
import { useTheme } from '../../../theme';
import { STAR_POINTS, Text } from '../../common';

const SIZE = 38;

export function NumberStar({ number, isHighlighted }: { number: number; isHighlighted?: boolean }) {
  const { colors } = useTheme();
  return (
    <View style={styles.star}>
      <Svg width={SIZE} height={SIZE} viewBox="-2 -2 104 104" style={StyleSheet.absoluteFill}>
        <Polygon
          points={STAR_POINTS}
          fill="none"
          stroke={isHighlighted ? colors.accent : colors.textMuted}
          strokeWidth={3}
        />
      </Svg>
      <Text variant="captionStrong" maxFontSizeMultiplier={1.1}>
        {number}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  star: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
});
