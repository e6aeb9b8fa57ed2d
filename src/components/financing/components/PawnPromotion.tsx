import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { formatRate } from '../../../utils/formatNumbers';
import { Column, HeroCard, Icon, Pill, Row, Text, Touchable } from '../../common';
import { PRODUCT_STYLES } from '../utils/products';

export function PawnPromotion({ loanToValueRate }: { loanToValueRate: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Touchable onPress={() => navigation.navigate('GoldPawn')}>
      <HeroCard kind="gold">
        <Column gap="sm" align="flex-start">
          <Row gap="sm">
            <Icon name={PRODUCT_STYLES.gold_pawn.icon} size={18} color="gold" />
            <Text variant="label" color="gold">
              {t('financing.products.gold_pawn')}
            </Text>
          </Row>
          <Column gap="xs">
            <Text variant="header">{t('financing.hub.pawnTitle')}</Text>
            <Text color="textSecondary">
              {t('financing.hub.pawnText', { rate: formatRate(loanToValueRate) })}
            </Text>
          </Column>
          <Pill
            tone="onHero"
            icon="calculator-variant-outline"
            label={t('financing.hub.pawnAction')}
          />
        </Column>
      </HeroCard>
    </Touchable>
  );
}
