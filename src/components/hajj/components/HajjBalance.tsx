import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import type { Schemas } from '../../../services/api';
import { formatMonth } from '../../../utils/formatDates';
import { formatAccountNumber } from '../../../utils/formatNumbers';
import { Amount, Column, HeroCard, Notice, Pill, ProgressBar, Row, Text } from '../../common';

interface HajjBalanceProps {
  overview: Schemas['HajjOverview'];
  account: Schemas['HajjAccountResponse'];
}

export function HajjBalance({ overview: { target, projectedDate }, account }: HajjBalanceProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isTargetReached = account.balance >= target;
  const percentage = Math.floor((100 * account.balance) / target);
  return (
    <>
      <HeroCard kind="worship">
        <Column gap="sm">
          <Row gap="xs" justify="space-between" style={styles.wrapping}>
            <Text variant="label">{t('common.accountTypes.hajj_savings')}</Text>
            <Text color="onHeroMuted">{formatAccountNumber(account.number)}</Text>
          </Row>
          <Amount value={account.balance} />
          <ProgressBar
            progress={account.balance / target}
            label={t('hajj.progressLabel')}
            tone="success"
          />
          {!isTargetReached && (
            <Text variant="caption" color="onHeroMuted">
              {t('hajj.remaining', { percentage, target })}
            </Text>
          )}
          {!!projectedDate && (
            <Row>
              <Pill
                tone="onHero"
                icon="flag-checkered"
                label={t('hajj.projected', { month: formatMonth(projectedDate) })}
              />
            </Row>
          )}
        </Column>
      </HeroCard>
      {isTargetReached && (
        <Notice
          tone="success"
          text={t('hajj.reached')}
          action={{
            label: t('hajj.howToRegister'),
            onPress: () => navigation.navigate('PilgrimageGuide'),
          }}
        />
      )}
      {account.status === 'frozen' && (
        <Notice tone="warning" icon="snowflake" text={t('hajj.frozen')} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ wrapping: { flexWrap: 'wrap' } });
