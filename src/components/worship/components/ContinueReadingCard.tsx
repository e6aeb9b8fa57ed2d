import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { Card, ListRow } from '../../common';
import { findSurah } from '../utils/quran';
import { useWorshipStore } from '../worshipStore';

/** Renders nothing without a bookmark. */
export function ContinueReadingCard() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const bookmark = useWorshipStore((state) => state.quranBookmark);
  if (!bookmark) {
    return null;
  }
  const { surah: surahNumber, ayah: ayahNumber } = bookmark;
  return (
    <Card isList>
      <ListRow
        icon="bookmark"
        title={t('worship.quran.continue')}
        subtitle={t('worship.quran.position', {
          surahName: findSurah(surahNumber)?.name,
          ayahNumber,
        })}
        onPress={() => navigation.navigate('Surah', { surahNumber, ayahNumber })}
      />
    </Card>
  );
}
