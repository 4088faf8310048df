import { Op, Transaction, type FindOptions, type WhereOptions } from 'sequelize';
import { Booking, type BookingRow, type BookingStatus } from '../../database/models/booking.js';
import { Vehicle } from '../../database/models/vehicle.js';
import type { CallerMembership } from '../../http/authentication.js';
import {
  ApiError,
  assertAllowed,
  createTransitionError,
  requireRecord,
} from '../../http/errors.js';
import { findPage, mapPage, type Page, type PageOrder } from '../../http/pagination.js';
import { idSchema, instantInputSchema } from '../../http/schemas.js';
import { requireActiveMembers } from '../members/active-members.js';
import type {
  BookingResponse,
  CreateBookingInput,
  ListBookingsQuery,
  UpdateBookingInput,
} from './bookings.schemas.js';
import { canEditBooking, canStartTrip } from './fleet.policy.js';
import { assertNotInMaintenance, assertTimeRangeAvailable } from './vehicle-availability.js';
import { findVehicle, findVehicleForUpdate, notifyDrivers } from './vehicles.service.js';

const CURRENT_FILTER_LOOKBACK_MS = 24 * 60 * 60 * 1000;
const END_ORDER: PageOrder = {
  direction: 'ASC',
  keys: { endSortAt: instantInputSchema, id: idSchema },
};
const FINISHED_ORDER: PageOrder = {
  direction: 'DESC',
  keys: { tripEndedAt: instantInputSchema, id: idSchema },
};

export function getDistanceKm({ odometerOut, odometerIn }: BookingRow): number | null {
  return odometerOut === null || odometerIn === null ? null : odometerIn - odometerOut;
}

export function serializeBooking(
  membership: CallerMembership,
  booking: BookingRow,
  vehiclePlate: string,
): BookingResponse {
  return {
    ...booking,
    vehiclePlate,
    distanceKm: getDistanceKm(booking),
    permissions: {
      canStart: canStartTrip(membership, booking),
      canEdit: canEditBooking(membership, booking),
    },
  };
}

async function findBooking(
  { domainId }: CallerMembership,
  bookingId: string,
  options: FindOptions,
): Promise<Booking> {
  return requireRecord(
    await Booking.findOne({ ...options, where: { domainId, id: bookingId } }),
    `Booking ${bookingId}`,
  );
}

/** Locks the vehicle and then the booking. Every booking write takes its locks in this order. */
export async function findBookingForUpdate(
  membership: CallerMembership,
  bookingId: string,
): Promise<{ booking: Booking; vehicle: Vehicle }> {
  const { vehicleId } = await findBooking(membership, bookingId, { raw: true });
  const vehicle = await findVehicleForUpdate(membership, vehicleId);
  const booking = await findBooking(membership, bookingId, { lock: Transaction.LOCK.UPDATE });
  return { booking, vehicle };
}

export function assertBookingStatus(booking: Booking, expectedStatuses: BookingStatus[]): void {
  if (!expectedStatuses.includes(booking.status)) {
    throw createTransitionError(
      `Booking ${booking.id} is ${booking.status}; expected ${expectedStatuses.join(' or ')}`,
    );
  }
}

function buildFilterCondition(filter: ListBookingsQuery['filter']): WhereOptions<BookingRow> {
  switch (filter) {
    case 'current':
      return {
        status: { [Op.ne]: 'cancelled' },
        endSortAt: { [Op.gt]: new Date(Date.now() - CURRENT_FILTER_LOOKBACK_MS) },
      };
    case 'finished':
      return { status: 'finished' };
    case undefined:
      return {};
  }
}

export async function listBookings(
  membership: CallerMembership,
  query: ListBookingsQuery,
): Promise<Page<BookingResponse>> {
  const { filter, vehicleId, userId, from, to, tripEndedSince } = query;
  const where = {
    domainId: membership.domainId,
    ...(vehicleId && { vehicleId }),
    ...(userId && { userId }),
    // The condition on endAt implies the one on endSortAt, which is the indexed column.
    ...(from && { endAt: { [Op.gt]: from }, endSortAt: { [Op.gt]: from } }),
    ...(to && { startAt: { [Op.lt]: to } }),
    ...(tripEndedSince && { tripEndedAt: { [Op.gte]: tripEndedSince } }),
    [Op.and]: [buildFilterCondition(filter)],
  };
  const order = filter === 'finished' ? FINISHED_ORDER : END_ORDER;
  const page = await findPage(Booking, { where, order, page: query });

  const vehicles = await Vehicle.findAll({
    attributes: ['id', 'plate'],
    where: { id: [...new Set(page.items.map((booking) => booking.vehicleId))] },
    raw: true,
  });
  const platesById = new Map(vehicles.map((vehicle) => [vehicle.id, vehicle.plate]));
  return mapPage(page, (booking) => {
    const plate = requireRecord(platesById.get(booking.vehicleId), `Vehicle ${booking.vehicleId}`);
    return serializeBooking(membership, booking, plate);
  });
}

export async function getBooking(
  membership: CallerMembership,
  bookingId: string,
): Promise<BookingResponse> {
  const booking = await findBooking(membership, bookingId, { raw: true });
  const vehicle = await findVehicle(membership, booking.vehicleId, { raw: true });
  return serializeBooking(membership, booking, vehicle.plate);
}

export async function createBooking(
  membership: CallerMembership,
  input: CreateBookingInput,
): Promise<BookingResponse> {
  const { domainId, userId } = membership;
  await requireActiveMembers(domainId, [userId]);
  // Lock the vehicle row first: concurrent inserts can deadlock on the exclusion constraint.
  const vehicle = await Vehicle.findOne({
    where: { domainId, id: input.vehicleId, isArchived: false },
    lock: Transaction.LOCK.UPDATE,
  });
  if (!vehicle) {
    throw new ApiError(
      422,
      'vehicle_unknown',
      `vehicleId ${input.vehicleId} is archived or is not a vehicle of domain ${domainId}`,
    );
  }
  assertNotInMaintenance(vehicle);
  const booking = Booking.build({ ...input, domainId, userId, status: 'reserved' });
  await assertTimeRangeAvailable(booking);

  await booking.save();
  return serializeBooking(membership, booking.get(), vehicle.plate);
}

export async function updateBooking(
  membership: CallerMembership,
  bookingId: string,
  input: UpdateBookingInput,
): Promise<BookingResponse> {
  const { booking, vehicle } = await findBookingForUpdate(membership, bookingId);
  assertAllowed(canEditBooking(membership, booking), `change booking ${bookingId}`);
  booking.set(input);
  // An active trip can be extended or shortened, but not moved.
  assertBookingStatus(booking, booking.changed('startAt') ? ['reserved'] : ['reserved', 'active']);
  if (booking.status === 'reserved') {
    assertNotInMaintenance(vehicle);
  }
  await assertTimeRangeAvailable(booking);

  if (booking.changed()) {
    await booking.save();
    await notifyDrivers(membership, 'vehicle_booking_changed', vehicle, [booking]);
  }
  return serializeBooking(membership, booking.get(), vehicle.plate);
}

export async function cancelBooking(
  membership: CallerMembership,
  bookingId: string,
): Promise<BookingResponse> {
  const { booking, vehicle } = await findBookingForUpdate(membership, bookingId);
  assertAllowed(canEditBooking(membership, booking), `cancel booking ${bookingId}`);
  assertBookingStatus(booking, ['reserved', 'cancelled']);

  if (booking.status === 'reserved') {
    await booking.update({ status: 'cancelled' });
    await notifyDrivers(membership, 'vehicle_booking_cancelled', vehicle, [booking]);
  }
  return serializeBooking(membership, booking.get(), vehicle.plate);
}

export async function cancelUserReservations(domainId: string, userId: string): Promise<void> {
  await Booking.update(
    { status: 'cancelled' },
    { where: { domainId, userId, status: 'reserved' } },
  );
}
