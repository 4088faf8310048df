import { act } from '@testing-library/react-native';
import { buildAuthentication, buildDomain, buildPage } from '../../factories/accounts';
import { buildNotification, buildNotificationSettings } from '../../factories/notifications';
import { buildTask } from '../../factories/tasks';
import { createFakeServices } from '../../support/fake-services';
import { advanceTime, renderApp } from '../../support/render-app';

/** Renders the app in `norfield`, with one unread notification there and three in `brightwell`. */
export function renderTwoDomains({
  permission = 'granted',
  services = createFakeServices(),
  routes,
  ...options
} = {}) {
  services.notifications.permission = permission;
  return renderApp({
    ...options,
    services,
    routes: {
      'POST /auth/login': () => buildAuthentication(),
      'GET /domains': buildPage([
        buildDomain({ unreadCount: 1 }),
        buildDomain({ id: 'brightwell', name: 'Brightwell Logistics', unreadCount: 3 }),
      ]),
      'GET /domains/norfield/notifications': buildPage([buildNotification()]),
      'GET /domains/norfield/tasks/task-1': buildTask(),
      'GET /domains/brightwell/tasks/task-2': buildTask({ id: 'task-2', title: 'Check heating' }),
      'GET /me/notification-settings': buildNotificationSettings(),
      ...routes,
    },
  });
}

export async function emitDeviceEvent(emitEvent, event) {
  await act(async () => emitEvent(event));
  await advanceTime();
  await advanceTime();
}
