import type { AppFeature } from '../../../types/feature';
import { formatDate } from '../../../utils/formatDates';
import { formatRupiah } from '../../../utils/formatNumbers';
import { getPawnAgreement } from '../utils/agreements';
import { getProductTitle, PRODUCT_STYLES } from '../utils/products';
import {
  createGramsRow,
  createRupiahRow,
  getPawnCostRows,
  getPawnLoanRows,
} from '../utils/termRows';

export const pawnPresenters: AppFeature['presenters'] = {
  pawn_disbursement: ({ terms }, t, { total }) => ({
    ...PRODUCT_STYLES.gold_pawn,
    label: t('financing.pawns.payments.disbursement'),
    title: getProductTitle('gold_pawn', terms.grams, t),
    rows: getPawnCostRows(terms, t),
    amountRows: getPawnLoanRows(terms, t),
    contract: getPawnAgreement(terms, t),
    warning: terms.planSettlement === null ? undefined : t('financing.pawns.payments.planWarning'),
    actionLabel: t('financing.contracts.payments.signAndReceive', { total }),
    hasLivePrice: true,
  }),
  pawn_repayment: (details, t) => ({
    ...PRODUCT_STYLES.gold_pawn,
    label: t(`financing.pawns.payments.${details.returnedGrams ? 'redemption' : 'repayment'}`),
    title: getProductTitle('gold_pawn', null, t),
    rows: [
      ...createGramsRow(t('financing.pawns.payments.returnedGold'), details.returnedGrams),
      ...createRupiahRow(t('financing.pawns.payments.remainingDebt'), details.remainingDebt),
    ],
    amountRows: [
      ...createRupiahRow(t('financing.pawns.entries.storage_fee'), details.feePart),
      ...createRupiahRow(t('financing.terms.loan'), details.principalPart),
    ],
  }),
  pawn_renewal: (details, t) => ({
    ...PRODUCT_STYLES.gold_pawn,
    label: t('financing.pawns.payments.renewal'),
    title: getProductTitle('gold_pawn', details.grams, t),
    subtitle: t('financing.pawns.payments.renewal'),
    rows: [
      ...createRupiahRow(t('financing.terms.appraisedValue'), details.appraisedValue),
      ...createRupiahRow(t('financing.terms.loan'), details.loan),
      ...createRupiahRow(t('financing.terms.storageFee'), details.storageFee),
      { label: t('financing.pawns.payments.newDueDate'), value: formatDate(details.dueDate) },
    ],
    amountRows: [
      { label: t('financing.pawns.unpaidFee'), value: formatRupiah(details.feePart) },
      ...createRupiahRow(t('financing.pawns.payments.excessLoan'), details.principalPart),
    ],
    contract: getPawnAgreement(details, t),
    warning: details.principalPart
      ? t('financing.pawns.payments.excessWarning', { amount: details.principalPart })
      : undefined,
    hasLivePrice: true,
  }),
  pawn_sale: (details, t) => ({
    ...PRODUCT_STYLES.gold_pawn,
    label: t('financing.pawns.payments.sale'),
    title: getProductTitle('gold_pawn', null, t),
    rows: [
      ...createGramsRow(t('financing.pawns.payments.soldGold'), details.soldGrams),
      ...createRupiahRow(t('financing.terms.pricePerGram'), details.pricePerGram),
      ...createGramsRow(t('financing.pawns.payments.returnedGold'), details.returnedGrams),
      ...createRupiahRow(t('financing.pawns.payments.remainingDebt'), details.shortfall),
    ],
    amountRows: [
      ...createRupiahRow(t('financing.pawns.entries.sale'), details.proceeds),
      ...createRupiahRow(t('financing.pawns.entries.storage_fee'), -details.feePart),
      ...createRupiahRow(t('financing.terms.loan'), -details.principalPart),
    ],
  }),
};
