import { Notification } from '../../src/database/models/notification.js';

export async function findNotificationTypes(member) {
  const notifications = await Notification.findAll({
    where: { userId: member.userId },
    order: ['createdAt'],
  });
  return notifications.map((notification) => notification.type);
}
