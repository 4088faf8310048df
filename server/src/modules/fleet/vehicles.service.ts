import { Op, Transaction, type FindOptions } from 'sequelize';
import { getViolatedConstraint } from '../../database/errors.js';
import { Booking, type BookingRow } from '../../database/models/booking.js';
import type { NotificationType } from '../../database/models/notification.js';
import { Vehicle, type VehicleRow } from '../../database/models/vehicle.js';
import { buildSearchCondition } from '../../database/text-search.js';
import type { CallerMembership } from '../../http/authentication.js';
import { ApiError, assertAllowed, requireRecord } from '../../http/errors.js';
import { findPage, mapPage, type Page, type PageOrder } from '../../http/pagination.js';
import { notifyUsers } from '../notifications/notify-users.js';
import { canManageVehicles } from './fleet.policy.js';
import { assertNotInUse, findOngoingBookings, getVehicleStatus } from './vehicle-availability.js';
import {
  plateSchema,
  type CreateVehicleInput,
  type ListVehiclesQuery,
  type UpdateVehicleInput,
  type VehicleResponse,
} from './vehicles.schemas.js';

const PLATE_ORDER: PageOrder = { direction: 'ASC', keys: { plate: plateSchema } };

function serializeVehicle(
  membership: CallerMembership,
  vehicle: VehicleRow,
  ongoingBookings: BookingRow[],
): VehicleResponse {
  return {
    ...vehicle,
    status: getVehicleStatus(vehicle, ongoingBookings),
    permissions: { canEdit: canManageVehicles(membership) },
  };
}

export async function findVehicle(
  { domainId }: CallerMembership,
  vehicleId: string,
  options?: FindOptions,
): Promise<Vehicle> {
  return requireRecord(
    await Vehicle.findOne({ ...options, where: { domainId, id: vehicleId } }),
    `Vehicle ${vehicleId}`,
  );
}

export function findVehicleForUpdate(
  membership: CallerMembership,
  vehicleId: string,
): Promise<Vehicle> {
  return findVehicle(membership, vehicleId, { lock: Transaction.LOCK.UPDATE });
}

/** Applies a trip's or a log's reading to a locked vehicle. A lower reading changes nothing. */
export async function advanceOdometer(vehicle: Vehicle, readingKm: number): Promise<void> {
  await vehicle.update({ odometerKm: Math.max(vehicle.odometerKm, readingKm) });
}

export function notifyDrivers(
  membership: CallerMembership,
  type: NotificationType,
  vehicle: Vehicle,
  bookings: BookingRow[],
): Promise<void> {
  return notifyUsers(membership, {
    type,
    userIds: bookings.map((booking) => booking.userId),
    recordId: vehicle.id,
    title: vehicle.plate,
  });
}

function findUpcomingReservations(vehicleId: string): Promise<BookingRow[]> {
  return Booking.findAll({
    where: { vehicleId, status: 'reserved', endSortAt: { [Op.gt]: new Date() } },
    raw: true,
  });
}

async function saveVehicle(vehicle: Vehicle): Promise<void> {
  try {
    await vehicle.save();
  } catch (error) {
    throw getViolatedConstraint(error) === 'vehicles_unique_plate'
      ? new ApiError(409, 'plate_conflict', `Another vehicle has the plate ${vehicle.plate}`)
      : error;
  }
}

async function cancelVehicleReservations(
  membership: CallerMembership,
  vehicle: Vehicle,
): Promise<void> {
  const reservations = await findUpcomingReservations(vehicle.id);
  await Booking.update(
    { status: 'cancelled' },
    { where: { vehicleId: vehicle.id, status: 'reserved' } },
  );
  await notifyDrivers(membership, 'vehicle_booking_cancelled', vehicle, reservations);
}

export async function listVehicles(
  membership: CallerMembership,
  query: ListVehiclesQuery,
): Promise<Page<VehicleResponse>> {
  const where = {
    domainId: membership.domainId,
    ...(!query.includeArchived && { isArchived: false }),
    [Op.and]: [buildSearchCondition(query.q)],
  };
  const page = await findPage(Vehicle, { where, order: PLATE_ORDER, page: query });
  const ongoingBookings = await findOngoingBookings(page.items.map((vehicle) => vehicle.id));
  return mapPage(page, (vehicle) => serializeVehicle(membership, vehicle, ongoingBookings));
}

export async function getVehicle(
  membership: CallerMembership,
  vehicleId: string,
): Promise<VehicleResponse> {
  const vehicle = await findVehicle(membership, vehicleId, { raw: true });
  return serializeVehicle(membership, vehicle, await findOngoingBookings([vehicleId]));
}

export async function createVehicle(
  membership: CallerMembership,
  { status, ...fields }: CreateVehicleInput,
): Promise<VehicleResponse> {
  assertAllowed(canManageVehicles(membership), 'add a vehicle');

  const vehicle = Vehicle.build({
    ...fields,
    domainId: membership.domainId,
    isInMaintenance: status === 'maintenance',
  });
  await saveVehicle(vehicle);
  return serializeVehicle(membership, vehicle.get(), []);
}

export async function updateVehicle(
  membership: CallerMembership,
  vehicleId: string,
  { status, ...fields }: UpdateVehicleInput,
): Promise<VehicleResponse> {
  const vehicle = await findVehicleForUpdate(membership, vehicleId);
  assertAllowed(canManageVehicles(membership), `edit vehicle ${vehicleId}`);
  if (fields.isArchived && !vehicle.isArchived) {
    await assertNotInUse(vehicleId);
    await cancelVehicleReservations(membership, vehicle);
  }
  if (status === 'maintenance' && !vehicle.isInMaintenance) {
    const reservations = await findUpcomingReservations(vehicleId);
    await notifyDrivers(membership, 'vehicle_in_maintenance', vehicle, reservations);
  }

  vehicle.set({ ...fields, ...(status && { isInMaintenance: status === 'maintenance' }) });
  await saveVehicle(vehicle);
  return serializeVehicle(membership, vehicle.get(), await findOngoingBookings([vehicleId]));
}
