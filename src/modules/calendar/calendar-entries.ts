import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { t } from 'i18next';
import { findResponse, type Attendee, type CalendarEvent } from '../../api/events/event-queries';
import type { Booking } from '../../api/fleet/booking-queries';
import { isTaskOverdue, type Task } from '../../api/tasks/task-queries';
import { parseDate } from '../../i18n/format-dates';
import type { Synced, SyncState } from '../../offline/pending-overlay';
import type { Tone } from '../../theme';
import { joinCaption } from '../../utils/text';

export const ENTRY_KINDS = ['event', 'task', 'booking'] as const;
export type EntryKind = (typeof ENTRY_KINDS)[number];

/** An event, a due task or a vehicle booking, as the calendar's views show it. */
export interface CalendarEntry {
  id: string;
  kind: EntryKind;
  title: string;
  caption: string;
  tone: Tone;
  start: Date;
  /** Exclusive. It equals `start` for a task, which has no duration. */
  end: Date;
  /** The user's response, if they attend the event. */
  response?: Attendee['response'];
  syncState?: SyncState;
}

const EVENT_TONES: Record<Attendee['response'], Tone> = {
  accepted: 'accent',
  pending: 'warning',
  declined: 'neutral',
};

/** The start of the next day, which is 23 or 25 hours after this day's when the clocks change. */
export function getDayEnd(day: Date): Date {
  return startOfDay(addDays(day, 1));
}

export function countAcceptances(event: CalendarEvent): number {
  return event.attendees.filter(({ response }) => response === 'accepted').length;
}

export function buildEventEntry(event: Synced<CalendarEvent>, userId: string): CalendarEntry {
  const response = findResponse(event, userId);
  return {
    id: event.id,
    kind: 'event',
    title: event.title,
    caption: joinCaption(
      event.location,
      event.attendees.length > 1 && t('calendar.goingCount', { count: countAcceptances(event) }),
    ),
    tone: response ? EVENT_TONES[response] : 'accent',
    // An all-day event's instants are midnights in its creator's zone, so its dates place it.
    start: parseDate(event.startDate ?? event.startAt),
    end: event.endDate ? getDayEnd(parseDate(event.endDate)) : parseDate(event.endAt),
    response,
    syncState: event.syncState,
  };
}

export function buildTaskEntry(task: Synced<Task>, dueAt: string, now: Date): CalendarEntry {
  const isOverdue = isTaskOverdue(task, now);
  return {
    id: task.id,
    kind: 'task',
    title: task.title,
    caption: isOverdue ? t('calendar.taskOverdue') : t('calendar.taskDue'),
    tone: isOverdue ? 'danger' : 'info',
    start: parseDate(dueAt),
    end: parseDate(dueAt),
    syncState: task.syncState,
  };
}

export function buildBookingEntry(booking: Synced<Booking>): CalendarEntry {
  const isUnconfirmed = booking.status === 'reserved' && booking.syncState === 'pending';
  return {
    id: booking.id,
    kind: 'booking',
    title: booking.vehiclePlate,
    caption: joinCaption(t('calendar.booking'), isUnconfirmed && t('calendar.bookingUnconfirmed')),
    tone: 'success',
    start: parseDate(booking.startAt),
    end: parseDate(booking.endAt),
    syncState: booking.syncState,
  };
}

export function coversWholeDay({ start, end }: CalendarEntry, day: Date): boolean {
  return start <= day && end >= getDayEnd(day);
}

/** The entries on the day that starts at `day`: whole-day ones, then by start, longest first. */
export function selectDayEntries(entries: CalendarEntry[], day: Date): CalendarEntry[] {
  const dayEnd = getDayEnd(day);
  return entries
    .filter(({ start, end }) => start < dayEnd && (start >= day || end > day))
    .sort(
      (left, right) =>
        Number(coversWholeDay(right, day)) - Number(coversWholeDay(left, day)) ||
        left.start.getTime() - right.start.getTime() ||
        right.end.getTime() - left.end.getTime(),
    );
}
