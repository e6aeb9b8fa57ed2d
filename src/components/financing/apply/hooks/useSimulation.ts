import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useDebouncedValue } from '../../../../hooks/useDebouncedValue';
import { api } from '../../../../services/api';
import type { Order } from '../../types';

const PATH = '/financing/simulations';
const REFRESH_INTERVAL_MILLISECONDS = 60_000;

export type Simulation = ReturnType<typeof useSimulation>;

/** Prices `order` on the server as it is typed. Pass undefined while the inputs are incomplete. */
export function useSimulation(order: Order | undefined) {
  const orderJson = order ? JSON.stringify(order) : '';
  const settledJson = useDebouncedValue(orderJson);
  const query = useQuery({
    queryKey: [PATH, settledJson],
    queryFn: () => api.post(PATH, { body: { order: JSON.parse(settledJson) as Order } }),
    enabled: settledJson !== '',
    placeholderData: keepPreviousData,
    refetchInterval: REFRESH_INTERVAL_MILLISECONDS,
  });
  const hasOrder = order !== undefined;
  const isCurrent = orderJson === settledJson;
  return {
    result: hasOrder && !query.error ? query.data : undefined,
    error: hasOrder && isCurrent ? query.error : null,
    /** True while `result` does not yet describe `order`. */
    isUpdating: hasOrder && (!isCurrent || query.isPending || query.isPlaceholderData),
    retry: query.refetch,
  };
}
