import type { AppFeature } from '../../../types/feature';
import { formatDate } from '../../../utils/formatDates';
import { formatRupiah } from '../../../utils/formatNumbers';
import { getInstalmentAgreement } from '../utils/agreements';
import { getProductTitle, PRODUCT_STYLES } from '../utils/products';
import { createGramsRow, createRupiahRow, getInstalmentRows } from '../utils/termRows';

export const contractPresenters: AppFeature['presenters'] = {
  financing_down_payment: ({ terms, isDownPaymentRaised }, t, { total }) => ({
    ...PRODUCT_STYLES[terms.product],
    label: t('financing.contracts.payments.downPayment'),
    title: getProductTitle(terms.product, terms.grams, t),
    rows: getInstalmentRows(terms, t),
    amountRows: createRupiahRow(t('financing.contracts.payments.paidNow'), terms.downPayment),
    contract: getInstalmentAgreement(terms, t),
    warning: isDownPaymentRaised ? t('financing.contracts.payments.downPaymentRaised') : undefined,
    actionLabel: t('financing.contracts.payments.signAndPay', { total }),
    hasLivePrice: terms.grams !== null,
  }),
  financing_disbursement: ({ terms }, t, { total }) => ({
    ...PRODUCT_STYLES[terms.product],
    label: t('financing.contracts.payments.disbursement'),
    title: getProductTitle(terms.product, null, t),
    rows: getInstalmentRows(terms, t),
    contract: getInstalmentAgreement(terms, t),
    actionLabel: t('financing.contracts.payments.signAndReceive', { total }),
  }),
  instalment_payment: (details, t) => ({
    ...PRODUCT_STYLES[details.product],
    label: t(
      `financing.contracts.payments.${details.isAutomatic ? 'automaticInstalment' : 'instalment'}`
    ),
    title: getProductTitle(details.product, null, t),
    rows: [
      {
        label: t('financing.contracts.payments.instalment'),
        value: t('financing.contracts.instalmentOf', { ...details }),
      },
      { label: t('financing.terms.dueDate'), value: formatDate(details.dueDate) },
      {
        label: t('financing.contracts.payments.remainingAfter'),
        value: formatRupiah(details.remainingAmount),
      },
    ],
  }),
  early_settlement: ({ product, grams, settlement }, t) => ({
    ...PRODUCT_STYLES[product],
    label: t('financing.contracts.payments.settlement'),
    title: getProductTitle(product, grams, t),
    subtitle: t('financing.contracts.payments.settlement'),
    rows: createGramsRow(t('financing.contracts.payments.goldToHolding'), grams),
    amountRows: [
      ...createRupiahRow(t('financing.contracts.remaining'), settlement.remainingAmount),
      {
        label: t('financing.contracts.payments.discount'),
        value: formatRupiah(-settlement.discount),
        color: 'success',
      },
    ],
  }),
  dealer_payment: ({ buyerName }, t) => ({
    ...PRODUCT_STYLES.vehicle,
    label: t('financing.contracts.payments.dealer'),
    rows: [{ label: t('financing.contracts.payments.buyer'), value: buyerName }],
  }),
};
