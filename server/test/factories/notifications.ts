import { randomUUID } from 'node:crypto';
import { Notification } from '../../src/database/models/notification.js';

export function createNotification({ recipient, ...fields }) {
  return Notification.create({
    domainId: recipient.domainId,
    userId: recipient.userId,
    actorId: randomUUID(),
    type: 'task_assigned',
    recordId: randomUUID(),
    title: 'Test task',
    ...fields,
  });
}

export async function findNotificationTypes(member) {
  const notifications = await Notification.findAll({
    where: { userId: member.userId },
    order: ['createdAt'],
  });
  return notifications.map((notification) => notification.type);
}
