import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { toBankTime } from '../../../utils/formatDates';
import { Amount, Card, Column, Pill, Row, Text } from '../../common';
import type { CreditCard } from '../utils/cardState';

interface BillSummaryProps {
  card: CreditCard;
  isOverdue: boolean;
  children?: ReactNode;
}

export function BillSummary({ card, isOverdue, children }: BillSummaryProps) {
  const { t } = useTranslation();
  const { billAmount, minPayment } = card;
  const date = toBankTime(card.dueDate).format('D MMM');
  const minimumText = minPayment
    ? t('card.bill.minimum', { minPayment })
    : t('card.bill.minimumPaid');
  return (
    <Card gap="md">
      <Column>
        <Row justify="space-between" gap="xs" style={styles.heading}>
          <Text color="textMuted">{t('card.bill.title')}</Text>
          {isOverdue ? (
            <Pill
              tone="error"
              icon="alert-circle-outline"
              label={t('card.bill.overdue', { date })}
            />
          ) : (
            <Pill
              tone={billAmount ? 'warning' : 'textMuted'}
              label={t('card.bill.due', { date })}
            />
          )}
        </Row>
        {billAmount ? (
          <Amount value={billAmount} size={32} />
        ) : (
          <Text variant="title" style={styles.nothingDue}>
            {t('card.bill.nothingDue')}
          </Text>
        )}
        <Text variant="caption" color="textMuted">
          {billAmount ? minimumText : t('card.bill.nextBill')}
        </Text>
      </Column>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexWrap: 'wrap' },
  nothingDue: { marginVertical: 4 },
});
