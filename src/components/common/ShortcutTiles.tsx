import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOpenLink } from '../../hooks/useAppNavigation';
import { radii, useTheme } from '../../theme';
import type { Shortcut } from '../../types/feature';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ShortcutTilesProps {
  shortcuts: Shortcut[];
  isDisabled?: boolean;
}

export function ShortcutTiles({ shortcuts, isDisabled }: ShortcutTilesProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const openLink = useOpenLink();
  return (
    <Row align="flex-start">
      {shortcuts.map(({ icon, labelKey, link, isPrimary }) => (
        <Touchable
          key={labelKey}
          disabled={isDisabled}
          onPress={() => openLink(link)}
          style={styles.shortcut}
        >
          <View
            style={[styles.tile, { backgroundColor: isPrimary ? colors.accent : colors.surface }]}
          >
            <Icon name={icon} size={26} color={isPrimary ? 'onAccent' : 'accent'} />
          </View>
          <Text variant="captionStrong" align="center" maxFontSizeMultiplier={1.4}>
            {t(labelKey)}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  shortcut: { flex: 1, gap: 6 },
  tile: { height: 60, alignItems: 'center', justifyContent: 'center', borderRadius: radii.card },
});
