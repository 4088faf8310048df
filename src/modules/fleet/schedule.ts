import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { differenceInMilliseconds } from 'date-fns/differenceInMilliseconds';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfMinute } from 'date-fns/startOfMinute';
import type { Booking } from '../../api/fleet/booking-queries';
import type { TimeRange } from '../../api/fleet/booking-writes';
import type { Vehicle } from '../../api/fleet/vehicle-queries';
import type { Synced } from '../../offline/pending-overlay';

// Instants are ISO strings in UTC, which compare chronologically. Bookings are sorted by start.

const DEFAULT_DURATION_HOURS = 2;
const EARLY_START_HOURS = 1;

export function hasOverlap(left: TimeRange, right: TimeRange): boolean {
  return left.startAt < right.endAt && right.startAt < left.endAt;
}

export function containsInstant({ startAt, endAt }: TimeRange, instant: Date): boolean {
  return new Date(startAt) <= instant && instant < new Date(endAt);
}

/** Whether the booking keeps others from booking its times. */
export function isOpenBooking({ status }: Booking): boolean {
  return status === 'reserved' || status === 'active';
}

/** Whether the server has yet to accept the reservation's times. */
export function isAwaitingConfirmation({ status, syncState }: Synced<Booking>): boolean {
  return status === 'reserved' && syncState === 'pending';
}

export function getDayRange(day: Date): TimeRange {
  const dayStart = startOfDay(day);
  return { startAt: dayStart.toISOString(), endAt: addDays(dayStart, 1).toISOString() };
}

/** Moves the range to `startAt` and keeps its duration. */
export function moveTimeRange(range: TimeRange, startAt: string): TimeRange {
  const durationMs = differenceInMilliseconds(range.endAt, range.startAt);
  return { startAt, endAt: addMilliseconds(startAt, durationMs).toISOString() };
}

/** Finds the earliest free range that has the duration of `range` and starts no earlier. */
export function findFreeTimeRange(range: TimeRange, bookings: Booking[]): TimeRange {
  return bookings.reduce(
    (candidate, booking) =>
      hasOverlap(candidate, booking) ? moveTimeRange(candidate, booking.endAt) : candidate,
    range,
  );
}

function buildDefaultRange(start: Date): TimeRange {
  return {
    startAt: start.toISOString(),
    endAt: addHours(start, DEFAULT_DURATION_HOURS).toISOString(),
  };
}

export function suggestBookingRange(bookings: Booking[], now: Date): TimeRange {
  const nextQuarterHour = roundToNearestMinutes(now, { nearestTo: 15, roundingMethod: 'ceil' });
  return findFreeTimeRange(buildDefaultRange(nextQuarterHour), bookings);
}

/** A range from now, which ends early if a booking follows soon. */
export function suggestImmediateRange(bookings: Booking[], now: Date): TimeRange {
  const range = buildDefaultRange(startOfMinute(now));
  const nextBooking = bookings.find(
    ({ startAt }) => startAt > range.startAt && startAt < range.endAt,
  );
  return { ...range, endAt: nextBooking?.startAt ?? range.endAt };
}

/** Finds the active trip, or else the first reservation that has not ended. */
export function findNextBooking<Item extends Booking>(
  bookings: Item[],
  now: Date,
): Item | undefined {
  return (
    bookings.find(({ status }) => status === 'active') ??
    bookings.find(({ status, endAt }) => status === 'reserved' && new Date(endAt) > now)
  );
}

/** Whether the trip can start or end in the vehicle's present state. */
export function hasTripAction({ status, permissions }: Booking, vehicle: Vehicle): boolean {
  if (status === 'active') {
    return permissions.canEdit;
  }
  const isVehicleReady = vehicle.status === 'available' || vehicle.status === 'booked';
  return status === 'reserved' && permissions.canStart && isVehicleReady;
}

/** Whether starting or ending the trip is the driver's likely next step. */
export function isTripActionDue(booking: Booking, vehicle: Vehicle, now: Date): boolean {
  const isImminent = new Date(booking.startAt) <= addHours(now, EARLY_START_HOURS);
  return hasTripAction(booking, vehicle) && (booking.status === 'active' || isImminent);
}
