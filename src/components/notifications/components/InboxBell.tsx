import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { radii, spacing, useTheme } from '../../../theme';
import { IconButton, Text } from '../../common';
import { useUnreadCount } from '../hooks/useUnreadCount';

const MAX_SHOWN_COUNT = 99;

export function InboxBell() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const unreadCount = useUnreadCount();
  const countText = unreadCount > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : String(unreadCount);
  return (
    <View>
      <IconButton
        icon="bell-outline"
        label={
          unreadCount
            ? t('notifications.bellWithUnread', { unreadCount: countText })
            : t('notifications.title')
        }
        onPress={() => navigation.navigate('Inbox')}
        style={{ backgroundColor: colors.surface }}
      />
      {unreadCount > 0 && (
        <View aria-hidden style={[styles.badge, { backgroundColor: colors.accent }]}>
          <Text variant="captionStrong" color="onAccent" align="center" maxFontSizeMultiplier={1.2}>
            {countText}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: -2,
    right: -2,
    minWidth: 19,
    paddingVertical: 1,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    pointerEvents: 'none',
  },
});
