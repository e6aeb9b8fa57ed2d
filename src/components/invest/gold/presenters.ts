import type { TFunction } from 'i18next';
import type { AppFeature } from '../../../types/feature';
import type { Presentation } from '../../../types/presentation';
import { formatGrams } from '../../../utils/formatNumbers';
import { getIncomeRows, PRODUCT_STYLES } from '../products';

function presentTrade(side: 'buy' | 'sell', grams: string, price: number, t: TFunction) {
  return {
    ...PRODUCT_STYLES.gold,
    label: t('payment.types.invest'),
    title: t(`invest.gold.titles.${side}`),
    rows: [
      { label: t('invest.gold.weight'), value: formatGrams(grams) },
      { label: t('invest.gold.price'), value: t('invest.gold.perGram', { price }) },
    ],
    contract: {
      name: t('invest.gold.contract.name'),
      paragraphs: [t('invest.gold.contract.sale'), t('invest.gold.contract.custody')],
    },
    hasLivePrice: true,
  } satisfies Presentation;
}

export const goldPresenters: AppFeature['presenters'] = {
  gold_purchase: ({ grams, buyPerGram, sellPerGram }, t) => {
    const trade = presentTrade('buy', grams, buyPerGram, t);
    const sellPriceRow = {
      label: t('invest.gold.sellPriceLabel'),
      value: t('invest.gold.perGram', { price: sellPerGram }),
    };
    return {
      ...trade,
      rows: [...trade.rows, sellPriceRow],
      repeatLink: { screen: 'GoldTrade', params: { side: 'buy' } },
    };
  },
  gold_sale: ({ grams, sellPerGram, proceeds }, t) => ({
    ...presentTrade('sell', grams, sellPerGram, t),
    amountRows: getIncomeRows(t('invest.gold.saleValue'), proceeds, t),
  }),
};
