import i18next from 'i18next';
import type { Surah } from './quran';

export function formatSurahFacts({ ayahCount, isMeccan }: Surah): string {
  const origin = i18next.t(isMeccan ? 'worship.quran.meccan' : 'worship.quran.medinan');
  return `${i18next.t('worship.quran.ayahCount', { ayahCount })} · ${origin}`;
}
