import { useId, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Defs, LinearGradient, Pattern, Polygon, Rect, Stop } from 'react-native-svg';
import {
  DarkSurfaceContext,
  heroGradients,
  palettes,
  radii,
  spacing,
  type HeroKind,
} from '../../theme';
import { STAR_POINTS } from './Logo';

const TILE_SIZE = 56;
const STAR_STROKE = { fill: 'none', stroke: palettes.dark.onHero, strokeOpacity: 0.11 };

const GRADIENT_AXES = {
  left: { fill: { x1: 0, y1: 0, x2: 1, y2: 0 }, fade: { x1: 0.85, y1: 0, x2: 0.1, y2: 0 } },
  bottom: { fill: { x1: 0, y1: 0, x2: 0, y2: 0.62 }, fade: { x1: 0, y1: 0, x2: 0, y2: 0.62 } },
};

interface StarBackdropProps {
  startColor: string;
  endColor: string;
  /** The pattern fades out towards the left of a card, or towards the bottom of a screen. */
  fade: 'left' | 'bottom';
}

/** A gradient with the eight-point star pattern, filling its parent. */
export function StarBackdrop({ startColor, endColor, fade }: StarBackdropProps) {
  const id = useId().replace(/\W/g, '');
  const [patternedColor, plainColor] =
    fade === 'bottom' ? [startColor, endColor] : [endColor, startColor];
  return (
    <View style={StyleSheet.absoluteFill} aria-hidden>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={`${id}fill`} {...GRADIENT_AXES[fade].fill}>
            <Stop offset={0} stopColor={startColor} />
            <Stop offset={1} stopColor={endColor} />
          </LinearGradient>
          <LinearGradient id={`${id}fade`} {...GRADIENT_AXES[fade].fade}>
            <Stop offset={0} stopColor={patternedColor} stopOpacity={0} />
            <Stop offset={1} stopColor={plainColor} stopOpacity={1} />
          </LinearGradient>
          <Pattern
            id={`${id}stars`}
            width={TILE_SIZE}
            height={TILE_SIZE}
            patternUnits="userSpaceOnUse"
          >
            <Polygon
              points={STAR_POINTS}
              transform="scale(0.56)"
              strokeWidth={1.8}
              {...STAR_STROKE}
            />
            <Polygon
              points={STAR_POINTS}
              transform="translate(17 17) scale(0.22)"
              strokeWidth={4}
              {...STAR_STROKE}
            />
          </Pattern>
        </Defs>
        {['fill', 'stars', 'fade'].map((layer) => (
          <Rect key={layer} width="100%" height="100%" fill={`url(#${id}${layer})`} />
        ))}
      </Svg>
    </View>
  );
}

interface HeroCardProps {
  kind?: HeroKind;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Dark in both themes, so its children get the dark theme's colours. */
export function HeroCard({ kind = 'banking', style, children }: HeroCardProps) {
  const [startColor, endColor] = heroGradients[kind];
  return (
    <View style={[styles.card, { backgroundColor: startColor }, style]}>
      <StarBackdrop startColor={startColor} endColor={endColor} fade="left" />
      <DarkSurfaceContext value>{children}</DarkSurfaceContext>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.gutter, borderRadius: radii.hero, overflow: 'hidden' },
});
