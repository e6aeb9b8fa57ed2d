import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useOpenLink } from '../../hooks/useAppNavigation';
import { pickText } from '../../i18n';
import { radii, spacing } from '../../theme';
import { Carousel, Column, HeroCard, Icon, Row, Text, Touchable } from '../common';
import { DESTINATIONS } from './destinations';

const THEMES = {
  gold: { kind: 'gold', color: 'gold' },
  blue: { kind: 'banking', color: 'accent' },
  green: { kind: 'worship', color: 'success' },
} as const;

export function PromotionStrip() {
  // Renders again when the language changes, which `pickText` reads.
  useTranslation();
  const openLink = useOpenLink();
  const items = useApiQuery('/promotions', {}, { isPersisted: true }).data?.items ?? [];
  // A newer server can send a destination that this version of the app lacks.
  const promotions = items.filter(({ destination }) => destination in DESTINATIONS);
  if (!promotions.length) {
    return null;
  }
  return (
    <Carousel
      items={promotions}
      renderItem={({ title, subtitle, destination, theme }, width) => (
        <Touchable onPress={() => openLink(DESTINATIONS[destination].link)} style={{ width }}>
          <HeroCard kind={THEMES[theme].kind} style={styles.card}>
            <Row>
              <Column isFlexible>
                <Text variant="rowTitle">{pickText(title)}</Text>
                <Text variant="caption" color="onHeroMuted">
                  {pickText(subtitle)}
                </Text>
              </Column>
              <Icon name={DESTINATIONS[destination].icon} size={34} color={THEMES[theme].color} />
            </Row>
          </HeroCard>
        </Touchable>
      )}
    />
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'center', padding: spacing.lg, borderRadius: radii.card },
});
