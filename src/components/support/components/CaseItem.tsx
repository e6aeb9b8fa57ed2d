import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import type { Schemas } from '../../../services/api';
import { formatDay } from '../../../utils/formatDates';
import { ListRow } from '../../common';

export function CaseItem({ supportCase }: { supportCase: Schemas['SupportCaseResponse'] }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { id, reason, reply, createdAt } = supportCase;
  return (
    <ListRow
      icon={reply ? 'message-check-outline' : 'clock-outline'}
      tone={reply ? 'success' : 'warning'}
      title={t(`support.reasons.${reason}`)}
      subtitle={`${t(reply ? 'support.answered' : 'support.waiting')} · ${formatDay(createdAt)}`}
      onPress={() => navigation.navigate('SupportCase', { caseId: id })}
    />
  );
}
