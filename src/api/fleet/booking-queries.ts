import { useMemo } from 'react';
import { compareByStart, compareStrings } from '../../utils/compare';
import { LIMITS } from '../limits';
import { useList, type ListDefinition, type ListResult } from '../lists';
import { useRecord, type RecordResult } from '../records';
import { buildRequest, type Schemas } from '../request';
import { useDomainScope, type DomainScope } from '../scope';

export type Booking = Schemas['Booking'];

/** ISO instants. `to` is exclusive. */
interface InstantRange {
  from: string;
  to: string;
}

const BOOKINGS_PATH = '/domains/{domainId}/bookings';

function compareByTripEnd(left: Booking, right: Booking): number {
  return (
    compareStrings(right.tripEndedAt ?? '', left.tripEndedAt ?? '') ||
    compareStrings(right.id, left.id)
  );
}

export function defineCurrentBookingList(domainId: string): ListDefinition<Booking> {
  return {
    resourceType: 'booking',
    request: buildRequest('get', BOOKINGS_PATH, {
      path: { domainId },
      query: { filter: 'current', limit: LIMITS.pageSize },
    }),
    includesRecord: (booking) => booking.status !== 'cancelled',
    compareRecords: compareByStart,
    isLoadedWhole: true,
  };
}

export function defineOwnBookingList(
  { domainId, userId }: DomainScope,
  { from, to }: InstantRange,
): ListDefinition<Booking> {
  return {
    resourceType: 'booking',
    request: buildRequest('get', BOOKINGS_PATH, {
      path: { domainId },
      query: { userId, from, to, limit: LIMITS.pageSize },
    }),
    where: { userId },
    includesRecord: ({ status, startAt, endAt }) =>
      status !== 'cancelled' &&
      new Date(startAt) < new Date(to) &&
      new Date(endAt) > new Date(from),
    compareRecords: compareByStart,
    isLoadedWhole: true,
  };
}

export function defineTripList(
  domainId: string,
  where: { userId: string } | { vehicleId: string },
  tripEndedSince?: string,
): ListDefinition<Booking> {
  return {
    resourceType: 'booking',
    request: buildRequest('get', BOOKINGS_PATH, {
      path: { domainId },
      query: { ...where, filter: 'finished', tripEndedSince },
    }),
    where: { ...where, status: 'finished' },
    includesRecord: ({ tripEndedAt }) => (tripEndedAt ?? '') >= (tripEndedSince ?? ''),
    compareRecords: compareByTripEnd,
    isLoadedWhole: tripEndedSince !== undefined,
  };
}

/** Everyone's active trips and uncancelled bookings from the last 24 hours onwards. */
export function useCurrentBookings(): ListResult<Booking> {
  const { domainId } = useDomainScope();
  return useList(useMemo(() => defineCurrentBookingList(domainId), [domainId]));
}

/** The user's uncancelled bookings that overlap the range. */
export function useMyBookings({ from, to }: InstantRange): ListResult<Booking> {
  const scope = useDomainScope();
  return useList(useMemo(() => defineOwnBookingList(scope, { from, to }), [scope, from, to]));
}

/** The user's finished trips, newest first. */
export function useMyTrips(): ListResult<Booking> {
  const { domainId, userId } = useDomainScope();
  return useList(useMemo(() => defineTripList(domainId, { userId }), [domainId, userId]));
}

/** A vehicle's finished trips, newest first. With `tripEndedSince` (ISO, UTC) all pages are loaded. */
export function useVehicleTrips(vehicleId: string, tripEndedSince?: string): ListResult<Booking> {
  const { domainId } = useDomainScope();
  return useList(
    useMemo(
      () => defineTripList(domainId, { vehicleId }, tripEndedSince),
      [domainId, vehicleId, tripEndedSince],
    ),
  );
}

export function useBooking(bookingId: string): RecordResult<Booking> {
  const { domainId } = useDomainScope();
  return useRecord(
    'booking',
    bookingId,
    buildRequest('get', '/domains/{domainId}/bookings/{bookingId}', {
      path: { domainId, bookingId },
    }),
  );
}
