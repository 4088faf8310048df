import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { minutesInDay } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMilliseconds } from 'date-fns/differenceInMilliseconds';
import { isEqual } from 'date-fns/isEqual';
import { isToday } from 'date-fns/isToday';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfHour } from 'date-fns/startOfHour';
import { subMinutes } from 'date-fns/subMinutes';
import { randomUUID } from 'expo-crypto';
import { t } from 'i18next';
import { z } from 'zod';
import type { CalendarEvent } from '../../api/events/event-queries';
import type { EventInput, EventTimes } from '../../api/events/event-writes';
import { LIMITS } from '../../api/limits';
import {
  createOptionalTextSchema,
  createRequiredTextSchema,
} from '../../components/forms/text-schemas';
import { formatIsoDate, parseDate } from '../../i18n/format-dates';
import { getDayEnd } from './calendar-entries';

const DEFAULT_START_HOUR = 9;
const DEFAULT_DURATION_HOURS = 1;
const DEFAULT_REMINDER_MIN = 15;

/** With `allDay`, the instants name the first and last day, and keep a time for switching back. */
type FormTimes = Pick<EventTimes, 'startAt' | 'endAt' | 'allDay'>;

export type EventFormValues = Omit<EventInput, 'startDate' | 'endDate'> & { location: string };
export type EventPrefill = Partial<Omit<EventFormValues, 'id'>>;

export function hasValidTimes({ startAt, endAt, allDay }: FormTimes): boolean {
  return allDay
    ? differenceInCalendarDays(endAt, startAt) >= 0
    : differenceInMilliseconds(endAt, startAt) > 0;
}

function buildEventTimes({ startAt, endAt, allDay }: FormTimes): EventTimes {
  if (!allDay) {
    return { allDay, startAt, endAt, startDate: null, endDate: null };
  }
  const firstDay = startOfDay(startAt);
  const lastDay = startOfDay(endAt);
  return {
    allDay,
    startAt: firstDay.toISOString(),
    endAt: getDayEnd(lastDay).toISOString(),
    startDate: formatIsoDate(firstDay),
    endDate: formatIsoDate(lastDay),
  };
}

export function createEventFormSchema(): z.ZodType<EventInput, EventFormValues> {
  return z
    .object({
      id: z.string(),
      title: createRequiredTextSchema(LIMITS.titleLength, t('calendar.titleRequired')),
      location: createOptionalTextSchema(LIMITS.titleLength),
      startAt: z.string(),
      endAt: z.string(),
      allDay: z.boolean(),
      teamId: z.string().nullable(),
      ticketId: z.string().nullable(),
      attendeeIds: z
        .array(z.string())
        .max(LIMITS.attendeeCount, t('calendar.tooManyAttendees', { limit: LIMITS.attendeeCount })),
      reminderMin: z.number().nullable(),
    })
    .refine(hasValidTimes, { path: ['endAt'], error: t('errors.invalid_time_range') })
    .transform((values) => ({ ...values, ...buildEventTimes(values) }));
}

/** The next full hour today, and the morning on any other day. */
export function getDefaultStartAt(day: Date): string {
  const start = isToday(day)
    ? addHours(startOfHour(new Date()), 1)
    : setHours(day, DEFAULT_START_HOUR);
  return start.toISOString();
}

export function getNewEventValues(userId: string, prefill: EventPrefill = {}): EventFormValues {
  const { startAt = getDefaultStartAt(new Date()) } = prefill;
  return {
    id: randomUUID(),
    title: '',
    location: '',
    startAt,
    endAt: addHours(startAt, DEFAULT_DURATION_HOURS).toISOString(),
    allDay: false,
    teamId: null,
    ticketId: null,
    attendeeIds: [userId],
    reminderMin: DEFAULT_REMINDER_MIN,
    ...prefill,
  };
}

function buildLocalInstant(date: string, hour: number): string {
  return setHours(parseDate(date), hour).toISOString();
}

export function getEventValues(event: CalendarEvent): EventFormValues {
  const { id, title, allDay, startDate, endDate, teamId, ticketId, reminderMin } = event;
  const endHour = DEFAULT_START_HOUR + DEFAULT_DURATION_HOURS;
  return {
    id,
    title,
    location: event.location ?? '',
    startAt: startDate ? buildLocalInstant(startDate, DEFAULT_START_HOUR) : event.startAt,
    endAt: endDate ? buildLocalInstant(endDate, endHour) : event.endAt,
    allDay,
    teamId,
    ticketId,
    attendeeIds: event.attendees.map(({ userId }) => userId),
    reminderMin,
  };
}

/** Moves the end along with the start. An end before the start stays, so the move can correct it. */
export function moveStart(times: FormTimes, start: Date): Partial<FormTimes> {
  const startAt = start.toISOString();
  if (!hasValidTimes(times)) {
    return { startAt };
  }
  const end = times.allDay
    ? addDays(times.endAt, differenceInCalendarDays(start, times.startAt))
    : addMilliseconds(times.endAt, differenceInMilliseconds(start, times.startAt));
  return { startAt, endAt: end.toISOString() };
}

export function switchAllDay(values: EventFormValues, allDay: boolean): Partial<EventFormValues> {
  if (!allDay) {
    return { allDay };
  }
  const { endAt, reminderMin } = values;
  // An event that ends at midnight doesn't include the day that starts then.
  const endsAtMidnight = isEqual(endAt, startOfDay(endAt));
  return {
    allDay,
    endAt: endsAtMidnight ? subMinutes(endAt, 1).toISOString() : endAt,
    reminderMin:
      reminderMin === null ? null : Math.floor(reminderMin / minutesInDay) * minutesInDay,
  };
}
