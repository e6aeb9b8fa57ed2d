import { pickText } from '../../../i18n';
import type { BillItem } from '../types';

export function getItemTitle({ name, period }: Pick<BillItem, 'name' | 'period'>): string {
  return period ? `${pickText(name)} ${period}` : pickText(name);
}
