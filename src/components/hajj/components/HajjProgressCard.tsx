import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import type { Schemas } from '../../../services/api';
import { Card, ProgressBar, Row, Text, Touchable } from '../../common';
import { useHajjOverview } from '../hooks/useHajjOverview';

function describePlan(plan: Schemas['HajjPlanResponse'] | null, t: TFunction): string {
  if (!plan) {
    return t('hajj.plan.invitation');
  }
  return plan.active
    ? t('hajj.nextDeposit', { amount: plan.monthlyAmount, date: plan.nextRun })
    : t('hajj.plan.pausedText');
}

export function HajjProgressCard() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const overview = useHajjOverview().data;
  if (!overview?.account) {
    return null;
  }
  const { target, plan } = overview;
  const { balance } = overview.account;
  return (
    <Touchable onPress={() => navigation.navigate('Hajj')}>
      <Card gap="sm">
        <Row gap="xs" justify="space-between" style={styles.heading}>
          <Text variant="rowTitle">{t('hajj.savings')}</Text>
          <Text variant="caption" color="textMuted">
            {t('hajj.progress', { balance, target })}
          </Text>
        </Row>
        <ProgressBar progress={balance / target} label={t('hajj.progressLabel')} tone="success" />
        <Text variant="caption" color="textMuted">
          {describePlan(plan, t)}
        </Text>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({ heading: { flexWrap: 'wrap' } });
