import { act, screen } from '@testing-library/react-native';
import { buildPage } from '../../factories/accounts';
import { buildDocument } from '../../factories/documents';
import { respondWithError } from '../../support/fake-api';
import { advanceTime, pressButton, setOnline } from '../../support/render-app';
import {
  DOCUMENTS_ROUTE,
  openDocuments,
  renderDocuments,
  runDocumentAction,
} from '../../support/render-documents';

const DOCUMENT_ROUTE = 'GET /domains/*/documents/*';
const COPY_DIRECTORY = 'documents/accounts/maya/domains/norfield';

async function saveCopy() {
  const app = await renderDocuments();
  await runDocumentAction('Save offline');
  return app;
}

async function saveOutdatedCopy() {
  const app = await saveCopy();
  app.api.setRoutes({
    [DOCUMENTS_ROUTE]: buildPage([buildDocument({ currentVersion: 2, storageKey: 'key-2' })]),
  });
  await advanceTime(31_000);
  return app;
}

async function startSlowDownload() {
  const app = await renderDocuments();
  const { downloadFile } = app.services.fileStore;
  downloadFile.mockImplementation(
    ({ signal }) => new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
  );
  await runDocumentAction('Save offline');
  return { ...app, download: downloadFile.mock.calls[0][0] };
}

async function endMembership(api) {
  api.setRoutes({ 'GET /domains': buildPage([]) });
  await setOnline(false);
  await setOnline(true);
}

it('marks the row after a restart', async () => {
  const { restartApp } = await saveCopy();

  await restartApp();
  await openDocuments();

  expect(screen.getByLabelText('Saved offline')).toBeOnTheScreen();
});

it('shows progress until the download is cancelled', async () => {
  const { download } = await startSlowDownload();
  act(() => download.onProgress(1024));
  expect(screen.getByText('50%')).toBeOnTheScreen();

  await pressButton('Cancel the download of plan.pdf');

  expect(screen.queryByLabelText(/^Sav(ed|ing) offline$/)).toBeNull();
});

it('says in Offline downloads that a newer version exists', async () => {
  await saveOutdatedCopy();

  await pressButton('Offline downloads');

  expect(screen.getByText('Newer version available')).toBeOnTheScreen();
});

it('opens an outdated copy offline without a download', async () => {
  const { services } = await saveOutdatedCopy();
  services.fileStore.downloadFile.mockRejectedValue(new Error('No network'));
  await setOnline(false);

  await pressButton(/^plan\.pdf/);

  expect(screen.getByText('PDF view of plan.pdf')).toBeOnTheScreen();
});

it('replaces the file of an outdated copy on update', async () => {
  const { services } = await saveOutdatedCopy();

  await runDocumentAction('Update offline copy');

  expect([...services.fileStore.files.keys()]).toEqual([`${COPY_DIRECTORY}/key-2`]);
});

it.each(['Remove offline copy', 'Delete'])('deletes the saved file on "%s"', async (label) => {
  const { services } = await saveCopy();

  await runDocumentAction(label);

  expect(services.fileStore.files.size).toBe(0);
});

it('deletes the saved file of an inaccessible document when the domain opens', async () => {
  const { api, services, restartApp } = await saveCopy();
  api.setRoutes({ [DOCUMENT_ROUTE]: respondWithError(404, 'not_found') });

  await restartApp();

  expect(services.fileStore.files.size).toBe(0);
});

it('keeps the saved file when its check fails with a server error', async () => {
  const { api, services, restartApp } = await saveCopy();
  api.setRoutes({ [DOCUMENT_ROUTE]: respondWithError(500, 'internal_error') });

  await restartApp();

  expect(services.fileStore.files.size).toBe(1);
});

it('removes an inaccessible document from Offline downloads', async () => {
  const { api } = await saveCopy();
  api.setRoutes({ [DOCUMENT_ROUTE]: respondWithError(404, 'not_found') });

  await pressButton('Offline downloads');

  expect(await screen.findByText('Nothing saved offline')).toBeOnTheScreen();
});

it('deletes the saved file when the membership ends', async () => {
  const { api, services } = await saveCopy();

  await endMembership(api);

  expect(services.fileStore.files.size).toBe(0);
});

it('aborts a download when the membership ends', async () => {
  const { api, download } = await startSlowDownload();

  await endMembership(api);

  expect(download.signal.aborted).toBe(true);
});
