import { selectRows } from '../../database/connection.js';
import type { NotificationRow } from '../../database/models/notification.js';
import type { PushMessage } from '../../push/push-sender.js';
import { RECORD_DEFINITIONS, TYPE_DEFINITIONS } from './notification-types.js';
import type { NotificationToggles } from './notifications.schemas.js';

// The app creates this channel.
const ANDROID_CHANNEL_ID = 'updates';

const DELIVERY_QUERY = `
  SELECT notifications.id, notifications.domain_id AS "domainId", notifications.user_id AS "userId",
         notifications.type, notifications.record_id AS "recordId", notifications.title,
         actors.display_name AS "actorName", push_tokens.token, notification_settings.toggles
  FROM notifications
  JOIN memberships USING (domain_id, user_id)
  JOIN sessions USING (user_id)
  JOIN push_tokens ON push_tokens.session_id = sessions.id
  JOIN users AS actors ON actors.id = notifications.actor_id
  LEFT JOIN notification_settings USING (user_id)
  WHERE notifications.id = ANY($notificationIds)
    AND notifications.read_at IS NULL
    AND notifications.created_at > now() - interval '1 day'
    AND memberships.active
    AND sessions.expires_at > now()`;

/** One notification for one of its recipient's devices. */
interface Delivery extends Omit<NotificationRow, 'actorId' | 'readAt' | 'createdAt'> {
  actorName: string;
  token: string;
  toggles: Partial<NotificationToggles> | null;
}

function isModuleEnabled({ type, toggles }: Delivery): boolean {
  const { toggle } = RECORD_DEFINITIONS[TYPE_DEFINITIONS[type].recordType];
  return toggles?.[toggle] !== false;
}

function buildLink({ domainId, type, recordId }: Delivery): string {
  const { collection } = RECORD_DEFINITIONS[TYPE_DEFINITIONS[type].recordType];
  // A cancelled event can no longer be opened.
  const path = type === 'event_cancelled' ? 'notifications' : `${collection}/${recordId}`;
  return `worklane://domains/${domainId}/${path}`;
}

function buildPushMessage(delivery: Delivery): PushMessage {
  return {
    to: delivery.token,
    title: delivery.title,
    body: `${delivery.actorName} ${TYPE_DEFINITIONS[delivery.type].action}`,
    data: { url: buildLink(delivery), notificationId: delivery.id, userId: delivery.userId },
    sound: 'default',
    priority: 'high',
    channelId: ANDROID_CHANNEL_ID,
  };
}

/** Returns one message for each device that is to receive one of the notifications now. */
export async function findPushMessages(notificationIds: string[]): Promise<PushMessage[]> {
  const deliveries = await selectRows<Delivery>(DELIVERY_QUERY, { notificationIds });
  return deliveries.filter(isModuleEnabled).map(buildPushMessage);
}
