import type { TFunction } from 'i18next';
import type { DetailItem } from '../../../types/presentation';
import { formatDate } from '../../../utils/formatDates';
import { formatGrams, formatRate, formatRupiah } from '../../../utils/formatNumbers';
import type { InstalmentTerms, PawnTerms } from '../types';

/** Each of these returns no row for a zero or missing value. */
export function createRupiahRow(label: string, amount: number | null): DetailItem[] {
  return amount ? [{ label, value: formatRupiah(amount) }] : [];
}

export function createGramsRow(label: string, grams: string | null): DetailItem[] {
  return grams && Number(grams) ? [{ label, value: formatGrams(grams) }] : [];
}

export function getInstalmentRows(terms: InstalmentTerms, t: TFunction): DetailItem[] {
  const hasRemainder = terms.lastAmount !== terms.monthlyAmount;
  const equalCount = terms.tenorMonths - (hasRemainder ? 1 : 0);
  const marginKey = terms.contractType === 'ijarah' ? 'serviceFee' : 'margin';
  return [
    ...(terms.dealerName ? [{ label: t('financing.terms.dealer'), value: terms.dealerName }] : []),
    ...createRupiahRow(t('financing.terms.pricePerGram'), terms.pricePerGram),
    ...createRupiahRow(t('financing.terms.price'), terms.downPayment && terms.price),
    ...createRupiahRow(t('financing.terms.downPayment'), terms.downPayment),
    ...createRupiahRow(t('financing.terms.principal'), terms.principal),
    {
      label: t(`financing.terms.${marginKey}`, { rate: formatRate(terms.annualMarginRate) }),
      value: formatRupiah(terms.margin),
    },
    ...createRupiahRow(t('financing.terms.total'), terms.total),
    {
      label: t('financing.terms.monthlyAmount'),
      value: `${equalCount} × ${formatRupiah(terms.monthlyAmount)}`,
    },
    ...createRupiahRow(t('financing.terms.lastAmount'), hasRemainder ? terms.lastAmount : null),
    { label: t('financing.terms.firstDueDate'), value: formatDate(terms.firstDueDate) },
  ];
}

/** The loan, and what settling a plan takes from it. */
export function getPawnLoanRows(terms: PawnTerms, t: TFunction): DetailItem[] {
  const rate = formatRate(terms.maxLoan / terms.appraisedValue);
  const isMaximum = terms.loan === terms.maxLoan;
  return [
    ...createRupiahRow(t('financing.terms.appraisedValue'), terms.appraisedValue),
    ...createRupiahRow(t('financing.terms.maxLoan', { rate }), isMaximum ? null : terms.maxLoan),
    ...createRupiahRow(
      isMaximum ? t('financing.terms.loanWithRate', { rate }) : t('financing.terms.loan'),
      terms.loan
    ),
    ...createRupiahRow(t('financing.terms.planSettlement'), -(terms.planSettlement ?? 0)),
  ];
}

export function getPawnCostRows(terms: PawnTerms, t: TFunction): DetailItem[] {
  return [
    { label: t('financing.terms.storageFee'), value: formatRupiah(terms.storageFee) },
    { label: t('financing.terms.dueDate'), value: formatDate(terms.dueDate) },
    ...createRupiahRow(t('financing.terms.redemptionAtDueDate'), terms.redemptionAtDueDate),
  ];
}
