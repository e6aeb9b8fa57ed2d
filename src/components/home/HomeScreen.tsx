import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFeatures } from '../../hooks/useFeatures';
import { useProfile } from '../../hooks/useProfile';
import { useIsOnline } from '../../services/connectivity';
import { MIN_TOUCH_SIZE, spacing } from '../../theme';
import { Column, FeatureSlot, Row, Screen, ShortcutTiles, Skeleton, Text } from '../common';
import { PinLockNotice } from '../payment';
import { AccountCarousel } from './components/AccountCarousel';
import { RecentTransactions } from './components/RecentTransactions';
import { refreshHome } from './utils/refreshHome';

export function HomeScreen() {
  const { t } = useTranslation();
  const profileQuery = useProfile();
  const fullName = profileQuery.data?.fullName;
  const quickActions = useFeatures().flatMap((feature) => feature.quickActions ?? []);
  const isOnline = useIsOnline();
  return (
    <Screen kind="tab" onRefresh={refreshHome}>
      <Row style={styles.header}>
        <Column isFlexible>
          <Text variant="caption" color="textMuted">
            {t('home.greeting')}
          </Text>
          {fullName ? (
            <Text variant="header" role="heading" numberOfLines={1}>
              {fullName}
            </Text>
          ) : (
            profileQuery.isFetching && <Skeleton width={150} height={24} />
          )}
        </Column>
        <FeatureSlot name="HomeHeaderAction" />
      </Row>
      <AccountCarousel />
      <PinLockNotice />
      <ShortcutTiles shortcuts={quickActions} isDisabled={!isOnline} />
      <FeatureSlot name="HomeCard" />
      <RecentTransactions />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { marginTop: spacing.sm, minHeight: MIN_TOUCH_SIZE } });
