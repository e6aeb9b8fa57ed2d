import { StyleSheet } from 'react-native';
import { useFeatures } from '../../hooks/useFeatures';
import { useIsOnline } from '../../services/connectivity';
import { MIN_TOUCH_SIZE, spacing } from '../../theme';
import { Column, FeatureSlot, Row, Screen, ShortcutTiles } from '../common';
import { PinLockNotice } from '../payment';
import { AccountCarousel } from './components/AccountCarousel';
import { Greeting } from './components/Greeting';
import { RecentTransactions } from './components/RecentTransactions';
import { refreshHome } from './utils/refreshHome';

export function HomeScreen() {
  const quickActions = useFeatures().flatMap((feature) => feature.quickActions ?? []);
  const isOnline = useIsOnline();
  return (
    <Screen kind="tab" onRefresh={refreshHome}>
      <Row style={styles.header}>
        <Column isFlexible>
          <Greeting />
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
