import { readImageMetadata, renderRotatedPhoto } from '../server/dev/photo-fixtures';
import { buildPdfFile, downloadFile } from './support/files';
import { expect, test } from './support/fixtures';

test('a file attached to an offline task arrives intact after a restart', async ({
  app,
  company,
}) => {
  const api = await company.connectAs(company.member);
  const file = await buildPdfFile('Übergabe 図面 #1.pdf');
  await app.openHome(company.member);
  await app.goOffline();
  await app.pressButton('New task');
  await app.getField('Title').fill('Hand over');
  await app.pressButton('Create task');
  await app.pressButton(/^Hand over/);
  await app.pressButton('Attach a file');
  await app.pickFiles('Choose a file', [file]);
  await expect(app.getText(file.name)).toBeVisible();

  // The restart revokes the picker's URI, as emptying the phone's cache directory does.
  await app.launchApp();
  await app.goOnline();

  await expect
    .poll(() => api.get('/tasks'))
    .toMatchObject({ items: [{ attachments: [{ name: file.name }] }] });
  const [task] = (await api.get('/tasks')).items;
  expect(await downloadFile(api, task.attachments[0].storageKey)).toEqual(file.buffer);
});

test('a rotated photo is uploaded upright, resized and without metadata', async ({
  app,
  company,
}) => {
  const api = await company.connectAs(company.member);
  const photo = { name: 'photo.jpg', mimeType: 'image/jpeg', buffer: await renderRotatedPhoto() };
  const getMember = () => api.get(`/members/${company.member.userId}`);
  await app.openHome(company.member);
  await app.openModule('Settings');

  await app.pressButton('Change profile photo');
  await app.pickFiles('Choose from photos', [photo]);

  await expect.poll(getMember).toMatchObject({ photoKey: expect.any(String) });
  const metadata = await readImageMetadata(await downloadFile(api, (await getMember()).photoKey));
  expect(metadata).toMatchObject({ format: 'jpeg', width: 1200, height: 1600 });
  expect(metadata.exif).toBeUndefined();
});
