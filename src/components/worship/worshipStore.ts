import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { Schemas } from '../../services/api';
import { getCurrentTime } from '../../services/clock';

export type PrayerSetting = Schemas['PrayerSettingData'];
type QuranBookmark = Schemas['QuranBookmarkData'];

interface WorshipState {
  prayerSetting: PrayerSetting;
  quranBookmark: QuranBookmark | null;
  isPrayerSettingUnsent: boolean;
  isQuranBookmarkUnsent: boolean;
  arabicFontSize: number;
}

export const DEFAULT_ARABIC_FONT_SIZE = 30;

export const DEFAULT_PRAYER_SETTING: PrayerSetting = {
  method: 'automatic',
  city: null,
  lat: null,
  lng: null,
  reminders: { fajr: false, dhuhr: false, asr: false, maghrib: false, isha: false },
  hijriOffsetDays: 0,
  updatedAt: new Date(0).toISOString(),
};

/** What is not persisted. Nothing may act on the stored state until `isLoaded`. */
export const useWorshipStatus = create(() => ({ isLoaded: false, hasSchedulingFailed: false }));

/** Belongs to the device, so that it works signed out and survives a sign-out. */
export const useWorshipStore = create<WorshipState>()(
  persist(
    (): WorshipState => ({
      prayerSetting: DEFAULT_PRAYER_SETTING,
      quranBookmark: null,
      isPrayerSettingUnsent: false,
      isQuranBookmarkUnsent: false,
      arabicFontSize: DEFAULT_ARABIC_FONT_SIZE,
    }),
    {
      name: 'worship',
      storage: createJSONStorage(() => AsyncStorage),
      onRehydrateStorage: () => () => useWorshipStatus.setState({ isLoaded: true }),
    }
  )
);

export function usePrayerSetting(): PrayerSetting {
  return useWorshipStore((state) => state.prayerSetting);
}

function createTimestamp(): string {
  return new Date(getCurrentTime()).toISOString();
}

export function changePrayerSetting(change: Partial<PrayerSetting>): void {
  useWorshipStore.setState(({ prayerSetting }) => ({
    prayerSetting: { ...prayerSetting, ...change, updatedAt: createTimestamp() },
    isPrayerSettingUnsent: true,
  }));
}

export function saveBookmark(surah: number, ayah: number): void {
  const { quranBookmark } = useWorshipStore.getState();
  if (quranBookmark?.surah !== surah || quranBookmark.ayah !== ayah) {
    useWorshipStore.setState({
      quranBookmark: { surah, ayah, updatedAt: createTimestamp() },
      isQuranBookmarkUnsent: true,
    });
  }
}
