import type { TFunction } from 'i18next';
import type { Schemas } from '../../../services/api';
import type { AppFeature } from '../../../types/feature';
import type { Contract, DetailItem } from '../../../types/presentation';
import { formatDate } from '../../../utils/formatDates';
import { formatRate, formatRupiah, groupThousands } from '../../../utils/formatNumbers';
import { formatTenor, getIncomeRows, PRODUCT_STYLES } from '../products';

export function getBondContract(t: TFunction): Contract {
  return {
    name: t('invest.bonds.contract.name'),
    paragraphs: [t('invest.bonds.contract.agency'), t('invest.bonds.contract.allotment')],
  };
}

export function getCouponRateRow(couponRate: string, t: TFunction): DetailItem {
  return {
    label: t('invest.bonds.couponRate'),
    value: t('invest.perYear', { rate: formatRate(couponRate) }),
  };
}

export function getTermRows(series: Schemas['BondTerms'], t: TFunction): DetailItem[] {
  return [
    getCouponRateRow(series.couponRate, t),
    { label: t('invest.tenor'), value: formatTenor(series.tenorMonths, t) },
    { label: t('invest.bonds.firstCoupon'), value: formatDate(series.firstCouponDate) },
    { label: t('invest.maturity'), value: formatDate(series.maturityDate) },
  ];
}

function getUnitsRow(units: number, t: TFunction): DetailItem {
  return { label: t('invest.bonds.units'), value: groupThousands(units) };
}

export const bondPresenters: AppFeature['presenters'] = {
  bond_order: ({ series, units, coupon }, t) => ({
    ...PRODUCT_STYLES.bonds,
    label: t('invest.bonds.orderLabel'),
    title: series.name,
    rows: [
      { label: t('invest.bonds.netCoupon'), value: formatRupiah(coupon.net), color: 'success' },
      getUnitsRow(units, t),
      ...getTermRows(series, t),
    ],
    warning: t('invest.bonds.cancelWindow', { offerEnd: series.offerEnd }),
    contract: getBondContract(t),
  }),
  bond_cancellation: ({ seriesCode, units }, t) => ({
    ...PRODUCT_STYLES.bonds,
    label: t('invest.bonds.cancellationLabel'),
    title: t('invest.bonds.cancellationTitle', { code: seriesCode }),
    rows: [getUnitsRow(units, t)],
  }),
  bond_coupon: ({ seriesCode, number, dueDate, coupon }, t) => ({
    ...PRODUCT_STYLES.bonds,
    label: t('invest.bonds.couponLabel'),
    title: t('invest.bonds.couponTitle', { code: seriesCode, number }),
    rows: [{ label: t('invest.bonds.dueDate'), value: formatDate(dueDate) }],
    amountRows: getIncomeRows(t('invest.bonds.grossCoupon'), coupon, t),
  }),
  bond_repayment: ({ units, reason }, t) => ({
    ...PRODUCT_STYLES.bonds,
    label: t(`invest.bonds.repayments.${reason}`),
    rows: [getUnitsRow(units, t)],
  }),
};
