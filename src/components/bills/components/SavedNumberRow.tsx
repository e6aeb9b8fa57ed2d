import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { getBusinessDate, toBankTime } from '../../../utils/formatDates';
import { ListRow, Pill } from '../../common';
import { cacheBiller } from '../hooks/useBillers';
import type { SavedBillNumber } from '../types';
import { CATEGORY_STYLES } from '../utils/categories';
import { describeCustomerNumber } from '../utils/customerNumbers';

function DueDatePill({ dueDate }: { dueDate: string }) {
  const { t } = useTranslation();
  return dueDate < getBusinessDate() ? (
    <Pill tone="error" label={t('bills.saved.overdue')} />
  ) : (
    <Pill
      tone="warning"
      label={t('bills.saved.due', { dueDay: toBankTime(dueDate).format('D MMM') })}
    />
  );
}

export function SavedNumberRow({ savedNumber }: { savedNumber: SavedBillNumber }) {
  const navigation = useAppNavigation();
  const { biller, customerNumber, nickname, nextDueDate } = savedNumber;
  const openInquiry = () => {
    cacheBiller(biller);
    navigation.navigate('BillInquiry', { billerId: biller.id, customerNumber });
  };
  return (
    <ListRow
      {...CATEGORY_STYLES[biller.category]}
      title={nickname}
      subtitle={describeCustomerNumber(biller, customerNumber)}
      trailing={nextDueDate ? <DueDatePill dueDate={nextDueDate} /> : undefined}
      onPress={openInquiry}
    />
  );
}
