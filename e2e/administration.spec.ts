import { expect, test } from './support/fixtures';

async function changeRole(app, { displayName }, roleName) {
  await app.pressButton(new RegExp(`^${displayName}`));
  await app.selectOption(roleName);
  await app.pressButton('Save role');
}

test.beforeEach(async ({ app, company }) => {
  await app.openHome(company.admin);
  await app.openModule('Administration');
  await app.pressButton(/^Members and roles/);
});

test('an admin promotes a member and gives them a team', async ({ app, company }) => {
  await changeRole(app, company.member, 'Manager');
  await app.pressButton('Back');

  await app.pressButton(/^Teams/);
  await app.pressButton('New team');
  await app.getField('Team name').fill('Installers');
  await app.pressButton('Choose managers');
  await app.getByRole('checkbox', /^Mia Novak/).click();
  await app.pressButton('Done');
  await app.pressButton('Create team');

  await expect(app.getButton('Installers 1 person · Managed by Mia Novak')).toBeVisible();
});

test('an admin appoints a successor and gives up the role', async ({ app, company }) => {
  await changeRole(app, company.manager, 'Admin');
  await expect(app.page.getByRole('dialog')).toBeHidden();

  await changeRole(app, company.admin, 'Member');
  await app.answerConfirmation('Give up role');
  await expect(app.getByRole('heading', 'Administration')).toBeVisible();
  await app.pressButton('Go back');

  await expect(app.getButton(/^Settings/)).toBeVisible();
  await expect(app.getButton(/^Administration/)).toBeHidden();
});
