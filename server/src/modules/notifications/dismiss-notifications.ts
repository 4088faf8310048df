import { Notification, NOTIFICATION_TYPES } from '../../database/models/notification.js';
import { TYPE_DEFINITIONS } from './notification-types.js';
import type { RecordType } from './notifications.schemas.js';

/**
 * Marks the notifications of a record that can no longer be opened as read, which also drops their
 * unsent push messages. Without `userIds`, it applies to every recipient.
 */
export async function dismissNotifications(
  recordType: RecordType,
  recordId: string,
  userIds?: string[],
): Promise<void> {
  const types = NOTIFICATION_TYPES.filter(
    (type) => TYPE_DEFINITIONS[type].recordType === recordType,
  );
  await Notification.update(
    { readAt: new Date() },
    { where: { recordId, type: types, readAt: null, ...(userIds && { userId: userIds }) } },
  );
}
