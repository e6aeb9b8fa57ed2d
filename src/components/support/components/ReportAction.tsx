import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../../hooks/useApiQuery';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import type { Transaction } from '../../../services/api';
import { Button, Card } from '../../common';
import { CaseItem } from './CaseItem';

/** Shows the transaction's latest report, or else offers to make one. */
export function ReportAction({ transaction: { id: transactionId } }: { transaction: Transaction }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const latestCase = useApiQuery('/support/cases', { query: { transactionId, limit: 1 } }).data
    ?.items[0];
  return latestCase ? (
    <Card isList>
      <CaseItem supportCase={latestCase} />
    </Card>
  ) : (
    <Button
      variant="quiet"
      icon="message-alert-outline"
      label={t('support.report')}
      needsConnection
      onPress={() => navigation.navigate('ReportProblem', { transactionId })}
    />
  );
}
