import { createPageSchema, pageQuerySchema } from '../../http/pagination.js';
import { addRoute, type ApiRouter } from '../../http/route.js';
import { domainParamsSchema } from '../../http/schemas.js';
import {
  markAllReadSchema,
  notificationParamsSchema,
  notificationSchema,
} from './notifications.schemas.js';
import {
  listNotifications,
  markAllNotificationsRead,
  markNotificationRead,
} from './notifications.service.js';

export function addNotificationRoutes(router: ApiRouter): void {
  addRoute(
    router,
    {
      operationId: 'listNotifications',
      method: 'get',
      path: '/domains/:domainId/notifications',
      params: domainParamsSchema,
      query: pageQuerySchema,
      status: 200,
      response: createPageSchema(notificationSchema),
    },
    ({ membership, query }) => listNotifications(membership, query),
  );

  addRoute(
    router,
    {
      operationId: 'markAllNotificationsRead',
      method: 'post',
      path: '/domains/:domainId/notifications/read-all',
      params: domainParamsSchema,
      body: markAllReadSchema,
      status: 204,
    },
    ({ membership, body }) => markAllNotificationsRead(membership, body.createdUntil),
  );

  addRoute(
    router,
    {
      operationId: 'markNotificationRead',
      method: 'post',
      path: '/domains/:domainId/notifications/:notificationId/read',
      params: notificationParamsSchema,
      status: 200,
      response: notificationSchema,
    },
    ({ membership, params }) => markNotificationRead(membership, params.notificationId),
  );
}
