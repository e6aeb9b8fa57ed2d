import { useApiQuery } from '../../../hooks/useApiQuery';
import type { BillNumberParams } from '../../../navigation/params/bills';
import { invalidatePath } from '../../../services/api';
import type { SavedBillNumber } from '../types';

export function useSavedNumbers() {
  return useApiQuery('/bills/saved-numbers', {}, { isPersisted: true });
}

export function refreshSavedNumbers(): Promise<void> {
  return invalidatePath('/bills/saved-numbers');
}

export function findSavedNumber(
  savedNumbers: SavedBillNumber[],
  { billerId, customerNumber }: BillNumberParams
): SavedBillNumber | undefined {
  return savedNumbers.find(
    (saved) => saved.biller.id === billerId && saved.customerNumber === customerNumber
  );
}
