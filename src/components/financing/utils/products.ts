import type { TFunction } from 'i18next';
import type { Tone } from '../../../theme';
import type { IconName } from '../../../types/icon';
import type { Product } from '../types';

export const PRODUCT_STYLES: Record<Product, { icon: IconName; tone: Tone }> = {
  gold_pawn: { icon: 'safe-square-outline', tone: 'gold' },
  gold_instalment: { icon: 'gold', tone: 'gold' },
  multipurpose: { icon: 'hand-coin-outline', tone: 'accent' },
  vehicle: { icon: 'car-outline', tone: 'success' },
};

export const FORM_SCREENS = {
  gold_pawn: 'GoldPawn',
  gold_instalment: 'GoldInstalment',
  multipurpose: 'MultipurposeFinancing',
  vehicle: 'VehicleFinancing',
} as const;

export function getProductTitle(product: Product, grams: string | null, t: TFunction): string {
  const name = t(`financing.products.${product}`);
  return grams ? t('financing.productWithGrams', { product: name, grams }) : name;
}
