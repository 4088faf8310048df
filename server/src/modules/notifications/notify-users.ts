import { Membership } from '../../database/models/membership.js';
import { Notification, type NotificationType } from '../../database/models/notification.js';
import type { CallerMembership } from '../../http/authentication.js';
import { enqueuePush } from './push-delivery.js';

// A push message is limited to 4 KiB, and some records are named by a long description.
const MAX_TITLE_LENGTH = 255;

export type Actor = Pick<CallerMembership, 'domainId' | 'userId'>;

interface NotificationInput {
  type: NotificationType;
  /** Nulls, duplicates, former members and the caller are skipped. */
  userIds: (string | null)[];
  recordId: string;
  title: string;
}

/** Notifies users of the caller's action, in the write's transaction. */
export async function notifyUsers(
  { domainId, userId: actorId }: Actor,
  { userIds, ...fields }: NotificationInput,
): Promise<void> {
  const recipientIds = userIds.filter(
    (userId): userId is string => userId !== null && userId !== actorId,
  );
  if (recipientIds.length === 0) {
    return;
  }
  const recipients = await Membership.findAll({
    where: { domainId, userId: recipientIds, active: true },
    raw: true,
  });
  const title = [...fields.title].slice(0, MAX_TITLE_LENGTH).join('');
  const notifications = await Notification.bulkCreate(
    recipients.map(({ userId }) => ({ ...fields, title, domainId, userId, actorId })),
  );
  await enqueuePush(notifications);
}
