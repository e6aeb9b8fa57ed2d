import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../services/api';
import { formatDay } from '../../../utils/formatDates';
import { formatSignedRupiah } from '../../../utils/formatNumbers';
import { ListRow } from '../../common';

const KIND_ICONS = {
  purchase: 'cart-outline',
  refund: 'arrow-u-left-top',
  payment: 'arrow-bottom-left',
  fee: 'receipt-text-outline',
} as const;

export function CardTransactionItem({ item }: { item: Schemas['CardTransaction'] }) {
  const { t } = useTranslation();
  const { kind, description, amount, postedAt } = item;
  const isCredit = kind === 'payment' || kind === 'refund';
  const day = formatDay(postedAt);
  return (
    <ListRow
      icon={KIND_ICONS[kind]}
      tone={isCredit ? 'success' : 'accent'}
      title={kind === 'payment' ? t('card.transactions.payment') : description}
      subtitle={
        kind === 'refund' || kind === 'fee' ? `${t(`card.transactions.${kind}`)} · ${day}` : day
      }
      value={formatSignedRupiah(isCredit ? amount : -amount)}
      valueColor={isCredit ? 'success' : 'text'}
    />
  );
}
