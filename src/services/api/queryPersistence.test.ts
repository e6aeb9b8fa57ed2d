import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';
import { endSession, restoreSession, startSession } from '../session';
import { queryClient } from './queryClient';
import { MAX_QUERY_COUNT_PER_PATH, persistOptions } from './queryPersistence';

const options = { ...persistOptions, queryClient };

function cacheQuery(queryKey, data, { isPersisted = true, updatedAt = 1 } = {}) {
  queryClient
    .getQueryCache()
    .build(queryClient, { queryKey, meta: { isPersisted }, gcTime: Infinity })
    .setData(data, { updatedAt });
}

async function saveAndRestore() {
  await Promise.all([persistQueryClientSave(options), jest.runAllTimersAsync()]);
  queryClient.clear();
  await persistQueryClientRestore(options);
  return queryClient.getQueryCache().getAll();
}

beforeAll(() => jest.useFakeTimers());

beforeEach(async () => {
  await restoreSession({
    getItem: async () => null,
    setItem: async () => {},
    removeItem: async () => {},
  });
  await startSession({ accessToken: 'token', scope: 'banking' });
});

test('only queries that opt in are stored', async () => {
  cacheQuery(['/accounts', {}], { balance: 1 });
  cacheQuery(['/notifications', {}], { items: [] }, { isPersisted: false });

  const queries = await saveAndRestore();

  expect(queries.map((query) => query.queryKey[0])).toEqual(['/accounts']);
});

test('a restored query keeps its timestamp and is stale', async () => {
  cacheQuery(['/accounts', {}], { balance: 1 }, { updatedAt: 1234 });

  const [query] = await saveAndRestore();

  expect(query.state).toMatchObject({ dataUpdatedAt: 1234, isInvalidated: true });
});

test('many receipts evict the oldest receipts and never the balances', async () => {
  cacheQuery(['/accounts', {}], { balance: 1 });
  for (let index = 0; index <= MAX_QUERY_COUNT_PER_PATH; index++) {
    cacheQuery(['/payments/{id}', index], {}, { updatedAt: 100 + index });
  }

  const keys = (await saveAndRestore()).map((query) => query.queryKey);

  expect(keys).toHaveLength(MAX_QUERY_COUNT_PER_PATH + 1);
  expect(keys).toContainEqual(['/accounts', {}]);
  expect(keys).not.toContainEqual(['/payments/{id}', 0]);
});

test('a paged query stores its first page only', async () => {
  cacheQuery(['/transactions', {}, 'pages'], { pages: ['a', 'b'], pageParams: [null, 'cursor'] });

  const [query] = await saveAndRestore();

  expect(query.state.data).toEqual({ pages: ['a'], pageParams: [null] });
});

test('a throttled write that runs after sign-out stores nothing', async () => {
  cacheQuery(['/accounts', {}], { balance: 1 });
  await saveAndRestore();
  const throttledWrite = persistQueryClientSave(options);

  await endSession('signed_out');
  await Promise.all([throttledWrite, jest.runAllTimersAsync()]);

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
