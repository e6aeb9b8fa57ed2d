import { useWindowDimensions } from 'react-native';
import { fonts, typography, type ColorName } from '../../theme';
import { groupThousands } from '../../utils/formatNumbers';
import { Text } from './Text';

// The most that surrounds an amount: a card's padding inside the screen's gutters.
const HORIZONTAL_MARGIN = 100;
const CHARACTER_WIDTH_RATIO = 0.58;

interface AmountProps {
  /** Null shows dots in place of the figure. */
  value: number | null;
  size?: number;
  color?: ColorName;
  align?: 'left' | 'center';
}

/** A screen's dominant rupiah figure. It shrinks to stay on one line. */
export function Amount({ value, size = typography.amount.fontSize, color, align }: AmountProps) {
  const { width } = useWindowDimensions();
  const figure = value === null ? '••••••••' : groupThousands(Math.abs(value));
  const fittingSize = (width - HORIZONTAL_MARGIN) / ((figure.length + 1.5) * CHARACTER_WIDTH_RATIO);
  const fontSize = Math.min(size, fittingSize);
  return (
    <Text
      variant="amount"
      color={color}
      align={align}
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={1.3}
      style={{ fontSize, lineHeight: size * 1.28 }}
    >
      <Text
        color={color ?? 'textSecondary'}
        maxFontSizeMultiplier={1.3}
        style={{ fontFamily: fonts.semiBold, fontSize: fontSize / 2, lineHeight: size * 1.28 }}
      >
        {value !== null && value < 0 ? '−Rp ' : 'Rp '}
      </Text>
      {figure}
    </Text>
  );
}
