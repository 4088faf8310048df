import { expect, test } from '../support/fixtures';
import { captureScreen, demoLogins } from './capture';

const LONG_NAME = 'Maria de los Ángeles Fernández-Wolfeschlegelstein';
const LONG_TEAM_NAME = 'Field service and planned maintenance, northern region';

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

test('long names of people and teams', async ({ app, company }) => {
  const api = await company.connectAs(company.admin);
  await api.post('/teams', { name: LONG_TEAM_NAME, managerIds: [company.manager.userId] });
  await app.openHome(company.manager);
  await app.openModule('Settings');
  await app.pressButton(/^Name/);
  await app.getField('Name').fill(LONG_NAME);
  await app.pressButton('Save');
  await app.pressButton('Back');
  await app.openModule('People');
  await captureScreen(app, 'people-list-long-names');

  await app.pressButton(/^Maria de los/);
  await captureScreen(app, 'people-detail-long-names');
});
