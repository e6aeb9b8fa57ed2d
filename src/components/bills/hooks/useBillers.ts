import { keepPreviousData } from '@tanstack/react-query';
import { getQueryKey, useApiQuery } from '../../../hooks/useApiQuery';
import { queryClient } from '../../../services/api';
import type { Biller, BillerCategory } from '../types';

export function useBillerSearch(category: BillerCategory, search: string) {
  return useApiQuery(
    '/bills/billers',
    { query: { category, search } },
    { placeholderData: keepPreviousData }
  );
}

export function useBiller(id: string) {
  return useApiQuery('/bills/billers/{id}', { path: { id } });
}

/** Lets the next screen show the biller at once. */
export function cacheBiller(biller: Biller): void {
  queryClient.setQueryData(getQueryKey('/bills/billers/{id}', { path: { id: biller.id } }), biller);
}
