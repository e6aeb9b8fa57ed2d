import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../hooks/useApiQuery';
import type { RootScreenProps } from '../../navigation/types';
import { formatDateTime } from '../../utils/formatDates';
import { Button, Card, Logo, Notice, QueryView, Row, Screen, Text } from '../common';
import { ReportedTransaction } from './components/ReportedTransaction';

export function SupportCaseScreen({ navigation, route }: RootScreenProps<'SupportCase'>) {
  const { t } = useTranslation();
  const query = useApiQuery('/support/cases/{id}', { path: { id: route.params.caseId } });
  return (
    <Screen title={t('support.caseTitle')} onRefresh={query.refetch}>
      <QueryView query={query}>
        {({ transactionId, reason, message, createdAt, reply, repliedAt }) => (
          <>
            <ReportedTransaction transactionId={transactionId} />
            <Card gap="xs">
              <Text variant="rowTitle">{t(`support.reasons.${reason}`)}</Text>
              {!!message && <Text color="textSecondary">{message}</Text>}
              <Text variant="caption" color="textMuted">
                {formatDateTime(createdAt)}
              </Text>
            </Card>
            {repliedAt ? (
              <>
                <Card gap="sm">
                  <Row gap="sm">
                    <Logo size={24} />
                    <Text variant="rowTitle">{t('support.reply')}</Text>
                  </Row>
                  <Text selectable>{reply}</Text>
                  <Text variant="caption" color="textMuted">
                    {formatDateTime(repliedAt)}
                  </Text>
                </Card>
                <Button
                  variant="link"
                  label={t('support.reportAgain')}
                  needsConnection
                  onPress={() => navigation.replace('ReportProblem', { transactionId })}
                />
              </>
            ) : (
              <Notice
                icon="clock-outline"
                title={t('support.waiting')}
                text={t('support.waitingText')}
              />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
