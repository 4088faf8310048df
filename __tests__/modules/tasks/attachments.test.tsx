import { screen } from '@testing-library/react-native';
import { buildPage } from '../../factories/accounts';
import { buildTask } from '../../factories/tasks';
import { respondWithError, withholdResponse } from '../../support/fake-api';
import { advanceTime, pressButton, renderApp, setOnline } from '../../support/render-app';

const ATTACH_ROUTE = 'POST /domains/*/tasks/*/attachments';

async function openPicker(routes) {
  const app = await renderApp({
    routes: {
      'GET /domains/*/tasks': buildPage([buildTask()]),
      'POST /files': { storageKey: 'key-1' },
      ...routes,
    },
  });
  await pressButton(/^Inspect boiler/);
  await pressButton('Attach a file');
  return app;
}

it("sends the upload's storage key in the request", async () => {
  const { api } = await openPicker();

  await pressButton('Choose a file');

  expect(api.getRequests(ATTACH_ROUTE)[0].body.storageKey).toBe('key-1');
});

it('does not upload again when the request is retried after a restart', async () => {
  const { api, restartApp } = await openPicker({
    [ATTACH_ROUTE]: respondWithError(500, 'internal_error'),
  });
  await pressButton('Choose a file');

  await restartApp();

  expect(api.getRequests(ATTACH_ROUTE).length).toBeGreaterThan(1);
  expect(api.getRequests('POST /files')).toHaveLength(1);
});

it('removes the staged file once its write is applied', async () => {
  const { services } = await openPicker({ [ATTACH_ROUTE]: buildTask() });

  await pressButton('Choose a file');

  expect([...services.fileStore.files.keys()]).toEqual([
    'cache/accounts/maya/domains/norfield/key-1',
  ]);
});

it('uploads a HEIC photo as JPEG', async () => {
  const { api } = await openPicker();

  await pressButton('Choose from photos');

  expect(api.getRequests('POST /files')[0].body.get('name')).toBe('photo.jpg');
});

it('names a photo whose conversion fails', async () => {
  const { services } = await openPicker();
  services.filePickers.convertPhoto.mockRejectedValue(new Error('Corrupt image'));

  await pressButton('Choose from photos');

  expect(screen.getByText(/“photo.heic” was not added/)).toBeOnTheScreen();
});

it('refuses an oversized file before queueing it', async () => {
  const { services } = await openPicker();
  services.filePickers.pickDocuments.mockResolvedValue([
    { uri: 'file:///a', name: 'video.mov', mime: 'video/quicktime', sizeBytes: 26_214_401 },
  ]);

  await pressButton('Choose a file');

  expect(screen.getByText(/larger than 25 MB/)).toBeOnTheScreen();
  expect(services.fileStore.files.size).toBe(0);
});

it('offers the file picker when the camera is denied', async () => {
  const { services } = await openPicker();
  services.filePickers.takePhoto.mockRejectedValue(new Error('Denied'));

  await pressButton('Take a photo');

  expect(screen.getByText('plan.pdf')).toBeOnTheScreen();
});

it('aborts the upload on Cancel', async () => {
  const { api } = await openPicker({ 'POST /files': withholdResponse });
  await pressButton('Choose a file');

  await pressButton('Cancel the upload of plan.pdf');

  expect(api.getRequests('POST /files')[0].config.signal.aborted).toBe(true);
});

it('keeps only the other pending attachment after one is cancelled', async () => {
  await openPicker();
  await setOnline(false);
  await pressButton('Choose a file');
  await pressButton('Attach a file');
  await pressButton('Take a photo');

  await pressButton('Cancel the upload of plan.pdf');

  expect(screen.getByText(/\.(pdf|jpg)$/)).toHaveTextContent('camera.jpg');
});

it.each([
  [14_000, false],
  [16_000, true],
])('%i ms after the last progress, the upload has timed out: %s', async (idleMs, isAborted) => {
  const { api } = await openPicker({
    'POST /files': ({ config }) => {
      setTimeout(() => config.onUploadProgress({ loaded: 500 }), 10_000);
      return withholdResponse();
    },
  });
  await pressButton('Choose a file');

  await advanceTime(10_000 + idleMs);

  expect(api.getRequests('POST /files')[0].config.signal.aborted).toBe(isAborted);
});
