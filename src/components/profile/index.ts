import type { AppFeature } from '../../types/feature';
import { LanguageEffect } from './components/LanguageEffect';
import { LicencesScreen } from './LicencesScreen';
import { PersonalDataScreen } from './PersonalDataScreen';
import { ProfileScreen } from './ProfileScreen';
import { SignedInDeviceScreen } from './SignedInDeviceScreen';

export const profileFeature: AppFeature = {
  tab: {
    name: 'Profile',
    icon: 'account-circle-outline',
    activeIcon: 'account-circle',
    Screen: ProfileScreen,
  },
  screens: {
    PersonalData: PersonalDataScreen,
    SignedInDevice: SignedInDeviceScreen,
    Licences: LicencesScreen,
  },
  SessionEffect: LanguageEffect,
};
