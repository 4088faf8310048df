import { expect, test } from '../support/fixtures';
import { captureScreen, demoLogins } from './capture';

test('sign-in and first domain', async ({ app }) => {
  await app.launchApp();
  await app.getField('Work e-mail').fill(demoLogins.manager.email);
  await captureScreen(app, 'account-sign-in');

  await app.submitSignIn({ email: 'nobody@norfield.example', password: 'password' });
  await expect(app.page.getByRole('alert')).toBeVisible();
  await captureScreen(app, 'account-sign-in-unknown');

  await app.submitSignIn(demoLogins.nonMember);
  await expect(app.getButton('Join with code')).toBeVisible();
  await captureScreen(app, 'account-domains-empty');

  await app.pressButton('Join with code');
  await app.getField('Invite code').fill('AAAA-0000');
  await app.pressButton('Join');
  await expect(app.getText('Code not recognised')).toBeVisible();
  await captureScreen(app, 'account-join');
});

test('expired session', async ({ app, company }) => {
  await app.openHome(company.member);
  await app.revokeSession();
  await app.launchApp();
  await expect(app.getField('Work e-mail')).toBeVisible();
  await captureScreen(app, 'account-session-expired');
});

test('company server', async ({ app }) => {
  await app.launchApp();
  await app.pressButton('Use a company server');
  await expect(app.getField('Server address')).toBeVisible();
  await captureScreen(app, 'account-company-server');
});

test('domains', async ({ app }) => {
  await app.signIn(demoLogins.admin);
  await expect(app.getText('Norfield Services')).toBeVisible();
  await captureScreen(app, 'account-domain-picker');

  await app.selectOption('Norfield Services');
  await app.pressButton('Norfield Services, switch domain');
  await captureScreen(app, 'account-domain-switcher');

  await app.pressButton('Manage');
  await app.runMenuAction('Leave', 'Actions for Norfield Services');
  await captureScreen(app, 'account-domain-leave');
});
