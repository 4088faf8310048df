import { useCurrentBookings, type Booking } from '../../api/fleet/booking-queries';
import { usePendingVehicleLogs } from '../../api/fleet/vehicle-log-queries';
import { useVehicle, useVehicles, type Vehicle } from '../../api/fleet/vehicle-queries';
import type { ListResult } from '../../api/lists';
import type { RecordResult } from '../../api/records';
import { useDomainScope } from '../../api/scope';
import { hasStalledCreate } from '../../api/writes';
import { useNow } from '../../hooks/useNow';
import type { Synced } from '../../offline/pending-overlay';
import { isOpenBooking } from './schedule';
import { applyFleetActivity } from './vehicle-state';

/** The current bookings, without those that the server has refused to create. */
export function useEffectiveBookings(): ListResult<Booking> {
  const scope = useDomainScope();
  const bookings = useCurrentBookings();
  return { ...bookings, items: bookings.items.filter(({ id }) => !hasStalledCreate(scope, id)) };
}

/** A vehicle's reservations and its active trip, sorted by start. */
export function useOpenBookings(vehicleId: string): ListResult<Booking> {
  const bookings = useEffectiveBookings();
  return {
    ...bookings,
    items: bookings.items.filter(
      (booking) => booking.vehicleId === vehicleId && isOpenBooking(booking),
    ),
  };
}

/** Returns a function that applies bookings and unsent writes to a vehicle's status and odometer. */
export function useActivityOverlay(): (vehicle: Synced<Vehicle>) => Synced<Vehicle> {
  const { items: bookings, status } = useEffectiveBookings();
  const pendingLogs = usePendingVehicleLogs();
  const now = useNow();
  return (vehicle) =>
    applyFleetActivity(vehicle, { bookings, hasAllBookings: status === 'ready', pendingLogs, now });
}

export function useLiveVehicles(): ListResult<Vehicle> {
  const vehicles = useVehicles();
  const applyActivity = useActivityOverlay();
  return { ...vehicles, items: vehicles.items.map(applyActivity) };
}

export function useLiveVehicle(vehicleId: string): RecordResult<Vehicle> {
  const query = useVehicle(vehicleId);
  const applyActivity = useActivityOverlay();
  return { ...query, data: query.data && applyActivity(query.data) };
}
