import { Op } from 'sequelize';
import { executeStatement } from '../../database/connection.js';
import type { EventRow } from '../../database/models/calendar-event.js';
import { EventAttendee, type AttendeeRow } from '../../database/models/event-attendee.js';
import type { NotificationType } from '../../database/models/notification.js';
import type { CallerMembership } from '../../http/authentication.js';
import { requireActiveMembers } from '../members/active-members.js';
import { dismissNotifications } from '../notifications/dismiss-notifications.js';
import { notifyUsers } from '../notifications/notify-users.js';

/** Returns the attendees of each event by its id, in one query. */
export async function findAttendeesByEvent(
  eventIds: string[],
): Promise<Map<string, AttendeeRow[]>> {
  const attendeesByEvent = new Map<string, AttendeeRow[]>(eventIds.map((eventId) => [eventId, []]));
  const attendees = await EventAttendee.findAll({
    where: { eventId: eventIds },
    order: ['userId'],
    raw: true,
  });
  for (const attendee of attendees) {
    attendeesByEvent.get(attendee.eventId)?.push(attendee);
  }
  return attendeesByEvent;
}

export async function findAttendeeIds(eventId: string): Promise<string[]> {
  const attendees = await EventAttendee.findAll({ where: { eventId }, raw: true });
  return attendees.map((attendee) => attendee.userId);
}

export function notifyOfEvent(
  membership: CallerMembership,
  event: EventRow,
  type: NotificationType,
  userIds: string[],
): Promise<void> {
  return notifyUsers(membership, { type, userIds, recordId: event.id, title: event.title });
}

/** Adds and notifies attendees. A caller who adds themselves has accepted. */
export async function inviteAttendees(
  membership: CallerMembership,
  event: EventRow,
  userIds: string[],
): Promise<void> {
  if (userIds.length === 0) {
    return;
  }
  await requireActiveMembers(membership.domainId, userIds);
  await EventAttendee.bulkCreate(
    userIds.map((userId): AttendeeRow => ({
      eventId: event.id,
      userId,
      response: userId === membership.userId ? 'accepted' : 'pending',
    })),
  );
  await notifyOfEvent(membership, event, 'event_invited', userIds);
}

/** Makes `userIds` the event's attendees, and returns those of them who were already invited. */
export async function replaceAttendees(
  membership: CallerMembership,
  event: EventRow,
  userIds: string[],
): Promise<string[]> {
  const previousIds = await findAttendeeIds(event.id);
  const addedIds = userIds.filter((userId) => !previousIds.includes(userId));
  const removedIds = previousIds.filter((userId) => !userIds.includes(userId));

  await inviteAttendees(membership, event, addedIds);
  await EventAttendee.destroy({ where: { eventId: event.id, userId: removedIds } });
  await dismissNotifications('event', event.id, removedIds);
  await notifyOfEvent(membership, event, 'event_cancelled', removedIds);
  return previousIds.filter((userId) => userIds.includes(userId));
}

/** Asks the attendees to respond again, except the caller, who chose the new time. */
export async function resetResponses({ userId }: CallerMembership, eventId: string): Promise<void> {
  await EventAttendee.update(
    { response: 'pending' },
    { where: { eventId, userId: { [Op.ne]: userId } } },
  );
}

export function removeFromUpcomingEvents(domainId: string, userId: string): Promise<void> {
  return executeStatement(
    `DELETE FROM event_attendees USING events
     WHERE events.id = event_id AND domain_id = $domainId AND user_id = $userId AND start_at > now()`,
    { domainId, userId },
  );
}
