import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { groupThousands } from '../../../utils/formatNumbers';
import { createRupiahField } from '../../../utils/formFields';
import { parseRupiah } from '../../../utils/parseInput';
import { Column, FormAmountField, SectionHeader } from '../../common';
import type { BillItem } from '../types';
import { getAmountFieldName, isPayable, toggleBill } from '../utils/billSelection';
import { getItemTitle } from '../utils/describeItems';
import { BillCard } from './BillCard';
import { Footnote } from './Footnote';
import { InquiryLayout, type OrderFormProps } from './InquiryLayout';
import { OrderFooter } from './OrderFooter';

const hasAmountField = (bill: BillItem) => bill.mode !== 'exact';

export function OpenBillsForm({ order, inquiry }: OrderFormProps) {
  const { t } = useTranslation();
  const bills = inquiry.items;
  const payableBills = bills.filter((bill) => isPayable(bill, bills));
  const [selectedIds, setSelectedIds] = useState(() =>
    bills.length === 1 ? payableBills.map((bill) => bill.id) : []
  );
  const selectedBills = payableBills.filter((bill) => selectedIds.includes(bill.id));

  const amountFields = selectedBills.filter(hasAmountField).map(
    (bill) =>
      [
        getAmountFieldName(bill),
        createRupiahField(t, {
          minimum: bill.minimumAmount,
          maximum: bill.maximumAmount ?? undefined,
        }),
      ] as const
  );
  const { control, handleSubmit } = useForm({
    values: Object.fromEntries(
      bills
        .filter(hasAmountField)
        .map((bill) => [getAmountFieldName(bill), groupThousands(bill.amount || '')])
    ),
    resetOptions: { keepDirtyValues: true },
    resolver: zodResolver(z.object(Object.fromEntries(amountFields))),
  });
  const amountTexts = useWatch({ control });
  const getAmount = (bill: BillItem) =>
    hasAmountField(bill)
      ? (parseRupiah(amountTexts[getAmountFieldName(bill)] ?? '') ?? 0)
      : bill.amount;

  const describeRemainder = (bill: BillItem) => {
    const amount = bill.amount - getAmount(bill);
    return bill.mode === 'partial' && amount > 0
      ? t('bills.inquiry.remainsAfter', { amount })
      : undefined;
  };

  // An exact bill is sent without an amount, so that a re-run inquiry prices it anew.
  const handleContinue = handleSubmit((amounts) =>
    order.payItems(
      selectedBills.map((bill) => ({ id: bill.id, amount: amounts[getAmountFieldName(bill)] }))
    )
  );

  const isAllSelected = selectedBills.length === payableBills.length;
  const selectAllAction = {
    label: t(isAllSelected ? 'bills.inquiry.clearSelection' : 'bills.inquiry.selectAll'),
    onPress: () => setSelectedIds(isAllSelected ? [] : payableBills.map((bill) => bill.id)),
  };
  const summaries = [t('bills.inquiry.noSelection'), t('bills.inquiry.oneSelected')];

  return (
    <InquiryLayout
      order={order}
      footer={
        <OrderFooter
          order={order}
          inquiry={inquiry}
          summary={
            summaries[selectedBills.length] ??
            t('bills.inquiry.selected', { billCount: selectedBills.length })
          }
          amount={selectedBills.reduce((sum, bill) => sum + getAmount(bill), 0)}
          isDisabled={selectedBills.length === 0}
          onContinue={handleContinue}
        />
      }
    >
      <Column gap="md">
        <SectionHeader
          title={
            bills.length === 1
              ? t('bills.inquiry.oneOpenBill')
              : t('bills.inquiry.openBills', { billCount: bills.length })
          }
          action={payableBills.length > 1 ? selectAllAction : undefined}
        />
        {bills.map((bill) => (
          <BillCard
            key={bill.id}
            bill={bill}
            isSelected={selectedBills.includes(bill)}
            isPayable={payableBills.includes(bill)}
            onToggle={() => setSelectedIds(toggleBill(selectedIds, bill, bills))}
            amountField={
              hasAmountField(bill) && (
                <FormAmountField
                  control={control}
                  name={getAmountFieldName(bill)}
                  label={t('bills.inquiry.amount')}
                  aria-label={t('bills.inquiry.amountFor', { name: getItemTitle(bill) })}
                  hint={describeRemainder(bill)}
                />
              )
            }
          />
        ))}
        {bills.some((bill) => bill.requiredItemIds.length > 0) && (
          <Footnote text={t('bills.inquiry.oldestFirst')} />
        )}
      </Column>
    </InquiryLayout>
  );
}
