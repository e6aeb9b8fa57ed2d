import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { pickText } from '../../../i18n';
import { useTheme, type ColorName } from '../../../theme';
import type { DetailItem } from '../../../types/presentation';
import { formatRupiah } from '../../../utils/formatNumbers';
import { Card, Column, DetailList, Divider, Icon, Row, Text, Touchable } from '../../common';
import type { BillItem } from '../types';
import { getItemTitle } from '../utils/describeItems';

interface Caption {
  text: string;
  color: ColorName;
}

function listCaptions(bill: BillItem, isPayable: boolean, t: TFunction): Caption[] {
  const { dueDate, overdueDayCount: dayCount, mode, minimumAmount, maximumAmount } = bill;
  const captions: Caption[] = [];
  if (dueDate) {
    captions.push({ text: t('bills.inquiry.due', { dueDate }), color: 'textMuted' });
  }
  if (mode !== 'exact') {
    captions.push({
      text: t(`bills.inquiry.modes.${mode}`, { minimumAmount, maximumAmount }),
      color: 'textMuted',
    });
  }
  if (!isPayable) {
    captions.push({
      text: t(bill.isPending ? 'bills.inquiry.pending' : 'bills.inquiry.blocked'),
      color: 'warning',
    });
  } else if (dayCount > 0) {
    captions.push({
      text:
        dayCount === 1
          ? t('bills.inquiry.overdueOneDay')
          : t('bills.inquiry.overdue', { dayCount }),
      color: 'error',
    });
  }
  return captions;
}

function listBreakdown({ components, paidAmount }: BillItem, t: TFunction): DetailItem[] {
  const rows: DetailItem[] = components.map(({ name, amount }) => ({
    label: pickText(name),
    value: formatRupiah(amount),
  }));
  return paidAmount
    ? [
        ...rows,
        {
          label: t('bills.inquiry.alreadyPaid'),
          value: formatRupiah(paidAmount),
          color: 'success',
        },
      ]
    : rows;
}

interface BillCardProps {
  bill: BillItem;
  isSelected: boolean;
  isPayable: boolean;
  onToggle: () => void;
  /** Shown while the bill is selected. */
  amountField: ReactNode;
}

export function BillCard({ bill, isSelected, isPayable, onToggle, amountField }: BillCardProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const breakdown = listBreakdown(bill, t);
  const checkboxIcon = isSelected ? 'checkbox-marked' : 'checkbox-blank-outline';
  const heading = (
    <Row style={styles.heading}>
      <Icon
        name={isPayable ? checkboxIcon : 'clock-outline'}
        size={24}
        color={isSelected ? 'accent' : 'textMuted'}
      />
      <Column isFlexible>
        <Row gap="sm" align="flex-start" isWrapping>
          <Text variant="rowTitle" style={styles.title}>
            {getItemTitle(bill)}
          </Text>
          {bill.amount > 0 && <Text variant="rowTitle">{formatRupiah(bill.amount)}</Text>}
        </Row>
        {listCaptions(bill, isPayable, t).map(({ text, color }) => (
          <Text key={text} variant="caption" color={color}>
            {text}
          </Text>
        ))}
      </Column>
    </Row>
  );
  return (
    <Card style={[styles.card, { borderColor: isSelected ? colors.accent : colors.surface }]}>
      {isPayable ? (
        <Touchable role="checkbox" aria-checked={isSelected} onPress={onToggle}>
          {heading}
        </Touchable>
      ) : (
        heading
      )}
      {(breakdown.length > 0 || (isSelected && !!amountField)) && (
        <Column gap="md" style={styles.body}>
          <Divider />
          {breakdown.length > 0 && <DetailList items={breakdown} />}
          {isSelected && amountField}
        </Column>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, borderWidth: 1 },
  heading: { padding: 14 },
  title: { flexGrow: 1, flexShrink: 1, flexBasis: 104 },
  body: { paddingHorizontal: 14, paddingBottom: 14 },
});
