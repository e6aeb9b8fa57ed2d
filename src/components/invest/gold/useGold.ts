import { useEffect, useEffectEvent } from 'react';
import { useApiQuery } from '../../../hooks/useApiQuery';

export const PRICE_REFRESH_MILLISECONDS = 60_000;

/** Live events bring each new price; the poll also notices when the feed has stopped. */
export function useGoldPrice() {
  return useApiQuery(
    '/gold/price',
    {},
    { refetchInterval: PRICE_REFRESH_MILLISECONDS, isPersisted: true }
  );
}

/** Refetches a valuation whenever the sell price differs from the one it may have used. */
export function useRefetchOnGoldPrice(query: {
  refetch: (options: { cancelRefetch: boolean }) => unknown;
}): void {
  const sellPerGram = useGoldPrice().data?.sellPerGram;
  const refetch = useEffectEvent(() => query.refetch({ cancelRefetch: false }));
  useEffect(() => void refetch(), [sellPerGram]);
}

export function useGoldHolding() {
  const query = useApiQuery('/gold/holding', {}, { isPersisted: true });
  useRefetchOnGoldPrice(query);
  return query;
}
