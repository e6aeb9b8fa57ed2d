import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { getLanguage } from '../../i18n';
import { spacing } from '../../theme';
import { ListRow, Screen } from '../common';
import { ArabicText } from './components/ArabicText';
import { ContinueReadingCard } from './components/ContinueReadingCard';
import { NumberStar } from './components/NumberStar';
import { SearchList } from './components/SearchList';
import { formatSurahFacts } from './utils/formatSurah';
import { searchSurahs, type SurahMatch } from './utils/quran';

function SurahRow({ surah, ayahNumber }: SurahMatch) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const ayahCountText = t('worship.quran.ayahCount', { ayahCount: surah.ayahCount });
  return (
    <ListRow
      leading={<NumberStar number={surah.number} />}
      title={
        ayahNumber ? t('worship.quran.position', { surahName: surah.name, ayahNumber }) : surah.name
      }
      subtitle={
        getLanguage() === 'id'
          ? `${surah.indonesianMeaning} · ${ayahCountText}`
          : formatSurahFacts(surah)
      }
      trailing={
        <View aria-hidden style={styles.arabicName}>
          <ArabicText fontSize={20}>{surah.arabicName}</ArabicText>
        </View>
      }
      onPress={() => navigation.navigate('Surah', { surahNumber: surah.number, ayahNumber })}
    />
  );
}

export function SurahListScreen() {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  return (
    <Screen title={t('worship.quran.title')} layout="fill">
      <SearchList
        placeholder={t('worship.quran.search')}
        query={query}
        onQueryChange={setQuery}
        data={searchSurahs(query)}
        keyExtractor={({ surah }) => String(surah.number)}
        renderItem={({ item }) => <SurahRow {...item} />}
        ListHeaderComponent={query ? null : <ContinueReadingCard />}
        empty={{ title: t('worship.quran.emptyTitle'), text: t('worship.quran.emptyText') }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ arabicName: { marginVertical: -spacing.sm } });
