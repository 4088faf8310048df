import { buildPhotoFile } from '../support/files';
import { expect, test } from '../support/fixtures';
import { captureScreen, demoLogins } from './capture';

test('PDF viewer', async ({ app }) => {
  await app.openHome(demoLogins.manager, 'Norfield');
  await app.pressButton(/^Inspect boiler/);
  await app.pressButton(/^certificate/);
  await expect(app.getButton('Share')).toBeVisible();
  // Chromium's PDF viewer gives no signal when it has drawn the page.
  await app.page.waitForTimeout(3000);
  await captureScreen(app, 'files-pdf');
});

test('picker, upload and other viewers', async ({ app, company }) => {
  const api = await company.connectAs(company.member);
  await api.post('/tasks', { title: 'Survey the roof', assigneeId: company.member.userId });
  await app.page.route('**/files', () => undefined);
  await app.openHome(company.member);
  await app.pressButton(/^Survey the roof/);
  await app.pressButton('Attach a file');
  await captureScreen(app, 'files-picker');

  await app.pickFiles('Choose from photos', [await buildPhotoFile()]);
  await app.pressButton('Attach a file');
  await app.pickFiles('Choose a file', [
    { name: 'parts.csv', mimeType: 'text/csv', buffer: Buffer.from('part\nvalve') },
  ]);
  await captureScreen(app, 'files-uploading');

  await app.pressButton(/^photo\.jpg/);
  await captureScreen(app, 'files-image');

  await app.pressButton('Back');
  await app.pressButton(/^parts\.csv/);
  await captureScreen(app, 'files-no-preview');
});
