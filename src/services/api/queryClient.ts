import { QueryClient } from '@tanstack/react-query';
import { isRefusal } from './ApiError';

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: 15_000,
      retry: (failureCount, error) => !isRefusal(error) && failureCount < 1,
      refetchOnReconnect: 'always',
    },
    // A request made offline fails at once; it is never queued to run later by itself.
    // Variables can hold a PIN, so a finished mutation is not kept.
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

/** Refetches the GET requests whose path starts with `pathPrefix`. */
export function invalidatePath(pathPrefix: string): Promise<void> {
  return queryClient.invalidateQueries({
    predicate: (query) => String(query.queryKey[0]).startsWith(pathPrefix),
  });
}
