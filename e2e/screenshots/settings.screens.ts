import { buildPhotoFile } from '../support/files';
import { expect, test } from '../support/fixtures';
import { captureScreen, demoLogins } from './capture';

const LONG_NAME = 'Maria de los Ángeles Fernández-Wolfeschlegelstein';

test('settings and its sheets', async ({ app }) => {
  await app.openHome(demoLogins.manager, 'Norfield');
  await app.openModule('Settings');
  await captureScreen(app, 'settings-top');

  await app.pressButton(/^Presence/);
  await captureScreen(app, 'settings-presence-sheet');

  await app.selectOption('Available');
  await app.getText(/^Worklane · Version/).scrollIntoViewIfNeeded();
  await captureScreen(app, 'settings-bottom');

  await app.pressButton(/^Appearance/);
  await captureScreen(app, 'settings-appearance-sheet');

  await app.selectOption('Dark');
  await app.pressButton('Sign out');
  await captureScreen(app, 'settings-dark-override');
});

test('change password', async ({ app, company }) => {
  await app.openHome(company.member);
  await app.openModule('Settings');
  await app.pressButton(/^Change password/);
  await app.page.getByLabel('New password', { exact: true }).fill('short');
  await app.pressButton('Change password');
  await captureScreen(app, 'settings-password-invalid');
});

test('pending and rejected profile changes', async ({ app, company }) => {
  await app.openHome(company.member);
  await app.openModule('Settings');
  await app.goOffline();
  await app.pressButton(/^Name/);
  await app.getField('Name').fill(LONG_NAME);
  await captureScreen(app, 'settings-name-sheet');

  await app.pressButton('Save');
  await app.pressButton('Change profile photo');
  await captureScreen(app, 'settings-photo-sheet');

  await app.pickFiles('Choose from photos', [await buildPhotoFile()]);
  await expect(app.getText('2 unsent')).toBeVisible();
  await captureScreen(app, 'settings-pending');

  await app.page.route('**/files', (route) =>
    route.fulfill({ status: 413, json: { code: 'file_too_large', message: 'Injected' } }),
  );
  await app.goOnline();
  await expect(app.getButton('Review')).toBeVisible();
  await captureScreen(app, 'settings-rejected');
});
