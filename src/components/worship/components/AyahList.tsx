import { FlashList, type ViewToken } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { spacing } from '../../../theme';
import { Button, Column, HeroCard, Row, Text } from '../../common';
import { formatSurahFacts } from '../utils/formatSurah';
import { BASMALAH, findSurah, hasBasmalahHeader, type Surah, type SurahText } from '../utils/quran';
import { saveBookmark } from '../worshipStore';
import { ArabicText } from './ArabicText';
import { AyahRow } from './AyahRow';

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
  firstAyahNumber: number;
  arabicFontSize: number;
  onOpenAyah: (ayahNumber: number) => void;
}

function EarlierAyatLinks({
  firstAyahNumber,
  onOpenAyah,
}: Pick<AyahListProps, 'firstAyahNumber' | 'onOpenAyah'>) {
  const { t } = useTranslation();
  return (
    <Row justify="space-between" style={styles.links}>
      <Button
        variant="link"
        icon="chevron-up"
        label={t('worship.quran.previousAyah')}
        onPress={() => onOpenAyah(firstAyahNumber - 1)}
      />
      <Button
        variant="quiet"
        icon="chevron-double-up"
        label={t('worship.quran.surahStart')}
        onPress={() => onOpenAyah(1)}
      />
    </Row>
  );
}

/**
 * Lists the surah from `firstAyahNumber` and saves the first visible ayah as the bookmark.
 * It does not use `initialScrollIndex`, which estimates the heights of earlier rows and, on a
 * slow device, settles several ayat away.
 */
export function AyahList({
  surah,
  text,
  firstAyahNumber,
  arabicFontSize,
  onOpenAyah,
}: AyahListProps) {
  const ayahNumbers = text.arabic.map((_, index) => index + 1).slice(firstAyahNumber - 1);
  const saveFirstAyah = ({ viewableItems }: { viewableItems: ViewToken<number>[] }) => {
    if (viewableItems.length > 0) {
      saveBookmark(surah.number, Math.min(...viewableItems.map(({ item }) => item)));
    }
  };
  return (
    <FlashList
      data={ayahNumbers}
      keyExtractor={String}
      renderItem={({ item }) => (
        <AyahRow
          surahNumber={surah.number}
          ayahNumber={item}
          text={text}
          arabicFontSize={arabicFontSize}
        />
      )}
      viewabilityConfig={VIEWABILITY_CONFIG}
      onViewableItemsChanged={saveFirstAyah}
      ListHeaderComponent={
        firstAyahNumber === 1 ? (
          <SurahHeader surah={surah} />
        ) : (
          <EarlierAyatLinks firstAyahNumber={firstAyahNumber} onOpenAyah={onOpenAyah} />
        )
      }
      ListFooterComponent={<SurahFooter surah={surah} />}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter },
  header: { paddingTop: spacing.md, paddingBottom: 0, paddingHorizontal: spacing.md },
  links: { flexWrap: 'wrap', rowGap: 0 },
  footer: { paddingTop: spacing.xl },
});
