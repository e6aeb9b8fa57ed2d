import type { ReactNode } from 'react';
import { Amount, Column, HeroCard, Text } from '../../common';
import type { Product } from '../types';
import { PRODUCT_STYLES } from '../utils/products';

interface FigureCardProps {
  product: Product;
  label: string;
  amount: number;
  children?: ReactNode;
}

/** A screen's dominant figure, in its product's colour. */
export function FigureCard({ product, label, amount, children }: FigureCardProps) {
  return (
    <HeroCard kind={PRODUCT_STYLES[product].tone === 'gold' ? 'gold' : 'banking'}>
      <Column gap="sm">
        <Column>
          <Text color="textSecondary">{label}</Text>
          <Amount value={amount} />
        </Column>
        {children}
      </Column>
    </HeroCard>
  );
}
