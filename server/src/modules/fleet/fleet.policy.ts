import type { BookingRow } from '../../database/models/booking.js';
import type { VehicleLogRow } from '../../database/models/vehicle-log.js';
import type { CallerMembership } from '../../http/authentication.js';
import { isAdmin, isManagerOrAdmin } from '../domains/domains.policy.js';

export function canManageVehicles(membership: CallerMembership): boolean {
  return isAdmin(membership);
}

export function canStartTrip(membership: CallerMembership, booking: BookingRow): boolean {
  return booking.userId === membership.userId;
}

/** Covers changing the times, cancelling the reservation and ending the trip. */
export function canEditBooking(membership: CallerMembership, booking: BookingRow): boolean {
  return booking.userId === membership.userId || isManagerOrAdmin(membership);
}

/** Covers correcting and deleting the log. */
export function canEditVehicleLog(membership: CallerMembership, log: VehicleLogRow): boolean {
  return log.authorId === membership.userId || isAdmin(membership);
}
