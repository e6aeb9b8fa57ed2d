import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useIsOnline } from '../../services/connectivity';
import { applyOpacity, spacing, useTheme } from '../../theme';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

export function OfflineBanner() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (useIsOnline()) {
    return null;
  }
  return (
    <Row
      gap="sm"
      role="status"
      style={[styles.banner, { backgroundColor: applyOpacity(colors.warning, 0.14) }]}
    >
      <Icon name="cloud-off-outline" size={16} color="warning" />
      <Text variant="captionStrong" color="warning" style={styles.text}>
        {t('common.offline.banner')}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
  text: { flex: 1 },
});
