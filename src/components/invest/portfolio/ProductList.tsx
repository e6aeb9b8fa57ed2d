import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import type { Schemas } from '../../../services/api';
import { radii, spacing, useTheme } from '../../../theme';
import { formatGrams, formatRupiah } from '../../../utils/formatNumbers';
import { Card, ListRow, Row } from '../../common';
import { PRODUCT_STYLES, type Product } from '../products';

type Portfolio = Schemas['PortfolioResponse'];

const PRODUCT_SCREENS = {
  gold: 'Gold',
  bonds: 'Bonds',
  deposits: 'Deposits',
  funds: 'Funds',
} as const;
const PRODUCTS = Object.keys(PRODUCT_SCREENS) as Product[];

function describeProduct(
  product: Product,
  { products, openSeriesCount }: Portfolio,
  t: TFunction
): string {
  const { gold, deposits, funds } = products;
  const descriptions = {
    gold: gold.value > 0 && formatGrams(gold.grams),
    bonds: openSeriesCount > 0 && t('invest.bonds.openCount', { seriesCount: openSeriesCount }),
    deposits:
      deposits.nextMaturityDate &&
      t('invest.deposits.maturesOn', { date: deposits.nextMaturityDate }),
    funds: funds.fundCount > 0 && t('invest.funds.heldCount', { fundCount: funds.fundCount }),
  };
  return descriptions[product] || t(`invest.${product}.teaser`);
}

/** The split by product, as a bar and as rows that open each product. */
export function ProductList({ portfolio }: { portfolio: Portfolio }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const getValue = (product: Product) => portfolio.products[product].value;
  return (
    <Card isList>
      {portfolio.total.value > 0 && (
        <Row gap="xs" aria-hidden style={styles.bar}>
          {PRODUCTS.filter(getValue).map((product) => (
            <View
              key={product}
              style={[
                styles.segment,
                {
                  flexGrow: (100 * getValue(product)) / portfolio.total.value,
                  backgroundColor: colors[PRODUCT_STYLES[product].tone],
                },
              ]}
            />
          ))}
        </Row>
      )}
      {PRODUCTS.map((product) => (
        <ListRow
          key={product}
          {...PRODUCT_STYLES[product]}
          title={t(`invest.${product}.title`)}
          subtitle={describeProduct(product, portfolio, t)}
          value={getValue(product) ? formatRupiah(getValue(product)) : undefined}
          onPress={() => navigation.navigate(PRODUCT_SCREENS[product])}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { paddingTop: spacing.md, paddingBottom: spacing.xs },
  segment: { height: 6, minWidth: 6, borderRadius: radii.pill },
});
