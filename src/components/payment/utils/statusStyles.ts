import type { Transaction } from '../../../services/api';
import type { Tone } from '../../../theme';
import type { IconName } from '../../../types/icon';

export const STATUS_STYLES: Record<Transaction['status'], { icon: IconName; tone: Tone }> = {
  success: { icon: 'check-bold', tone: 'success' },
  pending: { icon: 'clock-outline', tone: 'warning' },
  failed: { icon: 'close', tone: 'error' },
  reversed: { icon: 'undo-variant', tone: 'textMuted' },
};
