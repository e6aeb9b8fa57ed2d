import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import type { Transaction } from '../../../services/api';
import { formatDay, formatTime } from '../../../utils/formatDates';
import { formatRupiah, formatSignedRupiah } from '../../../utils/formatNumbers';
import { ListRow } from '../../common';
import { usePresentOrder } from '../hooks/usePresentOrder';
import { cacheTransaction } from '../hooks/useTransaction';
import { STATUS_STYLES } from '../utils/statusStyles';

interface TransactionItemProps {
  transaction: Transaction;
  /** Under a day's heading, the row names the kind of transaction in place of the day. */
  isUnderDayHeading?: boolean;
  /** Replaces the payee, in a list that has only one. */
  title?: string;
}

export function TransactionItem({ transaction, isUnderDayHeading, title }: TransactionItemProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const presentation = usePresentOrder()(transaction);
  const { status, direction, total, createdAt } = transaction;
  const { icon, tone } = status === 'success' ? presentation : STATUS_STYLES[status];
  const isReturned = status === 'failed' || status === 'reversed';
  const isCredit = direction === 'credit';
  const rowTitle = title ?? presentation.title;
  const successLabel = isUnderDayHeading ? presentation.label : formatDay(createdAt);
  const label = status === 'success' ? successLabel : t(`payment.statuses.${status}`);
  const time = formatTime(createdAt);

  const openReceipt = () => {
    cacheTransaction(transaction);
    navigation.navigate('Receipt', { transactionId: transaction.id });
  };

  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={rowTitle}
      subtitle={label === rowTitle ? time : `${label} · ${time}`}
      value={isReturned ? formatRupiah(total) : formatSignedRupiah(isCredit ? total : -total)}
      valueColor={isReturned ? 'textMuted' : isCredit ? 'success' : 'text'}
      onPress={openReceipt}
    />
  );
}
