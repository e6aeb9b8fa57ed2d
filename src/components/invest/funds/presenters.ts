import type { TFunction } from 'i18next';
import type { AppFeature } from '../../../types/feature';
import type { Contract } from '../../../types/presentation';
import { formatDate } from '../../../utils/formatDates';
import { formatDecimal, formatRate, groupThousands } from '../../../utils/formatNumbers';
import { PRODUCT_STYLES } from '../products';

export function formatNav(nav: string | number): string {
  const [whole = '', fraction] = Number(nav).toFixed(2).split('.');
  return `Rp${groupThousands(whole)},${fraction}`;
}

export function formatReturn(rate: string): string {
  return (Number(rate) < 0 ? '−' : '+') + formatRate(Math.abs(Number(rate)));
}

function getFundContract(t: TFunction): Contract {
  return {
    name: t('invest.funds.contract.name'),
    paragraphs: [t('invest.funds.contract.agency'), t('invest.funds.contract.risk')],
  };
}

export const fundPresenters: AppFeature['presenters'] = {
  fund_purchase: ({ fundId, manager, tradeDate, riskLevel, isAboveProfile }, t) => ({
    ...PRODUCT_STYLES.funds,
    label: t('invest.funds.purchaseLabel'),
    subtitle: manager,
    rows: [
      { label: t('invest.funds.risk'), value: t(`invest.funds.risks.${riskLevel}`) },
      { label: t('invest.funds.tradeDate'), value: formatDate(tradeDate) },
      { label: t('invest.funds.units'), value: t('invest.funds.unitsLater') },
    ],
    warning: isAboveProfile ? t('invest.funds.aboveProfile') : undefined,
    contract: getFundContract(t),
    repeatLink: { screen: 'FundPurchase', params: { fundId } },
  }),
  fund_redemption: ({ units, nav, tradeDate }, t) => ({
    ...PRODUCT_STYLES.funds,
    label: t('invest.funds.redemptionLabel'),
    rows: [
      { label: t('invest.funds.units'), value: formatDecimal(units) },
      { label: t('invest.funds.navOn', { date: tradeDate }), value: `Rp${formatDecimal(nav)}` },
    ],
  }),
};
