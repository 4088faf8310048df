import { buildRequest } from '../request';
import type { DomainScope } from '../scope';
import type { Write } from '../writes';
import { findResponse, type Attendee, type CalendarEvent } from './event-queries';

const TIME_FIELDS = ['startAt', 'endAt', 'allDay', 'startDate', 'endDate'] as const;

export type EventTimes = Pick<CalendarEvent, (typeof TIME_FIELDS)[number]>;
export type EventInput = EventTimes &
  Pick<CalendarEvent, 'id' | 'title' | 'location' | 'teamId' | 'ticketId' | 'reminderMin'> & {
    attendeeIds: string[];
  };

const EVENT_PATH = '/domains/{domainId}/events/{eventId}';
const CREATOR_PERMISSIONS: CalendarEvent['permissions'] = { canEdit: true, canDelete: true };

function getEventPath(event: CalendarEvent): { domainId: string; eventId: string } {
  return { domainId: event.domainId, eventId: event.id };
}

function buildNewAttendee(scope: DomainScope, userId: string): Attendee {
  return { userId, response: userId === scope.userId ? 'accepted' : 'pending' };
}

export function buildEventCreate(scope: DomainScope, input: EventInput): Write<CalendarEvent> {
  const { domainId } = scope;
  const { attendeeIds, ...fields } = input;
  const now = new Date().toISOString();
  return {
    op: 'event.create',
    effect: 'create',
    title: input.title,
    record: {
      ...fields,
      domainId,
      creatorId: scope.userId,
      attendees: attendeeIds.map((userId) => buildNewAttendee(scope, userId)),
      createdAt: now,
      updatedAt: now,
      permissions: CREATOR_PERMISSIONS,
    },
    request: buildRequest('post', '/domains/{domainId}/events', {
      path: { domainId },
      body: input,
    }),
    referencedIds: input.ticketId ? [input.ticketId] : [],
    supersededOps: ['event.update'],
  };
}

/** `changes` holds the fields of `input` that the user edited. */
export function buildEventUpdate(
  scope: DomainScope,
  event: CalendarEvent,
  input: EventInput,
  changes: Partial<EventInput>,
): Write<CalendarEvent> {
  const { startAt, endAt, allDay, startDate, endDate } = input;
  const isRescheduled = TIME_FIELDS.some((field) => field in changes);
  // The times are sent together, so that two people's edits can't combine into a third period.
  const body = { ...changes, ...(isRescheduled && { startAt, endAt, allDay, startDate, endDate }) };

  const { attendeeIds = event.attendees.map(({ userId }) => userId), ...fields } = body;
  const attendees = attendeeIds.map((userId) => {
    const response = findResponse(event, userId);
    const isReset = isRescheduled && userId !== scope.userId;
    return response && !isReset ? { userId, response } : buildNewAttendee(scope, userId);
  });
  return {
    op: 'event.update',
    effect: 'update',
    title: input.title,
    record: event,
    patch: { ...fields, attendees },
    request: buildRequest('patch', EVENT_PATH, { path: getEventPath(event), body }),
  };
}

export function buildEventResponse(
  { userId }: DomainScope,
  event: CalendarEvent,
  response: 'accepted' | 'declined',
): Write<CalendarEvent> {
  return {
    op: response === 'accepted' ? 'event.accept' : 'event.decline',
    effect: 'update',
    title: event.title,
    record: event,
    elementPatch: { field: 'attendees', keyField: 'userId', element: { userId, response } },
    request: buildRequest('put', '/domains/{domainId}/events/{eventId}/response', {
      path: getEventPath(event),
      body: { response, expectedStartAt: event.startAt, expectedEndAt: event.endAt },
    }),
  };
}

export function buildEventDelete(event: CalendarEvent): Write<CalendarEvent> {
  return {
    op: 'event.delete',
    effect: 'delete',
    title: event.title,
    record: event,
    request: buildRequest('delete', EVENT_PATH, { path: getEventPath(event) }),
  };
}
