import AsyncStorage from '@react-native-async-storage/async-storage';
import { Account } from '../../src/api/account';
import { deleteFormerDomainData } from '../../src/api/former-domains';
import { SessionManager } from '../../src/api/session-manager';
import { buildWrite } from '../factories/outbox';
import { createFakeServices } from '../support/fake-services';

async function openAccount({ secureStore, fileStore }) {
  const account = new Account(new SessionManager({ secureStore }), 'maya', 'maya', fileStore);
  await account.open();
  return account;
}

it("reuses an upload's storage key in a write made after a restart", async () => {
  const services = createFakeServices();
  const { outbox } = await openAccount(services);
  await outbox.addWrite(buildWrite({ localFiles: [{ localKey: 'local-1', storageKey: 'key-1' }] }));

  const { files } = await openAccount(services);

  expect(files.getLocalFiles([{ storageKey: 'local-1' }])).toMatchObject([{ storageKey: 'key-1' }]);
});

it('deletes a picked file that no write holds at the next launch', async () => {
  const services = createFakeServices();
  await (await openAccount(services)).files.stageUpload({ uri: 'file:///a.pdf', name: 'a.pdf' });

  await openAccount(services);

  expect(services.fileStore.files.size).toBe(0);
});

it("deletes offline copies with the account's data", async () => {
  const services = createFakeServices();
  services.fileStore.files.set(
    'documents/accounts/maya/domains/norfield/key-1',
    'file:///plan.pdf',
  );

  await (await openAccount(services)).deleteStoredData();

  expect(services.fileStore.files.size).toBe(0);
});

it("stores nothing after the account's data is deleted", async () => {
  const account = await openAccount(createFakeServices());
  await account.deleteStoredData();

  account.queryClient.setQueryData(['norfield', 'task'], 'late response');
  await Promise.allSettled([account.storage.writeValue('domains/norfield/drafts/a', 'late draft')]);

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

it('deletes the drafts of a former domain that has no cached query', async () => {
  const account = await openAccount(createFakeServices());
  await account.storage.writeValue('domains/former/drafts/a', 'draft');
  await account.storage.writeValue('domains/norfield/drafts/a', 'draft');

  await deleteFormerDomainData(account, ['norfield']);

  expect(await account.storage.listKeys('')).toEqual(['domains/norfield/drafts/a']);
});

it('deletes the files of a former domain that has no cached query', async () => {
  const services = createFakeServices();
  services.fileStore.files.set('cache/accounts/maya/domains/former/key-1', 'file:///plan.pdf');

  await deleteFormerDomainData(await openAccount(services), ['norfield']);

  expect(services.fileStore.files.size).toBe(0);
});
