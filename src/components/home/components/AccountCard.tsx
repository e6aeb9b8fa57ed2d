import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useOpenLink } from '../../../hooks/useAppNavigation';
import { useFeatures } from '../../../hooks/useFeatures';
import type { Account } from '../../../services/api';
import { useIsOnline } from '../../../services/connectivity';
import { MIN_TOUCH_SIZE, spacing, type HeroKind } from '../../../theme';
import { formatDateTime, formatTime, getBusinessDate } from '../../../utils/formatDates';
import { formatAccountNumber, formatRupiah } from '../../../utils/formatNumbers';
import { Amount, HeroCard, Icon, Pill, Row, Text, Touchable, useCopyText } from '../../common';

const HERO_KINDS: Record<Account['type'], HeroKind> = {
  savings: 'banking',
  hajj_savings: 'worship',
  deposit: 'gold',
};

interface AccountCardProps {
  account: Account;
  /** When the balance was fetched, in epoch milliseconds. */
  fetchedAt: number;
  width: number;
}

function AccountPill({ account, fetchedAt }: Omit<AccountCardProps, 'width'>) {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const isOnline = useIsOnline();
  const action = useFeatures().find((feature) => feature.accountAction)?.accountAction;
  if (!isOnline) {
    const isToday = getBusinessDate(fetchedAt) === getBusinessDate();
    const time = isToday ? `${formatTime(fetchedAt)} WIB` : formatDateTime(fetchedAt);
    return <Pill tone="onHero" icon="clock-outline" label={t('home.balanceAsOf', { time })} />;
  }
  if (account.status === 'frozen') {
    return <Pill tone="onHero" icon="snowflake" label={t('payment.account.frozen')} />;
  }
  return action && account.type === 'savings' ? (
    <Pill
      tone="onHero"
      icon={action.icon}
      label={t(action.labelKey)}
      onPress={() => openLink(action.link)}
    />
  ) : null;
}

export function AccountCard({ account, fetchedAt, width }: AccountCardProps) {
  const { t } = useTranslation();
  const copyText = useCopyText();
  const [isRevealed, setIsRevealed] = useState(false);
  const name = t(`common.accountTypes.${account.type}`);
  const toggleLabel = isRevealed
    ? `${formatRupiah(account.balance)}. ${t('home.hideBalance')}`
    : t('home.showBalance');
  return (
    <HeroCard kind={HERO_KINDS[account.type]} style={[styles.card, { width }]}>
      <Touchable
        aria-label={`${name}. ${toggleLabel}`}
        onPress={() => setIsRevealed(!isRevealed)}
        style={styles.balance}
      >
        <Row justify="space-between">
          <Text variant="label">{name}</Text>
          <Icon name={isRevealed ? 'eye-off-outline' : 'eye-outline'} />
        </Row>
        <Amount value={isRevealed ? account.balance : null} />
      </Touchable>
      <Row justify="space-between" gap="sm" isWrapping>
        <Touchable
          aria-label={t('home.copyAccountNumber', { accountNumber: account.number })}
          onPress={() => copyText(account.number)}
          style={styles.number}
        >
          <Text color="onHeroMuted">{formatAccountNumber(account.number)}</Text>
          <Icon name="content-copy" size={15} color="onHeroMuted" />
        </Touchable>
        <Row style={styles.pill}>
          <AccountPill account={account} fetchedAt={fetchedAt} />
        </Row>
      </Row>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.sm },
  balance: { gap: spacing.lg },
  pill: { maxWidth: '100%', paddingVertical: 11 },
  number: { flexDirection: 'row', alignItems: 'center', gap: 6, minHeight: MIN_TOUCH_SIZE },
});
