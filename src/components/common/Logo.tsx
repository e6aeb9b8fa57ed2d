import Svg, { Path, Polygon } from 'react-native-svg';
import { palettes } from '../../theme';

export const STAR_POINTS =
  '99,50 84.6,64.3 84.6,84.6 64.3,84.6 50,99 35.7,84.6 15.4,84.6 15.4,64.3 1,50 15.4,35.7 15.4,15.4 35.7,15.4 50,1 64.3,15.4 84.6,15.4 84.6,35.7';

export function Logo({ size }: { size: number }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      <Polygon points={STAR_POINTS} fill={palettes.dark.accent} />
      <Path
        d="M29 39l10 25 11-20 11 20 10-25"
        fill="none"
        stroke={palettes.dark.onAccent}
        strokeWidth={7}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
