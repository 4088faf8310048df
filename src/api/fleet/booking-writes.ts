import { t } from 'i18next';
import { formatTimeRange } from '../../i18n/format-dates';
import { buildRequest } from '../request';
import type { DomainScope } from '../scope';
import type { Write } from '../writes';
import type { Booking } from './booking-queries';
import type { Vehicle } from './vehicle-queries';

export type TimeRange = Pick<Booking, 'startAt' | 'endAt'>;

function getBookingPath(booking: Booking): { domainId: string; bookingId: string } {
  return { domainId: booking.domainId, bookingId: booking.id };
}

function buildBookingWrite(
  booking: Booking,
  fields: Pick<Write<Booking>, 'op' | 'patch' | 'request' | 'requiresEarlierWrites'>,
): Write<Booking> {
  const { startAt, endAt } = { ...booking, ...fields.patch };
  return {
    ...fields,
    effect: 'update',
    title: booking.vehiclePlate,
    subtitle: formatTimeRange(startAt, endAt),
    record: booking,
  };
}

export function buildBookingCreate(
  { domainId, userId }: DomainScope,
  vehicle: Vehicle,
  input: TimeRange & Pick<Booking, 'id'>,
): Write<Booking> {
  return {
    op: 'booking.create',
    effect: 'create',
    title: t('fleet.booking.bookPlate', { plate: vehicle.plate }),
    subtitle: formatTimeRange(input.startAt, input.endAt),
    record: {
      ...input,
      domainId,
      userId,
      vehicleId: vehicle.id,
      vehiclePlate: vehicle.plate,
      status: 'reserved',
      odometerOut: null,
      odometerIn: null,
      distanceKm: null,
      tripStartedAt: null,
      tripEndedAt: null,
      permissions: { canStart: true, canEdit: true },
    },
    referencedIds: [vehicle.id],
    request: buildRequest('post', '/domains/{domainId}/bookings', {
      path: { domainId },
      body: { ...input, vehicleId: vehicle.id },
    }),
    supersededOps: ['booking.update'],
  };
}

export function buildBookingUpdate(booking: Booking, changes: Partial<TimeRange>): Write<Booking> {
  return buildBookingWrite(booking, {
    op: 'booking.update',
    patch: changes,
    request: buildRequest('patch', '/domains/{domainId}/bookings/{bookingId}', {
      path: getBookingPath(booking),
      body: changes,
    }),
  });
}

export function buildBookingCancel(booking: Booking): Write<Booking> {
  return buildBookingWrite(booking, {
    op: 'booking.cancel',
    patch: { status: 'cancelled' },
    request: buildRequest('post', '/domains/{domainId}/bookings/{bookingId}/cancel', {
      path: getBookingPath(booking),
    }),
  });
}

export function buildTripStart(booking: Booking, odometerOut: number): Write<Booking> {
  const occurredAt = new Date().toISOString();
  return buildBookingWrite(booking, {
    op: 'booking.startTrip',
    patch: { status: 'active', odometerOut, tripStartedAt: occurredAt },
    requiresEarlierWrites: true,
    request: buildRequest('post', '/domains/{domainId}/bookings/{bookingId}/start', {
      path: getBookingPath(booking),
      body: { odometerOut, occurredAt },
    }),
  });
}

export function buildTripEnd(booking: Booking, odometerIn: number): Write<Booking> {
  const occurredAt = new Date().toISOString();
  const distanceKm = booking.odometerOut === null ? null : odometerIn - booking.odometerOut;
  return buildBookingWrite(booking, {
    op: 'booking.endTrip',
    patch: { status: 'finished', odometerIn, distanceKm, tripEndedAt: occurredAt },
    requiresEarlierWrites: true,
    request: buildRequest('post', '/domains/{domainId}/bookings/{bookingId}/end', {
      path: getBookingPath(booking),
      body: { odometerIn, occurredAt },
    }),
  });
}
