import { expect, test } from '../support/fixtures';
import { captureScreen, demoLogins, dismissSheet } from './capture';

const LONG_TITLE =
  'Replace the corroded expansion vessel and both isolation valves in the basement plant room at Harbour House';

test('task lists', async ({ app }) => {
  await app.openHome(demoLogins.manager, 'Norfield');
  await captureScreen(app, 'tasks-mine');

  await app.selectOption('Done');
  await captureScreen(app, 'tasks-done');

  await app.pressButton('Find a task');
  await app.page.getByRole('searchbox').fill('chimney');
  await expect(app.getText('No matches')).toBeVisible();
  await captureScreen(app, 'tasks-search-empty');
});

test('task detail', async ({ app }) => {
  await app.openHome(demoLogins.manager, 'Norfield');
  await app.pressButton(/^Inspect boiler/);
  await app.waitForContent();
  await captureScreen(app, 'tasks-detail');

  await app.pressButton(/^Status/);
  await captureScreen(app, 'tasks-status-sheet');
  await dismissSheet(app);

  await app.pressButton(/^Priority/);
  await captureScreen(app, 'tasks-priority-sheet');
  await dismissSheet(app);

  await app.pressButton('More actions');
  await captureScreen(app, 'tasks-menu');
  await app.pressButton('Delete');
  await captureScreen(app, 'tasks-delete');
  await app.answerConfirmation('Cancel');

  await app.pressButton(/^Assignee/);
  await captureScreen(app, 'tasks-assignee-sheet');
});

test('checklist and Undo, as a member', async ({ app, company }) => {
  const api = await company.connectAs(company.manager);
  await api.post('/tasks', { title: 'Bleed the radiators' });
  await app.openHome(company.member);
  await app.selectOption('Team');
  await app.pressButton(/^Bleed the radiators/);
  await captureScreen(app, 'tasks-detail-read-only');

  await app.pressButton('Assign to me');
  await app.pressButton('Add an item');
  await app.getField('Item').fill('Start on the top floor');
  await app.pressButton('Add another');
  await captureScreen(app, 'tasks-checklist-sheet');

  await app.pressButton('Done');
  await app.runMenuAction('Complete');
  await captureScreen(app, 'tasks-undo', { hasToast: true });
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
  await captureScreen(app, 'tasks-offline', { hasToast: true });

  await api.delete(`/members/${company.member.userId}`);
  await app.goOnline();
  await app.pressButton(/Not sent$/);
  await captureScreen(app, 'tasks-rejected');

  await app.goOffline();
  await app.getField('Add a comment').fill('The parts are in the van.');
  await app.pressButton('Send');
  await captureScreen(app, 'tasks-comment-not-sent');

  await app.pressButton('Back');
  await app.pressButton('New task');
  await app.getField('Title').fill('Order replacement filters');
  await app.pressButton('Create task');
  await app.pressButton(/3 unsent/);
  await captureScreen(app, 'tasks-unsent-changes');
});
