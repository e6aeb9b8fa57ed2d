import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useApiQuery } from '../../../hooks/useApiQuery';
import { pickText } from '../../../i18n';
import { invalidatePath } from '../../../services/api';
import { useDevice } from '../../../services/device';
import { useSession } from '../../../services/session';
import { applyOpacity, radii, spacing, useTheme } from '../../../theme';
import { Column, IconBadge, IconButton, Row, Text, Touchable } from '../../common';
import { useOpenNotification } from '../hooks/useOpenNotification';
import { CATEGORY_STYLES } from '../utils/categoryStyles';

const BANNER_DURATION_MILLISECONDS = 4_000;

/** Shows the latest push message. A newer one replaces it, so a burst does not hide the header for long. */
export function PushBanner() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { pushGateway } = useDevice();
  const accessToken = useSession((state) => state.session?.accessToken);
  const openNotification = useOpenNotification();
  const [id, setId] = useState('');
  const notification = useApiQuery('/notifications/{id}', { path: { id } }, { enabled: !!id }).data;
  const announcement =
    notification && `${pickText(notification.title)}. ${pickText(notification.body)}`;

  useEffect(() => {
    if (accessToken) {
      void pushGateway.register(accessToken);
    }
    return pushGateway.onMessage(({ notificationId }) => {
      void invalidatePath('/notifications');
      // A screen reader would speak the banner even through the lock screen.
      if (!useSession.getState().isLocked) {
        setId(notificationId);
      }
    });
  }, [pushGateway, accessToken]);

  useEffect(() => {
    if (!announcement) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(announcement);
    const timer = setTimeout(() => setId(''), BANNER_DURATION_MILLISECONDS);
    return () => clearTimeout(timer);
  }, [id, announcement]);

  if (!notification) {
    return null;
  }
  const { icon, tone } = CATEGORY_STYLES[notification.category];
  const appearance = {
    top: insets.top + spacing.sm,
    backgroundColor: colors.surface,
    borderColor: colors.border,
    boxShadow: `0 6px 24px ${applyOpacity(colors.scrim, 0.35)}`,
  };
  return (
    <Row gap="xs" style={[styles.banner, appearance]}>
      <Touchable
        onPress={() => {
          setId('');
          openNotification(notification);
        }}
        style={styles.content}
      >
        <IconBadge name={icon} tone={tone} />
        <Column isFlexible>
          <Text variant="label" numberOfLines={1}>
            {pickText(notification.title)}
          </Text>
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {pickText(notification.body)}
          </Text>
        </Column>
      </Touchable>
      <IconButton
        icon="close"
        color="textMuted"
        label={t('notifications.dismiss')}
        onPress={() => setId('')}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    borderWidth: 1,
    borderRadius: radii.card,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    paddingRight: 0,
  },
});
