import type { Tone } from '../../../theme';
import type { IconName } from '../../../types/icon';
import type { ApplicationStatus } from '../types';

export const STATUS_STYLES: Record<ApplicationStatus, { icon: IconName; tone: Tone }> = {
  submitted: { icon: 'send-outline', tone: 'accent' },
  reviewing: { icon: 'clock-outline', tone: 'warning' },
  approved: { icon: 'check', tone: 'success' },
  rejected: { icon: 'close', tone: 'error' },
  disbursed: { icon: 'check-all', tone: 'success' },
  cancelled: { icon: 'cancel', tone: 'textMuted' },
  expired: { icon: 'timer-off-outline', tone: 'textMuted' },
};
