import type { Schemas } from '../../../services/api';
import type { Tone } from '../../../theme';
import type { IconName } from '../../../types/icon';

export const CATEGORY_STYLES: Record<
  Schemas['NotificationCategory'],
  { icon: IconName; tone: Tone }
> = {
  transaction: { icon: 'swap-vertical', tone: 'success' },
  reminder: { icon: 'calendar-clock-outline', tone: 'gold' },
  application: { icon: 'message-text-outline', tone: 'accent' },
  security: { icon: 'shield-lock-outline', tone: 'warning' },
};
