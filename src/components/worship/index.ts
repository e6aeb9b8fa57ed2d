import type { AppFeature } from '../../types/feature';
import { NextPrayerCard } from './components/NextPrayerCard';
import { ReminderEffect, SynchronizationEffect } from './components/WorshipEffects';
import { PrayerLocationScreen } from './PrayerLocationScreen';
import { PrayerSettingsScreen } from './PrayerSettingsScreen';
import { SurahListScreen } from './SurahListScreen';
import { SurahScreen } from './SurahScreen';
import { PublicWorshipScreen, WorshipTabScreen } from './WorshipScreen';
import { WorshipSourcesScreen } from './WorshipSourcesScreen';

export const worshipFeature: AppFeature = {
  tab: { name: 'Worship', icon: 'mosque-outline', activeIcon: 'mosque', Screen: WorshipTabScreen },
  publicScreens: {
    PublicWorship: PublicWorshipScreen,
    PrayerLocation: PrayerLocationScreen,
    PrayerSettings: PrayerSettingsScreen,
    SurahList: SurahListScreen,
    Surah: SurahScreen,
    WorshipSources: WorshipSourcesScreen,
  },
  welcomeLink: {
    icon: 'mosque-outline',
    labelKey: 'worship.publicLink',
    link: { screen: 'PublicWorship' },
  },
  HomeCard: NextPrayerCard,
  AppEffect: ReminderEffect,
  SessionEffect: SynchronizationEffect,
};
