import { getCachedRecords, prefetchList, type ListDefinition } from '../lists';
import type { DomainScope } from '../scope';
import { defineCurrentBookingList, defineTripList } from './booking-queries';
import { defineLogList } from './vehicle-log-queries';
import { defineVehicleList } from './vehicle-queries';

const MAX_HISTORY_VEHICLE_COUNT = 10;

async function prefetchItems<Item>(
  scope: DomainScope,
  definition: ListDefinition<Item>,
): Promise<Item[]> {
  await prefetchList(scope, definition);
  return getCachedRecords(scope, definition);
}

/** Caches the fleet, with the latest logs and trips of some vehicles: first those that the user drives. */
export async function prefetchFleet(scope: DomainScope): Promise<void> {
  const { domainId, userId } = scope;
  const [vehicles, bookings, ownTrips] = await Promise.all([
    prefetchItems(scope, defineVehicleList(domainId)),
    prefetchItems(scope, defineCurrentBookingList(domainId)),
    prefetchItems(scope, defineTripList(domainId, { userId })),
  ]);
  const ownBookings = bookings.filter((booking) => booking.userId === userId);
  const vehicleIds = new Set([
    ...[...ownBookings, ...ownTrips].map(({ vehicleId }) => vehicleId),
    ...vehicles.filter(({ isArchived }) => !isArchived).map(({ id }) => id),
  ]);

  // One vehicle at a time, so that the requests of the visible screen are not delayed.
  for (const vehicleId of [...vehicleIds].slice(0, MAX_HISTORY_VEHICLE_COUNT)) {
    await Promise.all([
      prefetchList(scope, defineLogList(domainId, vehicleId)),
      prefetchList(scope, defineTripList(domainId, { vehicleId })),
    ]);
  }
}
