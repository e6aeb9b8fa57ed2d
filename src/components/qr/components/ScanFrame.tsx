import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../../theme';

const CORNERS =
  'M2 20V8a6 6 0 0 1 6-6h12M80 2h12a6 6 0 0 1 6 6v12M98 80v12a6 6 0 0 1-6 6H80M20 98H8a6 6 0 0 1-6-6V80';

export function ScanFrame() {
  const { colors } = useTheme();
  return (
    <Svg width={250} height={250} viewBox="0 0 100 100" aria-hidden>
      <Path
        d={CORNERS}
        fill="none"
        stroke={colors.accent}
        strokeWidth={1.8}
        strokeLinecap="round"
      />
    </Svg>
  );
}
