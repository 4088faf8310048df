import type { Booking } from '../../api/fleet/booking-queries';
import type { VehicleLog } from '../../api/fleet/vehicle-log-queries';
import type { Vehicle } from '../../api/fleet/vehicle-queries';
import type { Synced, SyncState } from '../../offline/pending-overlay';
import { containsInstant } from './schedule';

/** What the phone knows that can be newer than its copy of a vehicle. */
interface FleetActivity {
  /** The current bookings of all vehicles, without refused ones. */
  bookings: Synced<Booking>[];
  /** False while `bookings` holds only this phone's unsent writes. */
  hasAllBookings: boolean;
  pendingLogs: Synced<VehicleLog>[];
  now: Date;
}

interface OdometerReading {
  valueKm: number | null;
  takenAt: string | null;
  syncState?: SyncState;
}

function getStatus(
  vehicle: Vehicle,
  { bookings, hasAllBookings, now }: FleetActivity,
): Vehicle['status'] {
  if (!hasAllBookings && bookings.length === 0) {
    return vehicle.status;
  }
  if (bookings.some((booking) => booking.status === 'active')) {
    return 'in_use';
  }
  if (vehicle.isInMaintenance) {
    return 'maintenance';
  }
  const isReserved = bookings.some(
    (booking) => booking.status === 'reserved' && containsInstant(booking, now),
  );
  return isReserved ? 'booked' : 'available';
}

// An older reading is already part of the vehicle's odometer, or an admin has corrected it since.
function isNewerThanVehicle(
  { takenAt, syncState }: OdometerReading,
  vehicle: Synced<Vehicle>,
): boolean {
  if (syncState === 'pending' && vehicle.syncState !== 'pending') {
    return true;
  }
  return takenAt !== null && takenAt > vehicle.updatedAt;
}

function getOdometerKm(vehicle: Synced<Vehicle>, { bookings, pendingLogs }: FleetActivity): number {
  const readings: OdometerReading[] = [
    ...bookings.map((booking) => ({
      valueKm: booking.odometerIn ?? booking.odometerOut,
      takenAt: booking.tripEndedAt ?? booking.tripStartedAt,
      syncState: booking.syncState,
    })),
    ...pendingLogs.map((log) => ({
      valueKm: log.odometerKm,
      takenAt: log.createdAt,
      syncState: log.syncState,
    })),
  ];
  const newReadings = readings.filter((reading) => isNewerThanVehicle(reading, vehicle));
  return Math.max(vehicle.odometerKm, ...newReadings.map(({ valueKm }) => valueKm ?? 0));
}

/** Brings the vehicle's status and odometer up to date, so that they are right offline too. */
export function applyFleetActivity(
  vehicle: Synced<Vehicle>,
  activity: FleetActivity,
): Synced<Vehicle> {
  const vehicleActivity = {
    ...activity,
    bookings: activity.bookings.filter(({ vehicleId }) => vehicleId === vehicle.id),
    pendingLogs: activity.pendingLogs.filter(({ vehicleId }) => vehicleId === vehicle.id),
  };
  return {
    ...vehicle,
    status: getStatus(vehicle, vehicleActivity),
    odometerKm: getOdometerKm(vehicle, vehicleActivity),
  };
}
