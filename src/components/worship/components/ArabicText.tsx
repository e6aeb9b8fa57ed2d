import { Text as NativeText, useWindowDimensions } from 'react-native';
import { fonts, useTheme } from '../../../theme';

// The font's marks reach 1.74 em above the baseline and 1.01 em below it.
const LINE_HEIGHT_EM = 2.2;
const VERTICAL_PADDING_EM = 0.4;
const HORIZONTAL_PADDING_EM = 0.15;
const MAX_FONT_SCALE = 1.5;

interface ArabicTextProps {
  fontSize: number;
  align?: 'center' | 'right';
  children: string;
}

/** Applies the system's font scale itself, because React Native does not scale padding. */
export function ArabicText({ fontSize, align = 'right', children }: ArabicTextProps) {
  const { colors } = useTheme();
  const scaledSize = fontSize * Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  return (
    <NativeText
      allowFontScaling={false}
      accessibilityLanguage="ar"
      style={{
        color: colors.text,
        fontFamily: fonts.arabic,
        fontSize: scaledSize,
        lineHeight: scaledSize * LINE_HEIGHT_EM,
        paddingVertical: scaledSize * VERTICAL_PADDING_EM,
        paddingHorizontal: scaledSize * HORIZONTAL_PADDING_EM,
        textAlign: align,
        writingDirection: 'rtl',
      }}
    >
      {children}
    </NativeText>
  );
}
