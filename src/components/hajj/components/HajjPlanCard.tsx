import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { api, invalidatePath, type Schemas } from '../../../services/api';
import { formatDate } from '../../../utils/formatDates';
import { formatRupiah } from '../../../utils/formatNumbers';
import {
  Button,
  Card,
  Column,
  ConfirmSheet,
  DetailList,
  ErrorNotice,
  ListRow,
  Notice,
  Pill,
  Row,
  Text,
} from '../../common';

export function HajjPlanInvitation() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Card isList>
      <ListRow
        icon="calendar-sync-outline"
        title={t('hajj.plan.setUp')}
        subtitle={t('hajj.plan.invitation')}
        onPress={() => navigation.navigate('HajjPlan')}
      />
    </Card>
  );
}

export function HajjPlanCard({ plan }: { plan: Schemas['HajjPlanResponse'] }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [isConfirmingStop, setIsConfirmingStop] = useState(false);
  const onSuccess = () => invalidatePath('/hajj');
  const pausing = useMutation({ mutationFn: () => api.post('/hajj/plan/pause'), onSuccess });
  const stopping = useMutation({ mutationFn: () => api.delete('/hajj/plan'), onSuccess });
  const { active, dueDate, nextRun } = plan;

  return (
    <Card gap="md">
      <Row justify="space-between">
        <Column isFlexible>
          <Text variant="section" role="heading">
            {t('hajj.plan.title')}
          </Text>
          <Text variant="caption" color="textMuted">
            {t('hajj.plan.everyMonth', { day: plan.dayOfMonth })}
          </Text>
        </Column>
        {active ? (
          <Pill tone="success" icon="check" label={t('hajj.plan.active')} />
        ) : (
          <Pill tone="warning" icon="pause" label={t('hajj.plan.paused')} />
        )}
      </Row>
      <DetailList
        items={[
          { label: t('hajj.plan.amount'), value: formatRupiah(plan.monthlyAmount) },
          ...(active ? [{ label: t('hajj.plan.nextRun'), value: formatDate(nextRun) }] : []),
        ]}
      />
      {active && nextRun !== dueDate && (
        <Notice tone="warning" text={t('hajj.plan.retrying', { dueDate, nextRun })} />
      )}
      <ErrorNotice error={pausing.error} />
      <Row gap="sm" style={styles.actions}>
        <Button
          variant="secondary"
          label={t(active ? 'hajj.plan.change' : 'hajj.plan.resume')}
          onPress={() => navigation.navigate('HajjPlan')}
          style={styles.action}
        />
        {active && (
          <Button
            variant="secondary"
            label={t('hajj.plan.pause')}
            needsConnection
            isLoading={pausing.isPending}
            onPress={() => pausing.mutate()}
            style={styles.action}
          />
        )}
        <Button
          variant="secondary"
          label={t('hajj.plan.stopShort')}
          needsConnection
          onPress={() => setIsConfirmingStop(true)}
          style={styles.action}
        />
      </Row>
      {isConfirmingStop && (
        <ConfirmSheet
          title={t('hajj.plan.stopTitle')}
          text={t('hajj.plan.stopText')}
          action={{
            variant: 'destructive',
            label: t('hajj.plan.stop'),
            needsConnection: true,
            isLoading: stopping.isPending,
            onPress: () => stopping.mutate(),
          }}
          error={stopping.error}
          onClose={() => setIsConfirmingStop(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ actions: { flexWrap: 'wrap' }, action: { flexGrow: 1 } });
