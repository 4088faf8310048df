import { fireEvent, screen } from '@testing-library/react-native';
import { buildDomain, buildPage } from '../../factories/accounts';
import { buildNotification } from '../../factories/notifications';
import { respondWithError, withholdResponse } from '../../support/fake-api';
import { advanceTime, pressButton, setOnline } from '../../support/render-app';
import { emitDeviceEvent, renderTwoDomains } from './render-notifications';

const LIST_ROUTE = 'GET /domains/norfield/notifications';
const READ_ALL_ROUTE = 'POST /domains/norfield/notifications/read-all';

async function openNotifications(options) {
  const app = await renderTwoDomains(options);
  await pressButton('Notifications, 1 unread');
  return app;
}

describe('unread counts', () => {
  it("shows another domain's count in the switcher", async () => {
    await renderTwoDomains();

    await pressButton(/Norfield Services/);

    expect(screen.getByLabelText('3 unread')).toBeOnTheScreen();
  });

  it('refetches when a push message arrives', async () => {
    const { api, services } = await renderTwoDomains();
    api.setRoutes({ 'GET /domains': buildPage([buildDomain({ unreadCount: 2 })]) });

    await emitDeviceEvent(services.notifications.emitArrival);

    expect(screen.getByLabelText('Notifications, 2 unread')).toBeOnTheScreen();
  });

  it('keeps the bell clear after an offline "Mark all read" and a restart', async () => {
    const { restartApp } = await openNotifications();
    await setOnline(false);

    await pressButton('Mark all read');
    await restartApp();

    expect(screen.getByRole('button', { name: 'Notifications' })).toBeOnTheScreen();
  });
});

describe('notification list', () => {
  it.each([
    ['Jon Lindqvist assigned you this task', buildPage([buildNotification()])],
    ['No notifications yet', buildPage([])],
    ['Could not load this', respondWithError(500, 'internal_error')],
  ])('shows "%s"', async (expectedText, response) => {
    await openNotifications({ routes: { [LIST_ROUTE]: response } });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('opens the record of a tapped notification', async () => {
    await openNotifications();

    await pressButton(/Inspect boiler/);

    expect(screen.getByRole('heading', { name: 'Inspect boiler' })).toBeOnTheScreen();
  });

  it('limits "Mark all read" to the newest listed notification', async () => {
    const { api } = await openNotifications();

    await pressButton('Mark all read');

    expect(api.getRequests(READ_ALL_ROUTE)).toMatchObject([
      { body: { createdUntil: '2027-01-14T08:00:00.000Z' } },
    ]);
  });

  it('shows no unread mark between a sent read and the refetch', async () => {
    const { api } = await openNotifications({ routes: { [READ_ALL_ROUTE]: '' } });
    api.setRoutes({ [LIST_ROUTE]: withholdResponse, 'GET /domains': withholdResponse });

    await pressButton('Mark all read');

    expect(screen.queryByLabelText(/^(Unread|Mark all read)$/)).toBeNull();
  });
});

describe('push permission', () => {
  it('registers no token at launch without permission', async () => {
    const { api } = await renderTwoDomains({ permission: 'undetermined' });

    expect(api.getRequests('PUT /me/push-token')).toEqual([]);
  });

  it('registers the token after the user turns notifications on', async () => {
    const { api } = await openNotifications({ permission: 'undetermined' });

    await pressButton('Turn on notifications');

    expect(api.getRequests('PUT /me/push-token')).toMatchObject([
      { body: { pushToken: 'ExponentPushToken[phone]' } },
    ]);
  });

  it('links to the system settings when denied', async () => {
    const { services } = await openNotifications({ permission: 'denied' });
    await pressButton('Notification settings');

    await pressButton('Open phone settings');

    expect(services.notifications.openSystemSettings).toHaveBeenCalled();
  });
});

describe('module toggles', () => {
  async function disableFleetOffline() {
    const app = await openNotifications();
    await pressButton('Notification settings');
    await setOnline(false);
    fireEvent(screen.getByLabelText('Fleet'), 'valueChange', false);
    await advanceTime();
    return app;
  }

  it('shows an offline change at once', async () => {
    await disableFleetOffline();

    expect(screen.getByLabelText('Fleet')).not.toBeChecked();
  });

  it('sends only the changed toggle on reconnect', async () => {
    const { api } = await disableFleetOffline();

    await setOnline(true);

    const requests = api.getRequests('PATCH /me/notification-settings');
    expect(requests.map((request) => request.body)).toEqual([{ fleet: false }]);
  });
});
