import { CalendarEvent } from '../../src/database/models/calendar-event.js';
import { EventAttendee } from '../../src/database/models/event-attendee.js';
import { createMember } from './members.js';

export const EVENT_INPUT = {
  title: 'Test event',
  startAt: '2027-05-10T09:00:00.000Z',
  endAt: '2027-05-10T10:00:00.000Z',
};

export async function createEvent({
  creator,
  team,
  attendees = [],
  response = 'pending',
  ...fields
}) {
  const event = await CalendarEvent.create({
    ...EVENT_INPUT,
    domainId: creator.domainId,
    creatorId: creator.userId,
    teamId: team?.id,
    ...fields,
  });
  await EventAttendee.bulkCreate(
    attendees.map(({ userId }) => ({ eventId: event.id, userId, response })),
  );
  return event;
}

/** An event in a new domain, with its creator and one attendee of the given role. */
export async function createInvitation({ role, ...fields } = {}) {
  const creator = await createMember();
  const attendee = await createMember({ domain: creator.domain, role });
  const event = await createEvent({ creator, attendees: [attendee], ...fields });
  return { creator, attendee, eventPath: `/events/${event.id}` };
}
