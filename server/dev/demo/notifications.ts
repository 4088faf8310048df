import { subMinutes } from 'date-fns/subMinutes';
import { selectRows } from '../../src/database/connection.js';
import { Notification, type NotificationType } from '../../src/database/models/notification.js';
import { requireRecord } from '../../src/http/errors.js';
import { TYPE_DEFINITIONS } from '../../src/modules/notifications/notification-types.js';
import type { RecordType } from '../../src/modules/notifications/notifications.schemas.js';
import type { DemoCompany, PersonKey } from './company.js';

const UNREAD_AGE_MINUTES = 300;

type DemoNotification = [
  recipient: PersonKey,
  actor: PersonKey,
  type: NotificationType,
  title: string,
  ageMinutes: number,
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
  ['maya', 'priya', 'task_commented', 'Inspect boiler at Harbour House', 60],
  ['maya', 'anna', 'event_invited', 'Supplier review', 95],
  ['maya', 'jon', 'ticket_assigned', 'Quote for oven extraction', 174],
  ['maya', 'jon', 'claim_submitted', 'Diesel, fuel card declined', 1442],
  ['maya', 'tomas', 'process_waiting', 'Leave request', 1519],
  ['maya', 'sofia', 'document_shared', 'Price list.pdf', 2903],
  ['maya', 'anna', 'task_assigned', 'Renew van insurance', 4361],
  ['jon', 'maya', 'event_invited', 'Survey at Pine Bakery', 42],
  ['jon', 'priya', 'task_commented', 'Inspect boiler at Harbour House', 60],
  ['jon', 'sofia', 'ticket_assigned', 'Thermostat keeps resetting', 1614],
  ['jon', 'maya', 'claim_approved', 'Copper fittings for Pine Bakery', 7226],
  ['jon', 'maya', 'claim_rejected', 'Dinner after the night call-out', 11_547],
  ['anna', 'priya', 'event_invited', 'Budget sign-off', 128],
  ['anna', 'priya', 'process_waiting', 'Business trip', 1471],
  ['anna', 'liam', 'ticket_assigned', 'Invoice 2291 has the old address', 2873],
];

const BRIGHTWELL_NOTIFICATIONS: DemoNotification[] = [
  ['maya', 'omar', 'event_changed', 'Route planning', 33],
  ['maya', 'omar', 'task_assigned', 'Check warehouse heating controls', 141],
  ['maya', 'omar', 'event_invited', 'Route planning', 266],
  ['anna', 'omar', 'task_assigned', 'Review the maintenance contract', 137],
];

async function seedNotification(
  { userIds }: DemoCompany,
  domainId: string,
  [recipient, actor, type, title, ageMinutes]: DemoNotification,
): Promise<void> {
  const { recordType } = TYPE_DEFINITIONS[type];
  const [record] = await selectRows<{ id: string }>(
    `SELECT id FROM ${RECORD_SOURCES[recordType]} AND domain_id = $domainId`,
    { title, domainId },
  );
  const createdAt = subMinutes(new Date(), ageMinutes);
  await Notification.create({
    domainId,
    type,
    title,
    createdAt,
    userId: userIds[recipient],
    actorId: userIds[actor],
    recordId: requireRecord(record, `Demo ${recordType} "${title}"`).id,
    readAt: ageMinutes < UNREAD_AGE_MINUTES ? null : createdAt,
  });
}

export async function seedNotifications(company: DemoCompany): Promise<void> {
  for (const notification of NORFIELD_NOTIFICATIONS) {
    await seedNotification(company, company.norfieldId, notification);
  }
  for (const notification of BRIGHTWELL_NOTIFICATIONS) {
    await seedNotification(company, company.brightwellId, notification);
  }
}
