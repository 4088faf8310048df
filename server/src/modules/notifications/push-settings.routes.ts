import { addSessionRoute, type ApiRouter } from '../../http/route.js';
import {
  notificationSettingsSchema,
  pushTokenSchema,
  updateNotificationSettingsSchema,
} from './notifications.schemas.js';
import {
  getNotificationSettings,
  registerPushToken,
  updateNotificationSettings,
} from './push-settings.service.js';

export function addPushSettingsRoutes(router: ApiRouter): void {
  addSessionRoute(
    router,
    {
      operationId: 'registerPushToken',
      method: 'put',
      path: '/me/push-token',
      body: pushTokenSchema,
      status: 204,
    },
    ({ session, body }) => registerPushToken(session.sessionId, body.pushToken),
  );

  addSessionRoute(
    router,
    {
      operationId: 'getNotificationSettings',
      method: 'get',
      path: '/me/notification-settings',
      status: 200,
      response: notificationSettingsSchema,
    },
    ({ session }) => getNotificationSettings(session.userId),
  );

  addSessionRoute(
    router,
    {
      operationId: 'updateNotificationSettings',
      method: 'patch',
      path: '/me/notification-settings',
      body: updateNotificationSettingsSchema,
      status: 200,
      response: notificationSettingsSchema,
    },
    ({ session, body }) => updateNotificationSettings(session.userId, body),
  );
}
