import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { pickText } from '../../../i18n';
import type { Schemas } from '../../../services/api';
import { radii, spacing, useTheme } from '../../../theme';
import { formatDay, formatTime } from '../../../utils/formatDates';
import { Column, IconBadge, Text, Touchable } from '../../common';
import { useOpenNotification } from '../hooks/useOpenNotification';
import { CATEGORY_STYLES } from '../utils/categoryStyles';

export function NotificationItem({
  notification,
}: {
  notification: Schemas['NotificationResponse'];
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const openNotification = useOpenNotification();
  const { category, title, body, createdAt, readAt } = notification;
  const { icon, tone } = CATEGORY_STYLES[category];
  return (
    <Touchable onPress={() => openNotification(notification)} style={styles.item}>
      <IconBadge name={icon} tone={tone} />
      <Column isFlexible>
        <Text variant="rowTitle" color={readAt ? 'textSecondary' : 'text'}>
          {pickText(title)}
        </Text>
        <Text color={readAt ? 'textMuted' : 'textSecondary'}>{pickText(body)}</Text>
        <Text variant="caption" color="textMuted" style={styles.time}>
          {formatDay(createdAt)} · {formatTime(createdAt)}
        </Text>
      </Column>
      {!readAt && (
        <View
          role="img"
          aria-label={t('notifications.unread')}
          style={[styles.dot, { backgroundColor: colors.accent }]}
        />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md },
  time: { marginTop: spacing.xs },
  dot: { width: 9, height: 9, marginTop: 6, borderRadius: radii.pill },
});
