import type { AppFeature } from '../../types/feature';
import { ProfileScreen } from './ProfileScreen';

export const profileFeature: AppFeature = {
  tab: {
    name: 'Profile',
    icon: 'account-circle-outline',
    activeIcon: 'account-circle',
    Screen: ProfileScreen,
  },
};
