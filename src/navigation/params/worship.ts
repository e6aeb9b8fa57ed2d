export type WorshipParamList = {
  PublicWorship: undefined;
  PrayerLocation: undefined;
  PrayerSettings: undefined;
  WorshipSources: undefined;
  SurahList: undefined;
  Surah: { surahNumber: number; ayahNumber?: number };
};
