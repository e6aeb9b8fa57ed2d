import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../../theme';

export const FRAMES = {
  card: {
    height: 84,
    position: 'back',
    outline: 'M9 13h82a4 4 0 0 1 4 4v50a4 4 0 0 1-4 4H9a4 4 0 0 1-4-4V17a4 4 0 0 1 4-4Z',
  },
  face: { height: 112, position: 'front', outline: 'M50 10a35 45 0 0 1 0 90a35 45 0 0 1 0-90Z' },
  page: {
    height: 130,
    position: 'back',
    outline: 'M9 6h82a2 2 0 0 1 2 2v114a2 2 0 0 1-2 2H9a2 2 0 0 1-2-2V8a2 2 0 0 1 2-2Z',
  },
} as const;

/** A frame's `height` is in hundredths of its width. */
export type FrameShape = keyof typeof FRAMES;

/** Dims the viewfinder outside the area where the subject belongs. */
export function CaptureFrame({ shape }: { shape: FrameShape }) {
  const { colors } = useTheme();
  const { height, outline } = FRAMES[shape];
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 0 100 ${height}`}
      style={StyleSheet.absoluteFill}
      aria-hidden
    >
      <Path
        d={`M-5-5h110v${height + 10}H-5Z${outline}`}
        fillRule="evenodd"
        fill={colors.scrim}
        opacity={0.55}
      />
      <Path d={outline} fill="none" stroke={colors.onHero} strokeWidth={0.7} />
    </Svg>
  );
}
