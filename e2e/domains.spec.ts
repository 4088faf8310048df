import { expect, test } from './support/fixtures';

async function openDomainManagement(app, company, account) {
  await app.openHome(account);
  await app.pressButton(`${company.name}, switch domain`);
  await app.pressButton('Manage');
}

test('Acceptance 1: New domain join', async ({ app, company }) => {
  await app.signIn(company.nonMember);
  await expect(app.getText('You belong to no domain yet – enter an invite code.')).toBeVisible();

  await app.pressButton('Join with code');
  await app.getField('Invite code').fill(company.inviteCode.toLowerCase());
  await app.pressButton('Join');

  await expect(app.getText('Nothing on your list')).toBeVisible();
  await app.pressButton(`${company.name}, switch domain`);
  await expect(app.getByRole('radio', `${company.name} Member`)).toBeChecked();
});

test('Acceptance 11: Last admin', async ({ app, company }) => {
  await openDomainManagement(app, company, company.admin);

  await app.runMenuAction('Leave', `Actions for ${company.name}`);
  await app.answerConfirmation('Leave');

  await expect(
    app.getText('A domain needs at least one admin. Make someone else an admin first.'),
  ).toBeVisible();
});

test('a member leaves a domain', async ({ app, company }) => {
  await openDomainManagement(app, company, company.member);

  await app.runMenuAction('Leave', `Actions for ${company.name}`);
  await app.answerConfirmation('Leave');

  await expect(app.getText('Join your company')).toBeVisible();
});

test('an admin renames a domain', async ({ app, company }) => {
  await openDomainManagement(app, company, company.admin);

  await app.runMenuAction('Rename', `Actions for ${company.name}`);
  await app.getField('Domain name').fill('Acme Group');
  await app.pressButton('Save');
  await app.pressButton('Back');

  await expect(app.getButton('Acme Group, switch domain')).toBeVisible();
});
