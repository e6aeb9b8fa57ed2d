import { persistQueryClientSave } from '@tanstack/react-query-persist-client';
import { screen } from '@testing-library/react-native';
import { createTransaction, defaultResponses } from '../dev/api/responses';
import { pressButton, renderApp } from '../dev/testing/renderApp';
import { getQueryKey } from './hooks/useApiQuery';
import { persistOptions, queryClient } from './services/api';
import { useSession } from './services/session';

const MAX_MOUNTED_ROW_COUNT = 60;

const listEvaluatedSurahs = () =>
  Object.keys(require.cache).filter((path) => /generated.surahs.\d+\.json$/.test(path));

async function openLongestSurah() {
  await renderApp({ isSignedIn: false });
  await pressButton("Prayer times & Qur'an");
  await pressButton(/^Qur'an/);
  await pressButton(/286 ayat/);
  return screen.findAllByTestId('ayah');
}

async function storeQuery(queryKey, data) {
  useSession.setState({ session: { accessToken: 'token', scope: 'banking' } });
  queryClient
    .getQueryCache()
    .build(queryClient, { queryKey, meta: { isPersisted: true } })
    .setData(data);
  await persistQueryClientSave({ ...persistOptions, queryClient });
  queryClient.clear();
}

// The persister throttles writes across tests, so this test precedes every other render.
test('Home shows cached content before any response', async () => {
  await storeQuery(getQueryKey('/profile'), {
    ...defaultResponses['GET /profile'],
    fullName: 'Cached Name',
  });

  const api = await renderApp();
  api.failureMode = 'lostResponse';

  expect(await screen.findByText('Cached Name')).toBeOnTheScreen();
});

// Modules stay evaluated for the whole file, so this test precedes those that open a surah.
test("start-up evaluates no Qur'an text", async () => {
  await renderApp();
  await screen.findByText('Recent transactions');

  expect(listEvaluatedSurahs()).toEqual([]);
});

test('opening a surah evaluates its text only', async () => {
  await openLongestSurah();

  expect(listEvaluatedSurahs()).toEqual([expect.stringMatching(/\b2\.json$/)]);
});

test('a surah of 286 ayat mounts at most 60 rows', async () => {
  const rows = await openLongestSurah();

  expect(rows.length).toBeLessThanOrEqual(MAX_MOUNTED_ROW_COUNT);
});

test('a list of 10,000 transactions mounts at most 60 rows', async () => {
  const items = Array.from({ length: 10_000 }, (_, index) => createTransaction({ id: `${index}` }));
  await renderApp({
    responses: {
      'GET /transactions': ({ query }) => ({
        items: query.limit === '5' ? [] : items,
        nextCursor: null,
      }),
    },
  });
  await screen.findByText('Recent transactions');

  await pressButton('See all');

  const rows = await screen.findAllByText(items[0].counterparty);
  expect(rows.length).toBeLessThanOrEqual(MAX_MOUNTED_ROW_COUNT);
});

test('a list of 200 saved recipients mounts at most 60 rows', async () => {
  const saved = Array.from({ length: 200 }, (_, index) => ({
    id: `${index}`,
    name: 'Budi Santoso',
    nickname: null,
    bankCode: '014',
    bankName: 'BCA',
    accountNumber: '1234567890',
  }));
  await renderApp({ responses: { 'GET /beneficiaries': { recent: [], saved } } });
  await screen.findByText('Recent transactions');

  await pressButton('Transfer');

  const rows = await screen.findAllByText('Budi Santoso');
  expect(rows.length).toBeLessThanOrEqual(MAX_MOUNTED_ROW_COUNT);
});
