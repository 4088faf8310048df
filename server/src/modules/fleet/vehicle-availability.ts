import { Op } from 'sequelize';
import { Booking, type BookingRow } from '../../database/models/booking.js';
import type { VehicleRow } from '../../database/models/vehicle.js';
import { ApiError, assertTimeRange } from '../../http/errors.js';
import { getUser } from '../users/users.service.js';
import type { VehicleResponse } from './vehicles.schemas.js';

/** Finds the vehicles' active trips, and their reservations that cover the present. */
export function findOngoingBookings(vehicleIds: string[]): Promise<BookingRow[]> {
  const now = new Date();
  return Booking.findAll({
    where: {
      vehicleId: vehicleIds,
      endSortAt: { [Op.gt]: now },
      [Op.or]: [{ status: 'active' }, { status: 'reserved', startAt: { [Op.lte]: now } }],
    },
    raw: true,
  });
}

export function getVehicleStatus(
  vehicle: VehicleRow,
  ongoingBookings: BookingRow[],
): VehicleResponse['status'] {
  const bookings = ongoingBookings.filter((booking) => booking.vehicleId === vehicle.id);
  if (bookings.some((booking) => booking.status === 'active')) {
    return 'in_use';
  }
  if (vehicle.isInMaintenance) {
    return 'maintenance';
  }
  return bookings.length > 0 ? 'booked' : 'available';
}

export function assertNotInMaintenance(vehicle: VehicleRow): void {
  if (vehicle.isInMaintenance) {
    throw new ApiError(422, 'vehicle_in_maintenance', `Vehicle ${vehicle.id} is in maintenance`);
  }
}

export async function assertNotInUse(vehicleId: string): Promise<void> {
  const trip = await Booking.findOne({ where: { vehicleId, status: 'active' }, raw: true });
  if (trip) {
    throw new ApiError(
      409,
      'vehicle_in_use',
      `Vehicle ${vehicleId} has the active trip ${trip.id}`,
    );
  }
}

/** The caller holds the vehicle's lock, so the result stays true until the transaction commits. */
export async function assertTimeRangeAvailable({
  id,
  vehicleId,
  startAt,
  endAt,
}: BookingRow): Promise<void> {
  assertTimeRange(startAt, endAt);
  const conflict = await Booking.findOne({
    where: {
      id: { [Op.ne]: id },
      vehicleId,
      status: ['reserved', 'active'],
      startAt: { [Op.lt]: endAt },
      endAt: { [Op.gt]: startAt },
    },
    order: ['startAt'],
    raw: true,
  });
  if (conflict) {
    const driver = await getUser(conflict.userId);
    throw new ApiError(409, 'overlap', `The time range overlaps booking ${conflict.id}`, {
      driverName: driver.displayName,
      startAt: conflict.startAt,
      endAt: conflict.endAt,
    });
  }
}
