import { Op } from 'sequelize';
import { Notification, type NotificationRow } from '../../database/models/notification.js';
import type { CallerMembership } from '../../http/authentication.js';
import { requireRecord } from '../../http/errors.js';
import {
  findPage,
  mapPage,
  NEWEST_FIRST,
  type Page,
  type PageQuery,
} from '../../http/pagination.js';
import { TYPE_DEFINITIONS } from './notification-types.js';
import type { NotificationResponse } from './notifications.schemas.js';

function serializeNotification(notification: NotificationRow): NotificationResponse {
  return { ...notification, recordType: TYPE_DEFINITIONS[notification.type].recordType };
}

export async function listNotifications(
  { domainId, userId }: CallerMembership,
  query: PageQuery,
): Promise<Page<NotificationResponse>> {
  const page = await findPage(Notification, {
    where: { domainId, userId },
    order: NEWEST_FIRST,
    page: query,
  });
  return mapPage(page, serializeNotification);
}

export async function markNotificationRead(
  { domainId, userId }: CallerMembership,
  notificationId: string,
): Promise<NotificationResponse> {
  const notification = requireRecord(
    await Notification.findOne({ where: { domainId, userId, id: notificationId } }),
    `Notification ${notificationId}`,
  );
  await notification.update({ readAt: notification.readAt ?? new Date() });
  return serializeNotification(notification.get());
}

export async function markAllNotificationsRead(
  { domainId, userId }: CallerMembership,
  createdUntil = new Date(),
): Promise<void> {
  await Notification.update(
    { readAt: new Date() },
    { where: { domainId, userId, readAt: null, createdAt: { [Op.lte]: createdUntil } } },
  );
}

/** Returns the user's unread counts by domain id. A domain with none has no entry. */
export async function countUnreadNotifications(userId: string): Promise<Map<string, number>> {
  const groups = await Notification.count({ where: { userId, readAt: null }, group: ['domainId'] });
  return new Map(groups.map(({ domainId, count }) => [String(domainId), count]));
}
