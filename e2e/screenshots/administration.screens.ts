import { expect, test } from '../support/fixtures';
import { captureScreen, demoLogins } from './capture';

test('domain and members', async ({ app }) => {
  await app.openHome(demoLogins.admin, 'Norfield');
  await app.openModule('Administration');
  await captureScreen(app, 'administration-home');

  await app.pressButton(/^Default currency/);
  await captureScreen(app, 'administration-currency-sheet');

  await app.selectOption('EUR');
  await app.pressButton(/^Members and roles/);
  await captureScreen(app, 'administration-members');

  await app.pressButton(/^Maya Okafor/);
  await app.selectOption('Member');
  await captureScreen(app, 'administration-member-sheet');

  await app.pressButton('Remove from domain');
  await captureScreen(app, 'administration-member-remove');
});

test('teams', async ({ app }) => {
  await app.openHome(demoLogins.admin, 'Norfield');
  await app.openModule('Administration');
  await app.pressButton(/^Teams/);
  await app.pressButton(/^Field team/);
  await captureScreen(app, 'administration-team-form');

  await app.pressButton('Choose members');
  await captureScreen(app, 'administration-team-members-sheet');

  await app.pressButton('Done');
  await expect(app.page.getByRole('dialog')).toBeHidden();
  await app.pressButton('Close');
  await app.goOffline();
  await captureScreen(app, 'administration-teams-offline');
});

test('first team', async ({ app, company }) => {
  await app.openHome(company.admin);
  await app.openModule('Administration');
  await app.pressButton(/^Teams/);
  await captureScreen(app, 'administration-teams-empty');

  await app.pressButton('New team');
  await app.pressButton('Create team');
  await captureScreen(app, 'administration-team-invalid');
});

test('a removed member and a lost role', async ({ app, company }) => {
  const api = await company.connectAs(company.admin);
  await api.patch('', { name: 'Acme Heating, Ventilation and Air Conditioning Cooperative' });
  await api.patch(`/members/${company.manager.userId}`, { role: 'admin' });
  await api.delete(`/members/${company.member.userId}`);
  await app.openHome(company.admin);
  await app.openModule('Administration');
  await captureScreen(app, 'administration-long-names');

  await app.pressButton(/^Name/);
  await captureScreen(app, 'administration-rename-sheet');

  await app.pressButton('Save');
  await app.pressButton(/^Members and roles/);
  await app.pressButton(/^Mia Novak/);
  await captureScreen(app, 'administration-member-restore');

  await app.pressButton('Restore access');
  await app.answerConfirmation('Restore');
  await app.pressButton(/^Ada Brandt/);
  await app.selectOption('Manager');
  await app.pressButton('Save role');
  await app.answerConfirmation('Give up role');
  await expect(app.getText('For admins only')).toBeVisible();
  await captureScreen(app, 'administration-no-access');
});
