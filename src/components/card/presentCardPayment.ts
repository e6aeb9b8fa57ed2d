import type { TFunction } from 'i18next';
import type { DetailsOf, Presenter } from '../../types/presentation';
import { formatRupiah } from '../../utils/formatNumbers';

function getWarning(
  { remainingBill, remainingMinPayment, dueDate }: DetailsOf<'card_payment'>,
  t: TFunction
) {
  if (remainingMinPayment) {
    return t('card.payment.belowMinimumWarning', { remainingMinPayment, dueDate });
  }
  return remainingBill ? t('card.payment.partialWarning', { dueDate }) : undefined;
}

export const presentCardPayment: Presenter<'card_payment'> = (details, t) => ({
  icon: 'credit-card-outline',
  tone: 'accent',
  label: t('card.payment.label'),
  title: t('card.maskedLabel', { digits: details.maskedNumber.slice(-4) }),
  subtitle: t(`card.payment.options.${details.option}`),
  rows: [{ label: t('card.payment.remainingBill'), value: formatRupiah(details.remainingBill) }],
  warning: getWarning(details, t),
});
