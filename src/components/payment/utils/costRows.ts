import type { TFunction } from 'i18next';
import type { Quote, Transaction } from '../../../services/api';
import type { DetailItem, Presentation } from '../../../types/presentation';
import { formatRupiah } from '../../../utils/formatNumbers';

/** The amount's parts and the bank's fee, which together make the total. */
export function getCostRows(
  order: Quote | Transaction,
  presentation: Presentation,
  t: TFunction
): DetailItem[] {
  const amountRows = presentation.amountRows ?? [
    { label: t('payment.amount'), value: formatRupiah(order.amount) },
  ];
  const isFreeCreditReceipt = 'status' in order && order.direction === 'credit' && !order.fee;
  if (isFreeCreditReceipt) {
    return amountRows;
  }
  const signedFee = order.direction === 'credit' ? -order.fee : order.fee;
  const feeRow: DetailItem = order.fee
    ? { label: t('payment.fee'), value: formatRupiah(signedFee) }
    : { label: t('payment.fee'), value: t('payment.free'), color: 'success' };
  return [...amountRows, feeRow];
}
