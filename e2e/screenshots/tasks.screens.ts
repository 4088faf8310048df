import { expect, test } from '../support/fixtures';
import { captureScreen, demoLogins } from './capture';

const LONG_TITLE =
  'Replace the corroded expansion vessel and both isolation valves in the basement plant room at Harbour House';

test('task lists', async ({ app }) => {
  await app.openHome(demoLogins.manager, 'Norfield');
  await captureScreen(app, 'tasks-mine');

  await app.selectOption('Done');
  await captureScreen(app, 'tasks-done');

  await app.pressButton('Filter tasks');
  await app.page.getByRole('searchbox').fill('chimney');
  await expect(app.getText('No matches')).toBeVisible();
  await captureScreen(app, 'tasks-search-empty');
});

test('task detail', async ({ app }) => {
  await app.openHome(demoLogins.manager, 'Norfield');
  await app.pressButton(/^Inspect boiler/);
  await app.waitForContent();
  await captureScreen(app, 'tasks-detail');

  await app.pressButton(/^Assignee/);
  await captureScreen(app, 'tasks-assignee-sheet');
});

test('task form', async ({ app, company }) => {
  await app.openHome(company.manager);
  await captureScreen(app, 'tasks-empty');

  await app.pressButton('New task');
  await app.pressButton('Add an item');
  await app.pressButton('Create task');
  await captureScreen(app, 'tasks-form-invalid');

  await app.getField('Title').fill(LONG_TITLE);
  await app.pressButton(/^Due/);
  await captureScreen(app, 'tasks-due-sheet');
});

test('offline, pending and rejected', async ({ app, company }) => {
  const api = await company.connectAs(company.admin);
  await app.openHome(company.manager);
  await app.goOffline();
  await app.selectOption('Team');
  await app.pressButton('New task');
  await app.getField('Title').fill(LONG_TITLE);
  await app.pressButton(/^Assignee/);
  await app.selectOption(company.member.displayName);
  await app.pressButton('Create task');
  await captureScreen(app, 'tasks-offline');

  await api.delete(`/members/${company.member.userId}`);
  await app.goOnline();
  await app.pressButton(/Not sent$/);
  await captureScreen(app, 'tasks-rejected');

  await app.goOffline();
  await app.getField('Add a comment').fill('The parts are in the van.');
  await app.pressButton('Send');
  await app.pressButton('Back');
  await app.pressButton('New task');
  await app.getField('Title').fill('Order replacement filters');
  await app.pressButton('Create task');
  await app.pressButton(/3 unsent/);
  await captureScreen(app, 'tasks-unsent-changes');
});
