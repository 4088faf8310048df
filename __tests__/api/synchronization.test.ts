import { leaveDomain } from '../../src/api/domains';
import { getCachedRecords, prefetchList } from '../../src/api/lists';
import { buildPhotoUpdate } from '../../src/api/profile';
import { DOMAINS_KEY } from '../../src/api/query-keys';
import { queueWrite } from '../../src/api/writes';
import { buildDomain, buildPage, buildUser } from '../factories/accounts';
import { buildWrite } from '../factories/outbox';
import { delayResponse, respondWithTimeout, withholdResponse } from '../support/fake-api';
import { openSignedInAccount } from '../support/open-account';

const TASK_LIST = { resourceType: 'task', request: { method: 'get', url: '/tasks' } };

function openWithTasks(listHandler = buildPage([{ id: 'listed' }])) {
  return openSignedInAccount({ 'GET /tasks': listHandler, 'POST /*/create': { id: 'created' } });
}

async function sendCreate(account) {
  await account.outbox.addWrite(buildWrite({ recordId: 'created', effect: 'create' }));
  await jest.advanceTimersByTimeAsync(1000);
}

it('adds a written record to a first load that started before the write', async () => {
  const { account, scope } = await openWithTasks(
    delayResponse(500, () => buildPage([{ id: 'listed' }])),
  );
  void prefetchList(scope, TASK_LIST);

  await sendCreate(account);

  expect(getCachedRecords(scope, TASK_LIST)).toEqual([{ id: 'listed' }, { id: 'created' }]);
});

it('repeats a prefetch that a write cancelled', async () => {
  const { api, account, scope } = await openWithTasks();
  await prefetchList(scope, TASK_LIST);
  await account.queryClient.invalidateQueries();
  api.setRoutes({ 'GET /tasks': delayResponse(500, () => buildPage([{ id: 'refetched' }])) });
  void prefetchList(scope, TASK_LIST);

  await sendCreate(account);

  expect(getCachedRecords(scope, TASK_LIST)).toEqual([{ id: 'refetched' }]);
});

it('keeps a written record out of a list whose filter excludes it', async () => {
  const { account, scope } = await openWithTasks();
  await prefetchList(scope, { ...TASK_LIST, includesRecord: ({ id }) => id === 'listed' });

  await sendCreate(account);

  expect(getCachedRecords(scope, TASK_LIST)).toEqual([{ id: 'listed' }]);
});

it('does not repeat a prefetch after one minute', async () => {
  const { api, scope } = await openWithTasks();
  await prefetchList(scope, TASK_LIST);
  await jest.advanceTimersByTimeAsync(60_000);

  await prefetchList(scope, TASK_LIST);

  expect(api.getRequests('GET /tasks')).toHaveLength(1);
});

it.each([
  ['succeeds', {}, []],
  ['fails', respondWithTimeout, [false]],
  ['stalls', withholdResponse, [false]],
])(
  'decides reachability after a lost request when the probe %s',
  async (_description, handler, expectedChanges) => {
    const { account } = await openSignedInAccount({
      'GET /tasks': respondWithTimeout,
      'GET /health': handler,
    });
    const changes = [];
    account.connectivity.store.subscribe((state) => changes.push(state.isServerReachable));

    await Promise.allSettled([account.client.sendRequest(TASK_LIST.request)]);
    await jest.advanceTimersByTimeAsync(2000);

    expect(changes).toEqual(expectedChanges);
  },
);

it('sends a profile photo that was queued in a domain which the user then left', async () => {
  const { api, account, scope } = await openSignedInAccount({
    'POST /domains/*/leave': {},
    'POST /files': respondWithTimeout,
  });
  account.queryClient.setQueryData(DOMAINS_KEY, [buildDomain(), buildDomain({ id: 'other' })]);
  const photo = await account.files.stageUpload({ uri: 'file:///a.jpg', name: 'a.jpg' });
  await queueWrite(scope, buildPhotoUpdate(buildUser(), photo));
  await jest.advanceTimersByTimeAsync(0);

  await leaveDomain(account, 'norfield');
  api.setRoutes({
    'POST /files': ({ body }) => ({ storageKey: `key-in-${body.getAll('domainId')}` }),
  });
  await jest.advanceTimersByTimeAsync(2000);

  expect(api.getRequests('PATCH /me')).toMatchObject([{ body: { photoKey: 'key-in-other' } }]);
});

it("aborts a download when the account's data is deleted", async () => {
  const { account, fileStore } = await openSignedInAccount();
  fileStore.downloadFile.mockImplementation(withholdResponse);
  void account.files.loadFile('norfield', { storageKey: 'key-1', name: 'plan.pdf' });
  await jest.advanceTimersByTimeAsync(0);

  await account.deleteStoredData();

  expect(fileStore.downloadFile.mock.calls[0][0].signal.aborted).toBe(true);
});
