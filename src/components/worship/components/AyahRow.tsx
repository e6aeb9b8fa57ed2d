import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getLanguage } from '../../../i18n';
import { spacing } from '../../../theme';
import { Divider, Pill, Row, Text } from '../../common';
import { raiseFootnoteMarkers, type SurahText } from '../utils/quran';
import { useWorshipStore } from '../worshipStore';
import { ArabicText } from './ArabicText';
import { NumberStar } from './NumberStar';

interface AyahRowProps {
  surahNumber: number;
  ayahNumber: number;
  text: SurahText;
  arabicFontSize: number;
}

export function AyahRow({ surahNumber, ayahNumber, text, arabicFontSize }: AyahRowProps) {
  const { t } = useTranslation();
  const language = getLanguage();
  const isBookmarked = useWorshipStore(
    ({ quranBookmark }) => quranBookmark?.surah === surahNumber && quranBookmark.ayah === ayahNumber
  );
  const fontSize = Math.round(7 + arabicFontSize / 4);
  return (
    <View testID="ayah">
      <Row
        accessible
        role="heading"
        aria-label={t('worship.quran.ayah', { ayahNumber })}
        style={styles.heading}
      >
        <NumberStar number={ayahNumber} isHighlighted={isBookmarked} />
        {isBookmarked && <Pill icon="bookmark" label={t('worship.quran.lastRead')} />}
      </Row>
      <ArabicText fontSize={arabicFontSize}>{text.arabic[ayahNumber - 1]!}</ArabicText>
      <Text
        color="textSecondary"
        style={[styles.translation, { fontSize, lineHeight: fontSize * 1.55 }]}
      >
        {raiseFootnoteMarkers(text[language][ayahNumber - 1]!, language)}
      </Text>
      <Divider />
    </View>
  );
}

const styles = StyleSheet.create({
  // A fixed height, so that the bookmark moves no row.
  heading: { height: 50, paddingTop: spacing.md },
  translation: { paddingBottom: spacing.lg },
});
