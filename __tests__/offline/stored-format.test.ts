import AsyncStorage from '@react-native-async-storage/async-storage';
import { openSignedInAccount } from '../support/open-account';

/** An item as format version 1 stores it. Phones hold this text, so it must never be edited. */
const VERSION_1_OUTBOX_ITEM = `{"formatVersion":1,"value":{
  "id":"item-1","sequence":1,"op":"task.addAttachment","title":"plan.pdf",
  "payload":{"method":"post","url":"/domains/norfield/tasks/task-1/attachments","data":{"id":"attachment-1","storageKey":"local-1"}},
  "domainId":"norfield","resourceType":"task","recordId":"task-1","effect":"update",
  "baseRecord":{"id":"task-1","attachments":[]},"patch":{},
  "elementPatch":{"field":"attachments","element":{"id":"attachment-1","storageKey":"local-1"}},
  "localFiles":[{"localKey":"local-1","name":"plan.pdf","sizeBytes":1000,"storageKey":"key-1"}],
  "dependencyIds":[],"state":"pending","attempts":0,"serverErrorCount":0,"lastError":null,
  "createdAt":"2027-01-09T08:00:00.000Z"}}`;

it('continues a session of format version 1', async () => {
  const { api, account } = await openSignedInAccount();

  await account.client.sendRequest({ method: 'get', url: '/health' });

  expect(api.getRequests('POST /auth/refresh')).toMatchObject([
    { body: { refreshToken: 'stored-token' }, config: { baseURL: 'https://api.worklane.test' } },
  ]);
});

it('sends an outbox item of format version 1', async () => {
  await AsyncStorage.setItem('accounts/maya/outbox/item-1', VERSION_1_OUTBOX_ITEM);

  const { api } = await openSignedInAccount();

  const [request] = api.getRequests('POST /domains/norfield/tasks/task-1/attachments');
  expect(request.body).toEqual({ id: 'attachment-1', storageKey: 'key-1' });
  expect(request.config.headers['Idempotency-Key']).toBe('item-1');
});
