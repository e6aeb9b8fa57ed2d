import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { RootScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';
import { ErrorState, IconButton, Screen, SkeletonRows } from '../common';
import { AyahList } from './components/AyahList';
import { GoToAyahForm } from './components/GoToAyahForm';
import { TextSizeSheet } from './components/TextSizeSheet';
import { findSurah, loadSurahText } from './utils/quran';
import { useWorshipStore } from './worshipStore';

export function SurahScreen({ route: { params } }: RootScreenProps<'Surah'>) {
  const { t } = useTranslation();
  const surah = findSurah(params.surahNumber)!;
  const arabicFontSize = useWorshipStore((state) => state.arabicFontSize);
  const [openControl, setOpenControl] = useState<'ayah' | 'textSize' | null>(null);
  // A new `listKey` mounts the list afresh at `ayahNumber`, with no row heights left from before.
  const [start, setStart] = useState({ ayahNumber: params.ayahNumber ?? 1, listKey: 0 });
  const textQuery = useQuery({
    queryKey: ['surahText', surah.number],
    queryFn: () => loadSurahText(surah),
    networkMode: 'always',
    staleTime: Infinity,
    refetchOnReconnect: false,
  });

  const openAyah = (ayahNumber: number) => {
    setStart({ ayahNumber, listKey: start.listKey + 1 });
    setOpenControl(null);
  };
  const saveFontSize = (fontSize: number) => {
    const { quranBookmark } = useWorshipStore.getState();
    useWorshipStore.setState({ arabicFontSize: fontSize });
    openAyah(quranBookmark?.surah === surah.number ? quranBookmark.ayah : start.ayahNumber);
  };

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
          key={start.listKey}
          surah={surah}
          text={textQuery.data}
          initialAyahNumber={start.ayahNumber}
          arabicFontSize={arabicFontSize}
        />
      ) : (
        <View style={styles.placeholder}>
          {textQuery.isError ? (
            <ErrorState error={textQuery.error} onRetry={textQuery.refetch} />
          ) : (
            <SkeletonRows />
          )}
        </View>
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

const styles = StyleSheet.create({ placeholder: { paddingHorizontal: spacing.gutter } });
