import type { TFunction } from 'i18next';
import type { Schemas } from '../../../services/api';
import type { AppFeature } from '../../../types/feature';
import type { Contract, DetailItem } from '../../../types/presentation';
import { formatDate, formatMonth } from '../../../utils/formatDates';
import { formatDecimal, formatRate, formatRupiah } from '../../../utils/formatNumbers';
import { formatTenor, getIncomeRows, PRODUCT_STYLES } from '../products';

type Terms = Schemas['DepositTerms'];

export function getDepositContract(t: TFunction): Contract {
  return {
    name: t('invest.deposits.contract.name'),
    paragraphs: [t('invest.deposits.contract.sharing'), t('invest.deposits.contract.ending')],
  };
}

export function formatRatio(ratio: string): string {
  const percent = Number(ratio) * 100;
  return `${formatDecimal(percent, 2)} : ${formatDecimal(100 - percent, 2)}`;
}

function getRatioRow(ratio: string, t: TFunction): DetailItem {
  return { label: t('invest.deposits.ratio'), value: formatRatio(ratio) };
}

export function getTermRows({ ratio, maturityDate, estimate }: Terms, t: TFunction): DetailItem[] {
  const estimateRows: DetailItem[] = estimate
    ? [
        {
          label: t('invest.deposits.indicativeRate'),
          value: t('invest.perYear', { rate: formatRate(estimate.annualRate) }),
        },
        {
          label: t('invest.deposits.indicativeProfit'),
          value: formatRupiah(estimate.monthlyProfit.net),
          color: 'success',
        },
      ]
    : [];
  return [
    getRatioRow(ratio, t),
    ...estimateRows,
    { label: t('invest.maturity'), value: formatDate(maturityDate) },
  ];
}

export const depositPresenters: AppFeature['presenters'] = {
  deposit_placement: ({ terms, rollover }, t, { total }) => ({
    ...PRODUCT_STYLES.deposits,
    label: t('invest.deposits.events.placed'),
    title: t('invest.deposits.name', { monthCount: terms.tenorMonths }),
    rows: [
      ...getTermRows(terms, t),
      {
        label: t('invest.deposits.rollover'),
        value: t(`invest.deposits.${rollover ? 'yes' : 'no'}`),
      },
    ],
    contract: getDepositContract(t),
    actionLabel: t('invest.deposits.place', { total }),
  }),
  deposit_withdrawal: (
    { maturityDate, forfeitedProfit, forfeitedProfitDate: date },
    t,
    { amount }
  ) => ({
    ...PRODUCT_STYLES.deposits,
    label: t('invest.deposits.title'),
    title: t('invest.deposits.withdrawalLabel'),
    rows: [{ label: t('invest.maturity'), value: formatDate(maturityDate) }],
    amountRows: [{ label: t('invest.principal'), value: formatRupiah(amount) }],
    warning:
      forfeitedProfit === null
        ? t('invest.deposits.forfeit', { date })
        : t('invest.deposits.forfeitAmount', { date, amount: forfeitedProfit }),
  }),
  deposit_principal: ({ event, tenorMonths }, t) => ({
    ...PRODUCT_STYLES.deposits,
    label: t('invest.deposits.title'),
    title: t(`invest.deposits.events.${event}`),
    rows: [{ label: t('invest.tenor'), value: formatTenor(tenorMonths, t) }],
  }),
  deposit_profit: ({ principal, ratio, incomeMonth, incomePerThousand, profit }, t) => ({
    ...PRODUCT_STYLES.deposits,
    label: t('invest.deposits.title'),
    title: t('invest.deposits.profitLabel'),
    rows: [
      { label: t('invest.principal'), value: formatRupiah(principal) },
      getRatioRow(ratio, t),
      { label: t('invest.deposits.incomeMonth'), value: formatMonth(incomeMonth) },
      {
        label: t('invest.deposits.incomePerThousand'),
        value: `Rp${formatDecimal(incomePerThousand)}`,
      },
    ],
    amountRows: getIncomeRows(t('invest.deposits.grossProfit'), profit, t),
  }),
};
