import type { Tone } from '../../../theme';
import type { IconName } from '../../../types/icon';
import type { BillerCategory } from '../types';

export const CATEGORY_STYLES: Record<BillerCategory, { icon: IconName; tone: Tone }> = {
  education: { icon: 'school-outline', tone: 'accent' },
  electricity_token: { icon: 'flash-outline', tone: 'gold' },
  ewallet: { icon: 'wallet-outline', tone: 'success' },
  electricity_bill: { icon: 'lightbulb-outline', tone: 'gold' },
  airtime: { icon: 'cellphone', tone: 'accent' },
  data: { icon: 'signal', tone: 'accent' },
  water: { icon: 'water-outline', tone: 'accent' },
  bpjs: { icon: 'heart-pulse', tone: 'success' },
  internet: { icon: 'wifi', tone: 'accent' },
};
