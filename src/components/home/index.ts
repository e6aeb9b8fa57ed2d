import type { AppFeature } from '../../types/feature';
import { HomeScreen } from './HomeScreen';

export const homeFeature: AppFeature = {
  tab: {
    name: 'Home',
    icon: 'home-variant-outline',
    activeIcon: 'home-variant',
    Screen: HomeScreen,
  },
};
