import { expect, test } from './support/fixtures';

test('Acceptance 12: Team visibility', async ({ app, company }) => {
  await app.openHome(company.member);

  await app.openTab('More');

  await expect(app.getButton(/^Settings/)).toBeVisible();
  await expect(app.getButton(/^Team/)).toHaveCount(0);
});

test('a manager assigns a task from the dashboard, which then counts it', async ({
  app,
  company,
}) => {
  const api = await company.connectAs(company.admin);
  await api.post('/teams', {
    name: 'Field',
    managerIds: [company.manager.userId],
    memberIds: [company.member.userId],
  });
  await app.openHome(company.manager);
  await app.openModule('Team');

  await app.pressButton(/^Mia Novak.*0 open/);
  await app.pressButton('New task');
  await app.getField('Title').fill('Order filters');
  await app.pressButton('Create task');
  await app.pressButton('Back');

  await expect(app.getButton(/^Mia Novak.*1 open/)).toBeVisible();
});
