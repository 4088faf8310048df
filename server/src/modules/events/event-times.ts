import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { ApiError, assertTimeRange, createValidationError } from '../../http/errors.js';

const MAX_ZONE_OFFSET_MS = 14 * millisecondsInHour;
// An instant doesn't name its zone. This shift gives the right date from UTC-10 to UTC+13.
const DATE_DERIVATION_SHIFT_MS = 13 * millisecondsInHour;

interface EventTimes {
  startAt: Date;
  endAt: Date;
  allDay: boolean;
  startDate?: string | null;
  endDate?: string | null;
}

export const EVENT_TIME_FIELDS = ['startAt', 'endAt', 'allDay', 'startDate', 'endDate'] as const;

function deriveDate(midnightMs: number): string {
  return new Date(midnightMs + DATE_DERIVATION_SHIFT_MS).toISOString().slice(0, 10);
}

// Lists select by instant and views place by date, so an event whose two disagree would be lost.
function assertDateBeginsAt(path: string, date: string, midnightMs: number): void {
  if (Math.abs(Date.parse(date) - midnightMs) > MAX_ZONE_OFFSET_MS) {
    throw createValidationError([
      { path, message: `${date} does not match startAt and endAt in any time zone` },
    ]);
  }
}

/** Validates an event's times, and sets the dates of an all-day event or clears a timed event's. */
export function resolveEventTimes(times: EventTimes): Required<EventTimes> {
  const { startAt, endAt, allDay } = times;
  assertTimeRange(startAt, endAt);
  if (!allDay) {
    return { startAt, endAt, allDay, startDate: null, endDate: null };
  }

  const firstMidnightMs = startAt.getTime();
  const lastMidnightMs = endAt.getTime() - millisecondsInDay;
  const startDate = times.startDate ?? deriveDate(firstMidnightMs);
  const endDate = times.endDate ?? deriveDate(lastMidnightMs);
  if (endDate < startDate) {
    throw new ApiError(
      422,
      'invalid_time_range',
      `endDate (${endDate}) is before startDate (${startDate})`,
    );
  }
  assertDateBeginsAt('startDate', startDate, firstMidnightMs);
  assertDateBeginsAt('endDate', endDate, lastMidnightMs);
  return { startAt, endAt, allDay, startDate, endDate };
}

/** Applies `changes` to an event's times. A stored date is kept only while its instant is. */
export function mergeEventTimes(
  event: EventTimes,
  changes: Partial<EventTimes>,
): Required<EventTimes> {
  const { startAt = event.startAt, endAt = event.endAt, allDay = event.allDay } = changes;
  const isSameStart = startAt.getTime() === event.startAt.getTime();
  const isSameEnd = endAt.getTime() === event.endAt.getTime();
  return resolveEventTimes({
    startAt,
    endAt,
    allDay,
    startDate: changes.startDate ?? (isSameStart ? event.startDate : null),
    endDate: changes.endDate ?? (isSameEnd ? event.endDate : null),
  });
}
