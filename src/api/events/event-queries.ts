import { addMonths } from 'date-fns/addMonths';
import { set } from 'date-fns/set';
import { subMinutes } from 'date-fns/subMinutes';
import { useMemo } from 'react';
import { parseDate } from '../../i18n/format-dates';
import { compareByStart } from '../../utils/compare';
import { defineOwnBookingList } from '../fleet/booking-queries';
import { LIMITS } from '../limits';
import { prefetchList, useList, type ListDefinition, type ListResult } from '../lists';
import { useRecord, type RecordResult } from '../records';
import { buildRequest, type Schemas } from '../request';
import { useDomainScope, type DomainScope } from '../scope';

export type CalendarEvent = Schemas['Event'];
export type Attendee = CalendarEvent['attendees'][number];

/** The reminder of an all-day event counts back from this hour of its first day. */
export const ALL_DAY_REMINDER_HOUR = 9;

// Up to six days of an adjacent month in the grid, and one day for any zone's offset from UTC.
const MONTH_PADDING_DAYS = 7;

/** The user's response, or undefined if they aren't an attendee. */
export function findResponse(
  event: CalendarEvent,
  userId: string,
): Attendee['response'] | undefined {
  return event.attendees.find((attendee) => attendee.userId === userId)?.response;
}

/** When to remind the user, or null if the event has no reminder or they declined it. */
export function getReminderTime(event: CalendarEvent, userId: string): Date | null {
  const { reminderMin, startAt, startDate } = event;
  if (reminderMin === null || findResponse(event, userId) === 'declined') {
    return null;
  }
  // Negative minutes count back on the wall clock, so the hour holds when the clocks change.
  return startDate
    ? set(parseDate(startDate), { hours: ALL_DAY_REMINDER_HOUR, minutes: -reminderMin })
    : subMinutes(startAt, reminderMin);
}

/** The instants around a month's grid. They are the same in every zone, so the cache survives travel. */
export function getMonthPeriod(month: Date): { from: string; to: string } {
  const year = month.getFullYear();
  const monthIndex = month.getMonth();
  return {
    from: new Date(Date.UTC(year, monthIndex, 1 - MONTH_PADDING_DAYS)).toISOString(),
    to: new Date(Date.UTC(year, monthIndex + 1, 1 + MONTH_PADDING_DAYS)).toISOString(),
  };
}

/** The events of the month that contains `month`. The lists of adjacent months overlap. */
export function defineMonthEventList(
  { domainId }: DomainScope,
  month: Date,
): ListDefinition<CalendarEvent> {
  const { from, to } = getMonthPeriod(month);
  return {
    resourceType: 'event',
    request: buildRequest('get', '/domains/{domainId}/events', {
      path: { domainId },
      query: { from, to, limit: LIMITS.pageSize },
    }),
    includesRecord: (event) => event.startAt < to && event.endAt > from,
    compareRecords: compareByStart,
    isLoadedWhole: true,
  };
}

export function useMonthEvents(month: Date): ListResult<CalendarEvent> {
  const scope = useDomainScope();
  const year = month.getFullYear();
  const monthIndex = month.getMonth();
  return useList(
    useMemo(
      () => defineMonthEventList(scope, new Date(year, monthIndex)),
      [scope, year, monthIndex],
    ),
  );
}

export function useTicketEvents(ticketId: string): ListResult<CalendarEvent> {
  const { domainId } = useDomainScope();
  const definition = useMemo(
    (): ListDefinition<CalendarEvent> => ({
      resourceType: 'event',
      request: buildRequest('get', '/domains/{domainId}/events', {
        path: { domainId },
        query: { ticketId },
      }),
      where: { ticketId },
      compareRecords: compareByStart,
      isLoadedWhole: true,
    }),
    [domainId, ticketId],
  );
  return useList(definition);
}

export function useEvent(eventId: string): RecordResult<CalendarEvent> {
  const { domainId } = useDomainScope();
  return useRecord(
    'event',
    eventId,
    buildRequest('get', '/domains/{domainId}/events/{eventId}', { path: { domainId, eventId } }),
  );
}

function listPrefetchedMonths(): Date[] {
  const now = new Date();
  return [now, addMonths(now, 1)];
}

export async function prefetchEvents(scope: DomainScope): Promise<void> {
  await Promise.all(
    listPrefetchedMonths().map((month) => prefetchList(scope, defineMonthEventList(scope, month))),
  );
}

/** Caches the user's vehicle bookings for the same periods, since the calendar shows both. */
export async function prefetchCalendarBookings(scope: DomainScope): Promise<void> {
  await Promise.all(
    listPrefetchedMonths().map((month) =>
      prefetchList(scope, defineOwnBookingList(scope, getMonthPeriod(month))),
    ),
  );
}
