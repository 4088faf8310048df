import { selectRows } from '../../src/database/connection.js';
import { Notification, type NotificationType } from '../../src/database/models/notification.js';
import { requireRecord } from '../../src/http/errors.js';
import { TYPE_DEFINITIONS } from '../../src/modules/notifications/notification-types.js';
import type { RecordType } from '../../src/modules/notifications/notifications.schemas.js';
import type { DemoCompany, PersonKey } from './company.js';
import { getRelativeInstant, getWorkingInstant } from './dates.js';

type DemoNotification = [
  recipient: PersonKey,
  actor: PersonKey,
  type: NotificationType,
  title: string,
  createdAt: Date,
];

const RECORD_SOURCES: Record<RecordType, string> = {
  task: 'tasks WHERE title = $title',
  ticket: 'tickets WHERE subject = $title',
  event: 'events WHERE title = $title',
  document: 'documents WHERE name = $title',
  process: "process_instances WHERE name = $title AND status = 'running'",
  claim: 'claims WHERE description = $title',
  vehicle: 'vehicles WHERE plate = $title',
};

const NORFIELD_NOTIFICATIONS: DemoNotification[] = [
  ['maya', 'priya', 'task_commented', 'Inspect boiler at Harbour House', getWorkingInstant(-60)],
  ['maya', 'anna', 'event_invited', 'Supplier review', getWorkingInstant(-95)],
  ['maya', 'jon', 'ticket_assigned', 'Quote for oven extraction', getWorkingInstant(-174)],
  ['jon', 'maya', 'event_invited', 'Survey at Pine Bakery', getWorkingInstant(-42)],
  ['jon', 'priya', 'task_commented', 'Inspect boiler at Harbour House', getWorkingInstant(-60)],
  ['anna', 'priya', 'event_invited', 'Budget sign-off', getWorkingInstant(-128)],
];

const READ_NORFIELD_NOTIFICATIONS: DemoNotification[] = [
  ['maya', 'jon', 'claim_submitted', 'Diesel, fuel card declined', getRelativeInstant(-1, '17:10')],
  ['maya', 'tomas', 'process_waiting', 'Leave request', getRelativeInstant(-1, '14:20')],
  ['maya', 'sofia', 'document_shared', 'Price list.pdf', getRelativeInstant(-2, '11:35')],
  ['maya', 'anna', 'task_assigned', 'Renew van insurance', getRelativeInstant(-3, '09:00')],
  ['jon', 'sofia', 'ticket_assigned', 'Thermostat keeps resetting', getWorkingInstant(-668)],
  [
    'jon',
    'maya',
    'claim_approved',
    'Copper fittings for Pine Bakery',
    getRelativeInstant(-5, '09:20'),
  ],
  [
    'jon',
    'maya',
    'claim_rejected',
    'Dinner after the night call-out',
    getRelativeInstant(-8, '09:20'),
  ],
  ['anna', 'priya', 'process_waiting', 'Business trip', getRelativeInstant(-1, '09:14')],
  ['anna', 'liam', 'ticket_assigned', 'Invoice 2291 has the old address', getWorkingInstant(-800)],
];

const BRIGHTWELL_NOTIFICATIONS: DemoNotification[] = [
  ['maya', 'omar', 'event_changed', 'Route planning', getWorkingInstant(-33)],
  ['maya', 'omar', 'task_assigned', 'Check warehouse heating controls', getWorkingInstant(-141)],
  ['maya', 'omar', 'event_invited', 'Route planning', getWorkingInstant(-266)],
  ['anna', 'omar', 'task_assigned', 'Review the maintenance contract', getWorkingInstant(-137)],
];

async function seedNotification(
  { userIds }: DemoCompany,
  domainId: string,
  [recipient, actor, type, title, createdAt]: DemoNotification,
  { isRead }: { isRead: boolean },
): Promise<void> {
  const { recordType } = TYPE_DEFINITIONS[type];
  const [record] = await selectRows<{ id: string }>(
    `SELECT id FROM ${RECORD_SOURCES[recordType]} AND domain_id = $domainId`,
    { title, domainId },
  );
  await Notification.create({
    domainId,
    type,
    title,
    createdAt,
    userId: userIds[recipient],
    actorId: userIds[actor],
    recordId: requireRecord(record, `Demo ${recordType} "${title}"`).id,
    readAt: isRead ? createdAt : null,
  });
}

export async function seedNotifications(company: DemoCompany): Promise<void> {
  for (const notification of NORFIELD_NOTIFICATIONS) {
    await seedNotification(company, company.norfieldId, notification, { isRead: false });
  }
  for (const notification of READ_NORFIELD_NOTIFICATIONS) {
    await seedNotification(company, company.norfieldId, notification, { isRead: true });
  }
  for (const notification of BRIGHTWELL_NOTIFICATIONS) {
    await seedNotification(company, company.brightwellId, notification, { isRead: false });
  }
}
