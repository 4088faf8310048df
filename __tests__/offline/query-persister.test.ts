import { QueryClient } from '@tanstack/react-query';
import { isEssentialQuery } from '../../src/api/query-keys';
import { QueryPersister } from '../../src/offline/query-persister';
import { ScopedStorage } from '../../src/offline/scoped-storage';

const QUERY_KEY = ['norfield', 'task'];

async function openCache() {
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  const persister = new QueryPersister(queryClient, new ScopedStorage('test/'), isEssentialQuery);
  await persister.start();
  return { queryClient, persister };
}

async function reopenCache(persister) {
  await persister.stop();
  return (await openCache()).queryClient;
}

function overfillCache(queryClient) {
  [1, 2, 3, 4, 5, 6, 7, 8, 9].forEach((index) =>
    queryClient.setQueryData(['norfield', index], 'x'.repeat(550_000)),
  );
}

it('restores data that is a year old', async () => {
  const { queryClient, persister } = await openCache();
  queryClient.setQueryData(QUERY_KEY, 'saved');
  jest.setSystemTime(new Date('2028-01-14'));

  expect((await reopenCache(persister)).getQueryData(QUERY_KEY)).toBe('saved');
});

it('keeps data whose refetch failed', async () => {
  const { queryClient, persister } = await openCache();
  queryClient.setQueryData(QUERY_KEY, 'saved');

  await queryClient.prefetchQuery({
    queryKey: QUERY_KEY,
    queryFn: () => Promise.reject(new Error('Offline')),
  });

  expect((await reopenCache(persister)).getQueryData(QUERY_KEY)).toBe('saved');
});

it('does not persist a transient query', async () => {
  const { queryClient, persister } = await openCache();

  await queryClient.prefetchQuery({
    queryKey: QUERY_KEY,
    queryFn: async () => 'result',
    meta: { isTransient: true },
  });

  expect((await reopenCache(persister)).getQueryData(QUERY_KEY)).toBeUndefined();
});

it('evicts the least recently used queries above the size limit', async () => {
  const { queryClient, persister } = await openCache();

  overfillCache(queryClient);

  const restoredKeys = (await reopenCache(persister))
    .getQueriesData({})
    .map(([queryKey]) => queryKey[1]);
  expect(restoredKeys).toEqual([3, 4, 5, 6, 7, 8, 9]);
});

it('persists the first pages of a list that exceeds one storage key', async () => {
  const { queryClient, persister } = await openCache();
  const page = { items: ['x'.repeat(250_000)], nextCursor: 'next' };

  queryClient.setQueryData(QUERY_KEY, {
    pages: [page, page, page, page],
    pageParams: [null, 'a', 'b', 'c'],
  });

  expect((await reopenCache(persister)).getQueryData(QUERY_KEY).pageParams).toEqual([null, 'a']);
});

it('persists the first records of a page that exceeds one storage key', async () => {
  const { queryClient, persister } = await openCache();
  const items = ['a', 'b', 'c'].map((id) => ({ id, text: 'x'.repeat(250_000) }));

  queryClient.setQueryData(QUERY_KEY, {
    pages: [{ items, nextCursor: 'next' }],
    pageParams: [null],
  });

  expect((await reopenCache(persister)).getQueryData(QUERY_KEY).pages).toMatchObject([
    { items: [{ id: 'a' }, { id: 'b' }], nextCursor: null },
  ]);
});

it.each([
  ['account', 'domains'],
  ['norfield', 'directory'],
])('never evicts the query %s/%s', async (scope, resourceType) => {
  const { queryClient, persister } = await openCache();
  queryClient.setQueryData([scope, resourceType], 'saved');

  overfillCache(queryClient);

  expect((await reopenCache(persister)).getQueryData([scope, resourceType])).toBe('saved');
});

it('frees the memory of an evicted query', async () => {
  const { queryClient, persister } = await openCache();

  overfillCache(queryClient);
  await persister.flush();

  expect(queryClient.getQueriesData({})).toHaveLength(7);
});
