import type { TFunction } from 'i18next';
import type { Schemas } from '../../services/api';
import type { Presenter } from '../../types/presentation';
import { formatDecimal, formatRupiah } from '../../utils/formatNumbers';

type Merchant = Schemas['QrMerchant'];

export function describeMerchant({ merchantCity, nmid }: Merchant): string {
  return nmid ? `${merchantCity} · NMID ${nmid}` : merchantCity;
}

function getMerchantFeeLabel({ feePercentage }: Merchant, t: TFunction): string {
  return t('qr.merchantFee') + (feePercentage ? ` (${formatDecimal(feePercentage)}%)` : '');
}

export const presentQrPayment: Presenter<'qr_payment'> = (
  { merchant, price, tip, merchantFee, payload, refundedAmount },
  t
) => ({
  icon: 'storefront-outline',
  tone: 'accent',
  label: t('payment.types.qr'),
  subtitle: describeMerchant(merchant),
  amountRows: [
    { label: t('payment.amount'), amount: price },
    { label: t('qr.tip'), amount: tip },
    { label: getMerchantFeeLabel(merchant, t), amount: merchantFee },
  ].flatMap(({ label, amount }) => (amount ? { label, value: formatRupiah(amount) } : [])),
  receiptRows: [
    {
      label: t('qr.refund.refundedAmount'),
      value: refundedAmount ? formatRupiah(refundedAmount) : null,
    },
    { label: t('qr.city'), value: merchant.merchantCity },
    { label: 'NMID', value: merchant.nmid },
    { label: t('qr.merchantPan'), value: merchant.merchantPan },
    { label: t('qr.terminal'), value: merchant.terminal },
    { label: t('qr.acquirer'), value: merchant.acquirerName },
  ].flatMap(({ label, value }) => (value ? { label, value } : [])),
  repeatLink: merchant.isDynamic ? undefined : { screen: 'QrAmount', params: { payload } },
});

export const presentQrRefund: Presenter<'qr_refund'> = (
  { paymentReference, paymentAmount },
  t
) => ({
  icon: 'cash-refund',
  tone: 'success',
  label: t('qr.refund.label'),
  rows: [
    { label: t('qr.refund.paymentAmount'), value: formatRupiah(paymentAmount) },
    { label: t('qr.refund.paymentReference'), value: paymentReference },
  ],
});
