import { literal, Op, Transaction, type FindOptions, type WhereOptions } from 'sequelize';
import { escapeValue } from '../../database/connection.js';
import { CalendarEvent, type EventRow } from '../../database/models/calendar-event.js';
import { EventAttendee, type AttendeeRow } from '../../database/models/event-attendee.js';
import type { CallerMembership } from '../../http/authentication.js';
import { ApiError, assertAllowed, assertTimeRange, requireRecord } from '../../http/errors.js';
import { findPage, mapPage, type Page, type PageOrder } from '../../http/pagination.js';
import { idSchema, instantInputSchema } from '../../http/schemas.js';
import { dismissNotifications } from '../notifications/dismiss-notifications.js';
import { requireTeam } from '../teams/require-team.js';
import { assertLinkableTicket } from '../tickets/linked-work.js';
import {
  findAttendeeIds,
  findAttendeesByEvent,
  inviteAttendees,
  notifyOfEvent,
  replaceAttendees,
  resetResponses,
} from './event-attendees.service.js';
import { EVENT_TIME_FIELDS, mergeEventTimes, resolveEventTimes } from './event-times.js';
import { buildEventScope, canManageEvent } from './events.policy.js';
import type {
  CreateEventInput,
  EventResponse,
  ListEventsQuery,
  RespondToEventInput,
  UpdateEventInput,
} from './events.schemas.js';

const START_ORDER: PageOrder = {
  direction: 'ASC',
  keys: { startAt: instantInputSchema, id: idSchema },
};

function serializeEvent(
  membership: CallerMembership,
  event: EventRow,
  attendees: AttendeeRow[] = [],
): EventResponse {
  const canManage = canManageEvent(membership, event);
  return { ...event, attendees, permissions: { canEdit: canManage, canDelete: canManage } };
}

async function serializeWithAttendees(
  membership: CallerMembership,
  event: CalendarEvent,
): Promise<EventResponse> {
  const attendeesByEvent = await findAttendeesByEvent([event.id]);
  return serializeEvent(membership, event.get(), attendeesByEvent.get(event.id));
}

async function findEvent(
  membership: CallerMembership,
  eventId: string,
  options?: FindOptions,
): Promise<CalendarEvent> {
  const where = { [Op.and]: [buildEventScope(membership), { id: eventId }] };
  return requireRecord(await CalendarEvent.findOne({ ...options, where }), `Event ${eventId}`);
}

function findEventForUpdate(membership: CallerMembership, eventId: string): Promise<CalendarEvent> {
  return findEvent(membership, eventId, { lock: Transaction.LOCK.UPDATE });
}

function buildOverlapCondition({ from, to }: ListEventsQuery): WhereOptions {
  const period = `tstzrange(${escapeValue(from ?? '-infinity')}, ${escapeValue(to ?? 'infinity')})`;
  return literal(`tstzrange(start_at, end_at) && ${period}`);
}

function assertExpectedTimes({ id, startAt, endAt }: EventRow, input: RespondToEventInput): void {
  const { expectedStartAt = startAt, expectedEndAt = endAt } = input;
  if (
    expectedStartAt.getTime() !== startAt.getTime() ||
    expectedEndAt.getTime() !== endAt.getTime()
  ) {
    throw new ApiError(
      409,
      'stale_decision',
      `Event ${id} no longer runs from expectedStartAt to expectedEndAt`,
    );
  }
}

export async function listEvents(
  membership: CallerMembership,
  query: ListEventsQuery,
): Promise<Page<EventResponse>> {
  if (query.from && query.to) {
    assertTimeRange(query.from, query.to);
  }
  const where = {
    ...(query.ticketId && { ticketId: query.ticketId }),
    [Op.and]: [buildEventScope(membership), buildOverlapCondition(query)],
  };
  const page = await findPage(CalendarEvent, { where, order: START_ORDER, page: query });
  const attendeesByEvent = await findAttendeesByEvent(page.items.map((event) => event.id));
  return mapPage(page, (event) =>
    serializeEvent(membership, event, attendeesByEvent.get(event.id)),
  );
}

export async function getEvent(
  membership: CallerMembership,
  eventId: string,
): Promise<EventResponse> {
  return serializeWithAttendees(membership, await findEvent(membership, eventId));
}

export async function createEvent(
  membership: CallerMembership,
  input: CreateEventInput,
): Promise<EventResponse> {
  const { attendeeIds = [], ...fields } = input;
  if (fields.teamId) {
    await requireTeam(membership.domainId, fields.teamId);
  }
  await assertLinkableTicket(membership.domainId, fields.ticketId);

  const event = await CalendarEvent.create({
    ...fields,
    ...resolveEventTimes(fields),
    domainId: membership.domainId,
    creatorId: membership.userId,
  });
  await inviteAttendees(membership, event, attendeeIds);
  return serializeWithAttendees(membership, event);
}

export async function updateEvent(
  membership: CallerMembership,
  eventId: string,
  input: UpdateEventInput,
): Promise<EventResponse> {
  const { attendeeIds, ...fields } = input;
  const event = await findEventForUpdate(membership, eventId);
  assertAllowed(canManageEvent(membership, event), `edit event ${eventId}`);
  if (fields.teamId && fields.teamId !== event.teamId) {
    await requireTeam(membership.domainId, fields.teamId);
  }

  event.set({ ...fields, ...mergeEventTimes(event, fields) });
  const isRescheduled = EVENT_TIME_FIELDS.some((field) => event.changed(field));
  const isRelocated = event.changed('location');
  await event.save();

  const remainingIds = attendeeIds
    ? await replaceAttendees(membership, event, attendeeIds)
    : await findAttendeeIds(eventId);
  if (isRescheduled) {
    await resetResponses(membership, eventId);
  }
  if (isRescheduled || isRelocated) {
    await notifyOfEvent(membership, event, 'event_changed', [event.creatorId, ...remainingIds]);
  }
  return serializeWithAttendees(membership, event);
}

export async function deleteEvent(membership: CallerMembership, eventId: string): Promise<void> {
  const event = await findEventForUpdate(membership, eventId);
  assertAllowed(canManageEvent(membership, event), `delete event ${eventId}`);

  const attendeeIds = await findAttendeeIds(eventId);
  await dismissNotifications('event', eventId);
  await notifyOfEvent(membership, event, 'event_cancelled', [event.creatorId, ...attendeeIds]);
  await event.destroy();
}

export async function respondToEvent(
  membership: CallerMembership,
  eventId: string,
  input: RespondToEventInput,
): Promise<EventResponse> {
  // The lock orders this response before or after a concurrent change of time.
  const event = await findEventForUpdate(membership, eventId);
  const where = { eventId, userId: membership.userId };
  const isAttendee = (await EventAttendee.count({ where })) > 0;
  assertAllowed(isAttendee, `respond to event ${eventId}`);
  assertExpectedTimes(event, input);

  await EventAttendee.update({ response: input.response }, { where });
  return serializeWithAttendees(membership, event);
}
