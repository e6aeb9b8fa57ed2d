import { FlashList, type ViewToken } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { spacing, useTheme } from '../../../theme';
import { Button, Column, HeroCard, Text } from '../../common';
import { useInitialScroll } from '../hooks/useInitialScroll';
import { formatSurahFacts } from '../utils/formatSurah';
import { BASMALAH, findSurah, hasBasmalahHeader, type Surah, type SurahText } from '../utils/quran';
import { ArabicText } from './ArabicText';
import { AyahRow } from './AyahRow';
import { AyahSkeleton } from './AyahSkeleton';

// An ayah counts once it has filled a tenth of the screen, or shown whole, for half a second.
const VIEWABILITY_CONFIG = { viewAreaCoveragePercentThreshold: 10, minimumViewTime: 500 };

/** Lets the last ayah scroll to the top, where it becomes the bookmark. */
const FOOTER_HEIGHT_RATIO = 0.78;

function SurahHeader({ surah }: { surah: Surah }) {
  const { t } = useTranslation();
  return (
    <HeroCard kind="worship" style={styles.header}>
      <Text variant="caption" color="onHeroMuted" align="center">
        {`${t('worship.quran.surah', { surahNumber: surah.number })} · ${formatSurahFacts(surah)}`}
      </Text>
      <ArabicText fontSize={26} align="center">
        {hasBasmalahHeader(surah) ? BASMALAH : surah.arabicName}
      </ArabicText>
    </HeroCard>
  );
}

function SurahFooter({ surah }: { surah: Surah }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const minHeight = useWindowDimensions().height * FOOTER_HEIGHT_RATIO;
  const nextSurah = findSurah(surah.number + 1);
  return (
    <Column gap="md" style={[styles.footer, { minHeight }]}>
      <Text variant="label" align="center">
        {t('worship.quran.end', { surahName: surah.name })}
      </Text>
      {nextSurah && (
        <Button
          variant="secondary"
          label={t('worship.quran.nextSurah', { surahName: nextSurah.name })}
          onPress={() => navigation.replace('Surah', { surahNumber: nextSurah.number })}
        />
      )}
      <Text variant="caption" color="textMuted" align="center">
        {t('worship.quran.translationCredit')}
      </Text>
    </Column>
  );
}

interface AyahListProps {
  surah: Surah;
  text: SurahText;
  initialAyahNumber: number;
  arabicFontSize: number;
  onAyahChange: (ayahNumber: number) => void;
}

/** Opens at `initialAyahNumber`, and then reports the first visible ayah. */
export function AyahList({
  surah,
  text,
  initialAyahNumber,
  arabicFontSize,
  onAyahChange,
}: AyahListProps) {
  const { colors } = useTheme();
  const { isPositioned, listProps } = useInitialScroll(initialAyahNumber - 1, () =>
    onAyahChange(initialAyahNumber)
  );
  const ayahNumbers = text.arabic.map((_, index) => index + 1);

  const reportFirstAyah = ({ viewableItems }: { viewableItems: ViewToken<number>[] }) => {
    if (isPositioned && viewableItems.length > 0) {
      onAyahChange(Math.min(...viewableItems.map(({ item }) => item)));
    }
  };

  return (
    <View testID="ayah-list" style={styles.list}>
      <FlashList
        {...listProps}
        data={ayahNumbers}
        keyExtractor={String}
        tabIndex={0}
        renderItem={({ item }) => (
          <>
            <AyahRow
              surahNumber={surah.number}
              ayahNumber={item}
              text={text}
              arabicFontSize={arabicFontSize}
            />
            {/* Part of the last row, because `scrollToIndex` does not scroll into a list's footer. */}
            {item === surah.ayahCount && <SurahFooter surah={surah} />}
          </>
        )}
        viewabilityConfig={VIEWABILITY_CONFIG}
        onViewableItemsChanged={reportFirstAyah}
        ListHeaderComponent={<SurahHeader surah={surah} />}
        contentContainerStyle={styles.content}
      />
      {!isPositioned && (
        <View
          testID="layout-cover"
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }]}
        >
          <AyahSkeleton />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { paddingHorizontal: spacing.gutter },
  header: { paddingTop: spacing.md, paddingBottom: 0, paddingHorizontal: spacing.md },
  footer: { paddingTop: spacing.xl },
});
