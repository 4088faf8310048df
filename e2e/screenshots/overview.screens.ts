import { createClaim } from '../support/claim-steps';
import { expect, test } from '../support/fixtures';
import { captureScreen, demoLogins } from './capture';

test('More, approvals and team', async ({ app }) => {
  await app.openHome(demoLogins.manager, 'Norfield');
  await app.openTab('More');
  await expect(app.getButton(/^Fleet.*available/)).toBeVisible();
  await captureScreen(app, 'overview-more');

  await app.pressButton(/waiting for your approval/);
  await captureScreen(app, 'overview-approvals');

  await app.pressButton('Back');
  await app.pressButton(/^Team/);
  await expect(app.getText('Tasks completed')).toBeVisible();
  await captureScreen(app, 'overview-team');

  await app.pressButton(/^Jon Lindqvist/);
  await app.waitForContent();
  await captureScreen(app, 'overview-member-tasks');
});

test("an admin's team picker", async ({ app }) => {
  await app.openHome(demoLogins.admin, 'Norfield');
  await app.openModule('Team');
  await app.pressButton('Everyone');
  await captureScreen(app, 'overview-team-sheet');
});

test('the last approval, decided offline', async ({ app, company }) => {
  const api = await company.connectAs(company.member);
  const claim = await createClaim(api);
  await api.post(`/claims/${claim.id}/submit`, {});
  await app.openHome(company.manager);
  await app.openModule('1 waiting');
  await app.goOffline();
  await app.pressButton('Approve');
  await app.pressButton('Approve claim');
  await expect(app.getText('Nothing to decide')).toBeVisible();
  await captureScreen(app, 'overview-approvals-empty');

  await app.pressButton(/1 unsent/);
  await app.goOnline();
  await expect(app.getText('Everything is sent')).toBeVisible();
  await captureScreen(app, 'overview-unsent-empty');
});

test('search', async ({ app }) => {
  await app.openHome(demoLogins.manager, 'Norfield');
  await app.pressButton('Search');
  await captureScreen(app, 'overview-search-start');

  await app.page.getByRole('searchbox').fill('harb');
  await expect(app.getByRole('heading', 'Tickets')).toBeVisible();
  await captureScreen(app, 'overview-search-results');

  await app.page.getByRole('searchbox').fill('xylophone');
  await expect(app.getText('No matches')).toBeVisible();
  await captureScreen(app, 'overview-search-empty');

  await app.goOffline();
  await captureScreen(app, 'overview-search-offline');
});

test('a new domain: team and export', async ({ app, company }) => {
  await app.openHome(company.admin);
  await app.openModule('Team');
  await expect(app.getText('Tasks completed')).toBeVisible();
  await captureScreen(app, 'overview-team-new');

  await app.pressButton(new RegExp(`^${company.member.displayName}`));
  await app.waitForContent();
  await captureScreen(app, 'overview-member-tasks-empty');

  await app.pressButton('Back');
  await app.pressButton('Back');
  await captureScreen(app, 'overview-more-admin');

  await app.pressButton(/^Reimbursements/);
  await app.pressButton('Export as CSV');
  await captureScreen(app, 'overview-export');
});
