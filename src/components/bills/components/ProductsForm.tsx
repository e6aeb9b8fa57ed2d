import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getChoiceStyle, radii, spacing, useTheme } from '../../../theme';
import { formatRupiah } from '../../../utils/formatNumbers';
import { Column, Row, SectionHeader, Text, Touchable } from '../../common';
import { getItemTitle } from '../utils/describeItems';
import { Footnote } from './Footnote';
import { InquiryLayout, type OrderFormProps } from './InquiryLayout';
import { OrderFooter } from './OrderFooter';

export function ProductsForm({ order, inquiry }: OrderFormProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [selectedId, setSelectedId] = useState<string>();
  const { category } = inquiry.biller;
  const selectedProduct = inquiry.items.find((product) => product.id === selectedId);
  const prompt = t(
    category === 'data' ? 'bills.inquiry.choosePlan' : 'bills.inquiry.chooseProduct'
  );
  return (
    <InquiryLayout
      order={order}
      footer={
        <OrderFooter
          order={order}
          inquiry={inquiry}
          summary={selectedProduct ? getItemTitle(selectedProduct) : prompt}
          amount={selectedProduct?.amount ?? 0}
          isDisabled={!selectedProduct}
          onContinue={() => selectedProduct && order.payItems([{ id: selectedProduct.id }])}
        />
      }
    >
      <Column gap="md">
        <SectionHeader title={prompt} />
        <Row role="radiogroup" align="stretch" style={styles.grid}>
          {inquiry.items.map((product) => {
            const isSelected = product === selectedProduct;
            return (
              <Touchable
                key={product.id}
                role="radio"
                aria-checked={isSelected}
                onPress={() => setSelectedId(product.id)}
                style={[styles.tile, getChoiceStyle(colors, isSelected)]}
              >
                <Text variant="caption" color="textSecondary">
                  {getItemTitle(product)}
                </Text>
                <Text
                  variant="section"
                  color={isSelected ? 'accent' : 'text'}
                  numberOfLines={1}
                  adjustsFontSizeToFit
                >
                  {formatRupiah(product.amount)}
                </Text>
              </Touchable>
            );
          })}
        </Row>
        {category === 'electricity_token' && <Footnote text={t('bills.inquiry.tokenNote')} />}
      </Column>
    </InquiryLayout>
  );
}

const styles = StyleSheet.create({
  grid: { flexWrap: 'wrap' },
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    gap: 2,
    paddingVertical: spacing.lg,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: radii.card,
  },
});
