import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import type { Schemas } from '../../../services/api';
import { formatDate, getBusinessDate } from '../../../utils/formatDates';
import { formatRupiah } from '../../../utils/formatNumbers';
import { Button, Card, ListRow, SectionHeader } from '../../common';

const COLLAPSED_ROW_COUNT = 3;

const STATE_STYLES = {
  paid: { icon: 'check', tone: 'success' },
  late: { icon: 'alert-outline', tone: 'error', subtitleColor: 'error' },
  upcoming: { icon: 'calendar-blank-outline', tone: 'textMuted' },
} as const;

type Instalment = Schemas['ScheduledInstalment'];

function InstalmentRow({ number, dueDate, amount, paid, transactionId }: Instalment) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const unpaidState = dueDate < getBusinessDate() ? 'late' : 'upcoming';
  const state = paid ? 'paid' : unpaidState;
  return (
    <ListRow
      {...STATE_STYLES[state]}
      title={t('financing.contracts.instalment', { number })}
      subtitle={
        formatDate(dueDate) +
        (state === 'upcoming' ? '' : ` · ${t(`financing.contracts.${state}`)}`)
      }
      value={formatRupiah(amount)}
      onPress={transactionId ? () => navigation.navigate('Receipt', { transactionId }) : undefined}
    />
  );
}

/** Shows the instalments around the next one, and all of them on request. */
export function Schedule({ schedule }: { schedule: Instalment[] }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const paidCount = schedule.filter((item) => item.paid).length;
  const firstIndex = Math.max(0, Math.min(paidCount - 1, schedule.length - COLLAPSED_ROW_COUNT));
  const instalments = isExpanded
    ? schedule
    : schedule.slice(firstIndex, firstIndex + COLLAPSED_ROW_COUNT);
  return (
    <>
      <SectionHeader title={t('financing.contracts.schedule')} />
      <Card isList>
        {instalments.map((instalment) => (
          <InstalmentRow key={instalment.number} {...instalment} />
        ))}
        <Button
          variant="link"
          label={
            isExpanded
              ? t('financing.contracts.hideSchedule')
              : t('financing.contracts.showSchedule', { instalmentCount: schedule.length })
          }
          onPress={() => setIsExpanded(!isExpanded)}
        />
      </Card>
    </>
  );
}
