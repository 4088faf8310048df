import { expect, test } from '../support/fixtures';
import { captureScreen, demoLogins } from './capture';

const LONG_TITLE =
  'Walk through the new boiler controls with the caretaker and the residents’ committee at Harbour House';

function setBrowserPermission({ page }, permission) {
  return page.addInitScript(
    (value) => Object.defineProperty(Notification, 'permission', { value }),
    permission,
  );
}

test('notification list and settings', async ({ app }) => {
  await setBrowserPermission(app, 'granted');
  await app.openHome(demoLogins.manager, 'Norfield');
  await app.pressButton(/Norfield Services/);
  await captureScreen(app, 'notifications-domain-counts');

  await app.page.getByRole('radio', { name: /Norfield/ }).click();
  await app.pressButton(/^Notifications/);
  await app.waitForContent();
  await captureScreen(app, 'notifications-list');

  await app.pressButton('Notification settings');
  await captureScreen(app, 'notifications-settings');
});

test('empty list with the permission offer', async ({ app, company }) => {
  await setBrowserPermission(app, 'default');
  await app.openHome(company.member);
  await app.pressButton('Notifications');
  await captureScreen(app, 'notifications-empty');
});

test('notifications denied, offline and with long names', async ({ app, company }) => {
  const api = await company.connectAs(company.manager);
  await api.post('/events', {
    title: LONG_TITLE,
    location: 'Basement plant room',
    startAt: new Date(Date.now() + 600_000),
    endAt: new Date(Date.now() + 3_600_000),
    reminderMin: 15,
    attendeeIds: [company.member.userId],
  });
  await setBrowserPermission(app, 'denied');
  await app.openHome(company.member);
  await expect(app.getButton('Dismiss reminder')).toBeVisible();
  await captureScreen(app, 'notifications-reminder');

  await app.goOffline();
  await app.pressButton('Notifications, 1 unread');
  await captureScreen(app, 'notifications-offline');

  await app.pressButton('Mark all read');
  await app.pressButton('Notification settings');
  await app.getByRole('switch', 'Tasks').click();
  await captureScreen(app, 'notifications-settings-denied');

  await app.pressButton(/2 unsent/);
  await captureScreen(app, 'notifications-unsent');
});
