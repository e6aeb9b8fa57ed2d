import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../../../hooks/useAppNavigation';
import type { Schemas } from '../../../../services/api';
import { useTheme } from '../../../../theme';
import {
  Card,
  Column,
  Icon,
  IconBadge,
  Pill,
  ProgressBar,
  Row,
  Text,
  Touchable,
} from '../../../common';
import { getProductTitle, PRODUCT_STYLES } from '../../utils/products';

interface PlanCardProps {
  plan: Schemas['PawnablePlan'];
  isSelected: boolean;
  onSelect: () => void;
}

/** An eligible plan can be chosen; any other says what is missing and opens its schedule. */
export function PlanCard({ plan, isSelected, onSelect }: PlanCardProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const { id, grams, paidCount, tenorMonths, missingCount, isEligible } = plan;
  const progressLabel = t('financing.contracts.progress', { paidCount, tenorMonths });
  return (
    <Touchable
      role={isEligible ? 'radio' : 'button'}
      aria-checked={isEligible ? isSelected : undefined}
      onPress={
        isEligible ? onSelect : () => navigation.navigate('InstalmentContract', { contractId: id })
      }
    >
      <Card
        gap="md"
        style={[styles.card, { borderColor: isSelected ? colors.gold : colors.surface }]}
      >
        <Row>
          <IconBadge name={PRODUCT_STYLES.gold_instalment.icon} tone="gold" />
          <Column isFlexible>
            <Text variant="rowTitle">{getProductTitle('gold_instalment', grams, t)}</Text>
          </Column>
          {isEligible ? (
            <Pill tone="success" label={t('financing.pawns.eligible')} />
          ) : (
            <Icon name="chevron-right" size={20} color="textMuted" />
          )}
        </Row>
        <Column gap="sm">
          <ProgressBar progress={paidCount / tenorMonths} label={progressLabel} tone="gold" />
          <Text variant="caption" color="textMuted">
            {progressLabel}
          </Text>
        </Column>
        {!isEligible && (
          <Column gap="sm" align="flex-start">
            <Pill tone="warning" icon="lock-outline" label={t('financing.pawns.notEligible')} />
            <Text color="textSecondary">
              {missingCount
                ? t('financing.pawns.missingInstalments', { missingCount })
                : t('financing.pawns.overduePlan')}
            </Text>
          </Column>
        )}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({ card: { borderWidth: 1 } });
