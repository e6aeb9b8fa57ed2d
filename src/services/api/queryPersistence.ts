import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { DehydratedState, InfiniteData } from '@tanstack/react-query';
import type {
  PersistedClient,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import { customerStorage } from '../customerStorage';
import { useSession } from '../session';

type StoredQuery = DehydratedState['queries'][number];

export const MAX_QUERY_COUNT_PER_PATH = 20;

/** A throttled write or a slow read can finish after a sign-out; neither may bring data back. */
const signedInStorage: typeof customerStorage = {
  async getItem(key) {
    const value = await customerStorage.getItem(key);
    return useSession.getState().session ? value : null;
  },
  setItem: (key, value) =>
    useSession.getState().session
      ? customerStorage.setItem(key, value)
      : customerStorage.removeItem(key),
  removeItem: customerStorage.removeItem,
};

function selectLatestQueries(queries: StoredQuery[]): StoredQuery[] {
  const countsByPath = new Map<unknown, number>();
  return [...queries]
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .filter(({ queryKey: [path] }) => {
      const queryCount = (countsByPath.get(path) ?? 0) + 1;
      countsByPath.set(path, queryCount);
      return queryCount <= MAX_QUERY_COUNT_PER_PATH;
    });
}

function selectFirstPage({ pages, pageParams }: InfiniteData<unknown>): InfiniteData<unknown> {
  return { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) };
}

/** Stored as stale, so that each launch refetches and thereby detects an unreachable server. */
function toStoredQuery(query: StoredQuery): StoredQuery {
  const isPaged = query.queryKey[2] === 'pages';
  const data = isPaged
    ? selectFirstPage(query.state.data as InfiniteData<unknown>)
    : query.state.data;
  return { ...query, state: { ...query.state, data, isInvalidated: true } };
}

function serializeClient(client: PersistedClient): string {
  const queries = selectLatestQueries(client.clientState.queries).map(toStoredQuery);
  return JSON.stringify({ ...client, clientState: { ...client.clientState, queries } });
}

/** Only queries that opt in with `isPersisted` reach the device's storage. */
export const persistOptions: Omit<PersistQueryClientOptions, 'queryClient'> = {
  persister: createAsyncStoragePersister({
    storage: signedInStorage,
    key: 'queries',
    serialize: serializeClient,
  }),
  maxAge: Infinity,
  hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
  dehydrateOptions: {
    shouldDehydrateQuery: (query) => !!query.meta?.isPersisted && query.state.data !== undefined,
    shouldDehydrateMutation: () => false,
  },
};
