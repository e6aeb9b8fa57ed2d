import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export type Language = 'id' | 'en';
type ThemePreference = 'dark' | 'light' | 'system';

interface Preferences {
  /** Null follows the device. */
  language: Language | null;
  theme: ThemePreference;
}

/** Choices that belong to the device and so survive a sign-out. */
export const usePreferences = create<Preferences>()(
  persist((): Preferences => ({ language: null, theme: 'dark' }), {
    name: 'preferences',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  })
);
