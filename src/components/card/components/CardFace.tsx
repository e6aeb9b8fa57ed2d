import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../../theme';
import { Column, HeroCard, Logo, Pill, Row, Text } from '../../common';
import { getCardState, type CreditCard } from '../utils/cardState';

const STATE_ICONS = {
  issued: 'lock-outline',
  active: 'check',
  freezing: 'clock-outline',
  frozen: 'snowflake',
  blocked: 'cancel',
} as const;

export function CardFace({ card }: { card: CreditCard }) {
  const { t } = useTranslation();
  const state = getCardState(card);
  const digits = card.maskedNumber.slice(-4);
  return (
    <HeroCard style={styles.face}>
      <Row justify="space-between">
        <Row gap="sm">
          <Logo size={28} />
          <Text variant="section">Wafira</Text>
        </Row>
        <Pill tone="onHero" icon={STATE_ICONS[state]} label={t(`card.statuses.${state}`)} />
      </Row>
      <Column gap="xs">
        <Text
          variant="header"
          aria-label={t('card.maskedLabel', { digits })}
          maxFontSizeMultiplier={1.2}
          style={styles.number}
        >
          •••• •••• •••• {digits}
        </Text>
        <Text variant="caption" color="onHeroMuted" numberOfLines={1}>
          {card.holderName}
        </Text>
      </Column>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  face: { minHeight: 186, justifyContent: 'space-between', gap: spacing.xl },
  number: { letterSpacing: 2 },
});
