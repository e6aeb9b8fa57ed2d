import type { TFunction } from 'i18next';
import type { Schemas } from '../../services/api';
import type { Tone } from '../../theme';
import type { IconName } from '../../types/icon';
import type { DetailItem } from '../../types/presentation';
import { formatRupiah } from '../../utils/formatNumbers';

export type Product = keyof Schemas['HoldingsValuation'];

export const PRODUCT_STYLES = {
  gold: { icon: 'gold', tone: 'gold' },
  bonds: { icon: 'bank-outline', tone: 'accent' },
  deposits: { icon: 'safe', tone: 'success' },
  funds: { icon: 'chart-donut', tone: 'warning' },
} as const satisfies Record<Product, { icon: IconName; tone: Tone }>;

export function formatTenor(monthCount: number, t: TFunction): string {
  return monthCount === 1 ? t('invest.oneMonth') : t('invest.months', { monthCount });
}

export function getIncomeRows(
  grossLabel: string,
  { gross, tax }: Schemas['TaxedIncome'],
  t: TFunction
): DetailItem[] {
  const taxRows = tax ? [{ label: t('invest.tax'), value: formatRupiah(-tax) }] : [];
  return [{ label: grossLabel, value: formatRupiah(gross) }, ...taxRows];
}
