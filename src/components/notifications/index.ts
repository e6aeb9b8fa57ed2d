import type { AppFeature } from '../../types/feature';
import { InboxBell } from './components/InboxBell';
import { PushBanner } from './components/PushBanner';
import { InboxScreen } from './InboxScreen';
import { NotificationSettingsScreen } from './NotificationSettingsScreen';

export const notificationsFeature: AppFeature = {
  screens: { Inbox: InboxScreen, NotificationSettings: NotificationSettingsScreen },
  HomeHeaderAction: InboxBell,
  profileLinks: [
    {
      icon: 'bell-outline',
      labelKey: 'notifications.settings.title',
      link: { screen: 'NotificationSettings' },
    },
  ],
  SessionEffect: PushBanner,
};
