import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { RootScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';
import { ErrorState, IconButton, Screen } from '../common';
import { AyahList } from './components/AyahList';
import { AyahSkeleton } from './components/AyahSkeleton';
import { GoToAyahForm } from './components/GoToAyahForm';
import { TextSizeSheet } from './components/TextSizeSheet';
import { findSurah, loadSurahText } from './utils/quran';
import { saveBookmark, useWorshipStore } from './worshipStore';

export function SurahScreen({ route: { params } }: RootScreenProps<'Surah'>) {
  const { t, i18n } = useTranslation();
  const surah = findSurah(params.surahNumber)!;
  const arabicFontSize = useWorshipStore((state) => state.arabicFontSize);
  const [openControl, setOpenControl] = useState<'ayah' | 'textSize' | null>(null);
  const [ayahNumber, setAyahNumber] = useState(params.ayahNumber ?? 1);
  const [jumpCount, setJumpCount] = useState(0);
  const { width, fontScale } = useWindowDimensions();
  // Whatever changes the rows' heights mounts the list afresh at `ayahNumber`.
  const listKey = [jumpCount, arabicFontSize, width, fontScale, i18n.language].join();
  const textQuery = useQuery({
    queryKey: ['surahText', surah.number],
    queryFn: () => loadSurahText(surah),
    networkMode: 'always',
    staleTime: Infinity,
    refetchOnReconnect: false,
  });

  const markAyah = (newAyahNumber: number) => {
    setAyahNumber(newAyahNumber);
    saveBookmark(surah.number, newAyahNumber);
  };
  const openAyah = (newAyahNumber: number) => {
    setAyahNumber(newAyahNumber);
    setJumpCount(jumpCount + 1);
    setOpenControl(null);
  };
  const saveFontSize = (fontSize: number) => {
    useWorshipStore.setState({ arabicFontSize: fontSize });
    setOpenControl(null);
  };

  const placeholder = textQuery.isError ? (
    <View style={styles.error}>
      <ErrorState error={textQuery.error} onRetry={textQuery.refetch} />
    </View>
  ) : (
    <AyahSkeleton />
  );
  const headerAction = (
    <>
      <IconButton
        icon="magnify"
        label={t('worship.quran.goToAyah')}
        color={openControl === 'ayah' ? 'accent' : 'text'}
        onPress={() => setOpenControl(openControl === 'ayah' ? null : 'ayah')}
      />
      <IconButton
        icon="format-size"
        label={t('worship.quran.textSize')}
        onPress={() => setOpenControl('textSize')}
      />
    </>
  );
  return (
    <Screen title={surah.name} layout="fill" headerAction={headerAction}>
      {openControl === 'ayah' && <GoToAyahForm ayahCount={surah.ayahCount} onSubmit={openAyah} />}
      {textQuery.data ? (
        <AyahList
          key={listKey}
          surah={surah}
          text={textQuery.data}
          initialAyahNumber={ayahNumber}
          onAyahChange={markAyah}
          arabicFontSize={arabicFontSize}
        />
      ) : (
        placeholder
      )}
      {openControl === 'textSize' && (
        <TextSizeSheet
          fontSize={arabicFontSize}
          onSave={saveFontSize}
          onClose={() => setOpenControl(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ error: { paddingHorizontal: spacing.gutter } });
