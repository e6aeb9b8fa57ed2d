import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { getBusinessDate, toBankTime } from '../../../utils/formatDates';
import { Card, Column, ListRow, Pill, SectionHeader } from '../../common';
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

interface SavedNumberListProps {
  savedNumbers: SavedBillNumber[];
  title?: string;
}

/** Renders nothing for an empty list. */
export function SavedNumberList({ savedNumbers, title }: SavedNumberListProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  if (savedNumbers.length === 0) {
    return null;
  }
  return (
    <Column gap="md">
      <SectionHeader title={title ?? t('bills.saved.title')} />
      <Card isList>
        {savedNumbers.map(({ id, biller, customerNumber, nickname, nextDueDate }) => (
          <ListRow
            key={id}
            {...CATEGORY_STYLES[biller.category]}
            title={nickname}
            subtitle={describeCustomerNumber(biller, customerNumber)}
            trailing={nextDueDate ? <DueDatePill dueDate={nextDueDate} /> : undefined}
            onPress={() => {
              cacheBiller(biller);
              navigation.navigate('BillInquiry', { billerId: biller.id, customerNumber });
            }}
          />
        ))}
      </Card>
    </Column>
  );
}
