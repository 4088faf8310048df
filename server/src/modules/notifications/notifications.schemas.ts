import { z } from 'zod';
import { NOTIFICATION_TYPES } from '../../database/models/notification.js';
import {
  domainParamsSchema,
  idSchema,
  instantInputSchema,
  instantSchema,
} from '../../http/schemas.js';

const PUSH_TOKEN_PATTERN = /^Expo(nent)?PushToken\[[\x21-\x7e]{1,200}\]$/;

export const notificationSchema = z
  .object({
    id: z.uuid(),
    domainId: z.uuid(),
    actorId: z.uuid(),
    type: z.enum(NOTIFICATION_TYPES),
    recordType: z.enum(['task', 'ticket', 'event', 'document', 'process', 'claim', 'vehicle']),
    recordId: z.uuid(),
    title: z.string(),
    readAt: instantSchema.nullable(),
    createdAt: instantSchema,
  })
  .meta({ id: 'Notification' });

export const notificationParamsSchema = domainParamsSchema.extend({ notificationId: idSchema });

export const markAllReadSchema = z.object({
  createdUntil: instantInputSchema
    .optional()
    .meta({ description: 'Notifications created after this instant stay unread.' }),
});

export const pushTokenSchema = z.object({
  pushToken: z.string().regex(PUSH_TOKEN_PATTERN, 'Expected an Expo push token'),
});

const togglesSchema = z.object({
  tasks: z.boolean(),
  calendar: z.boolean(),
  tickets: z.boolean(),
  documents: z.boolean(),
  processes: z.boolean(),
  fleet: z.boolean(),
  claims: z.boolean(),
});

export const notificationSettingsSchema = togglesSchema
  .extend({ id: z.uuid().meta({ description: "The user's id." }) })
  .meta({ id: 'NotificationSettings' });

export const updateNotificationSettingsSchema = togglesSchema.partial();

export type NotificationResponse = z.infer<typeof notificationSchema>;
export type RecordType = NotificationResponse['recordType'];
export type NotificationToggles = z.infer<typeof togglesSchema>;
export type NotificationSettings = z.infer<typeof notificationSettingsSchema>;
