import { expect, test } from '../support/fixtures';
import { captureScreen, demoLogins } from './capture';

test('people directory', async ({ app }) => {
  await app.openHome(demoLogins.manager, 'Norfield');
  await app.openModule('People');
  await captureScreen(app, 'people-list');

  await app.pressButton(/^Priya Nair/);
  await captureScreen(app, 'people-detail');

  await app.pressButton('Copy e-mail address');
  await expect(app.getText('E-mail address copied')).toBeVisible();
  await app.pressButton('Back');
  await app.page.getByRole('searchbox').fill('Zoe');
  await expect(app.getText('No matches')).toBeVisible();
  await captureScreen(app, 'people-search-empty');
});
