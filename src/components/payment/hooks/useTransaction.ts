import { getQueryKey, useApiQuery } from '../../../hooks/useApiQuery';
import { queryClient, type Transaction } from '../../../services/api';

export const POLL_INTERVAL_MILLISECONDS = 3_000;

/** Lets the receipt open at once, and offline. It still refetches on opening. */
export function cacheTransaction(transaction: Transaction): void {
  queryClient.setQueryData(
    getQueryKey('/payments/{id}', { path: { id: transaction.id } }),
    transaction
  );
}

/** Loads a transaction, and polls while it is pending. */
export function useTransaction(id: string) {
  return useApiQuery(
    '/payments/{id}',
    { path: { id } },
    {
      isPersisted: true,
      staleTime: 0,
      refetchInterval: (query) =>
        query.state.data?.status === 'pending' && POLL_INTERVAL_MILLISECONDS,
    }
  );
}
