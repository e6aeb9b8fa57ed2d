import type { BillItem } from '../types';

type SelectableBill = Pick<BillItem, 'id' | 'isPending' | 'requiredItemIds'>;

/** A bill cannot be paid while its own payment, or that of a bill it requires, is pending. */
export function isPayable(bill: SelectableBill, bills: SelectableBill[]): boolean {
  return !bills.some(
    (other) => other.isPending && (other.id === bill.id || bill.requiredItemIds.includes(other.id))
  );
}

/** Selecting a bill adds the older ones it requires; clearing one drops those that require it. */
export function toggleBill(
  selectedIds: string[],
  bill: SelectableBill,
  bills: SelectableBill[]
): string[] {
  if (!selectedIds.includes(bill.id)) {
    return [...new Set([...selectedIds, ...bill.requiredItemIds, bill.id])];
  }
  return bills
    .filter(
      (other) =>
        selectedIds.includes(other.id) &&
        other.id !== bill.id &&
        !other.requiredItemIds.includes(bill.id)
    )
    .map((other) => other.id);
}

/** react-hook-form reads dots and brackets in a field name as a path. */
export function getAmountFieldName(bill: Pick<BillItem, 'id'>): string {
  return `amount_${bill.id.replace(/[^a-z0-9]/gi, (character) => `_${character.charCodeAt(0)}_`)}`;
}
