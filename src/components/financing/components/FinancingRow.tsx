import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { formatRupiah } from '../../../utils/formatNumbers';
import { ListRow } from '../../common';
import type { Financing } from '../types';
import { formatOverdueDays } from '../utils/dueLabels';
import { getProductTitle, PRODUCT_STYLES } from '../utils/products';

/** Its value is what falls due: a pawn's debt today, or the monthly instalment. */
export function FinancingRow({ financing }: { financing: Financing }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { id, overdueDayCount } = financing;
  const isActive = financing.status === 'active';
  const { product, dueDate, amount, statusLabel, openDetails } =
    financing.kind === 'pawn'
      ? {
          product: 'gold_pawn' as const,
          dueDate: financing.dueDate,
          amount: financing.debt.total,
          statusLabel: t(`financing.pawns.statuses.${financing.status}`),
          openDetails: () => navigation.navigate('Pawn', { pawnId: id }),
        }
      : {
          product: financing.product,
          dueDate: financing.nextDueDate,
          amount: isActive ? financing.monthlyAmount : 0,
          statusLabel: t(`financing.contracts.statuses.${financing.status}`),
          openDetails: () => navigation.navigate('InstalmentContract', { contractId: id }),
        };
  const dueLabel = overdueDayCount
    ? formatOverdueDays(overdueDayCount, t)
    : isActive && t('financing.dueOn', { date: dueDate });
  return (
    <ListRow
      {...PRODUCT_STYLES[product]}
      title={getProductTitle(product, financing.grams, t)}
      subtitle={dueLabel || statusLabel}
      subtitleColor={overdueDayCount ? 'error' : undefined}
      value={amount ? formatRupiah(amount) : undefined}
      onPress={openDetails}
    />
  );
}
