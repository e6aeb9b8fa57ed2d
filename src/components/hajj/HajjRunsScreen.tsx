import { useTranslation } from 'react-i18next';
import { usePagedQuery } from '../../hooks/useApiQuery';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { Schemas } from '../../services/api';
import { formatDate } from '../../utils/formatDates';
import { formatRupiah } from '../../utils/formatNumbers';
import { ListRow, PagedList, Screen, type ListRowProps } from '../common';

const STATUS_STYLES: Record<Schemas['HajjRunStatus'], Pick<ListRowProps, 'icon' | 'tone'>> = {
  success: { icon: 'check', tone: 'success' },
  retrying: { icon: 'clock-outline', tone: 'warning' },
  skipped: { icon: 'skip-next-outline', tone: 'error' },
  cancelled: { icon: 'close', tone: 'textMuted' },
};

function HajjRunRow({ run }: { run: Schemas['HajjRunResponse'] }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { status, failure, transactionId } = run;
  const statusText = t(`hajj.runs.statuses.${status}`);
  return (
    <ListRow
      {...STATUS_STYLES[status]}
      title={formatDate(run.dueDate)}
      subtitle={failure ? `${statusText} · ${t(`hajj.runs.failures.${failure}`)}` : statusText}
      value={formatRupiah(run.amount)}
      valueColor={transactionId ? 'text' : 'textMuted'}
      onPress={transactionId ? () => navigation.navigate('Receipt', { transactionId }) : undefined}
    />
  );
}

export function HajjRunsScreen() {
  const { t } = useTranslation();
  const query = usePagedQuery('/hajj/runs', {});
  return (
    <Screen title={t('hajj.runs.title')} layout="fill">
      <PagedList
        query={query}
        empty={{
          icon: 'calendar-sync-outline',
          title: t('hajj.runs.emptyTitle'),
          text: t('hajj.runs.emptyText'),
        }}
        renderItem={({ item }) => <HajjRunRow run={item} />}
      />
    </Screen>
  );
}
