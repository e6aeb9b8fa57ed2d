import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatRupiah } from '../../../utils/formatNumbers';
import { Column, ProgressBar, Row, Text } from '../../common';
import type { CreditCard } from '../utils/cardState';

export function LimitBar({ card }: { card: CreditCard }) {
  const { t } = useTranslation();
  return (
    <Column gap="sm">
      <Row justify="space-between" gap="xs" style={styles.labels}>
        <Text variant="caption" color="textMuted">
          {t('card.available')} <Text variant="captionStrong">{formatRupiah(card.available)}</Text>
        </Text>
        <Text variant="caption" color="textMuted">
          {t('card.limit', { limit: card.limit })}
        </Text>
      </Row>
      <ProgressBar
        progress={card.limit ? 1 - card.available / card.limit : 0}
        label={t('card.usedLimit')}
      />
    </Column>
  );
}

const styles = StyleSheet.create({ labels: { flexWrap: 'wrap' } });
