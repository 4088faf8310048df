import type { CallerMembership } from '../../http/authentication.js';
import { ApiError, assertAllowed } from '../../http/errors.js';
import type { BookingResponse, EndTripInput, StartTripInput } from './bookings.schemas.js';
import { assertBookingStatus, findBookingForUpdate, serializeBooking } from './bookings.service.js';
import { canEditBooking, canStartTrip } from './fleet.policy.js';
import { assertNotInMaintenance, assertNotInUse } from './vehicle-availability.js';
import { advanceOdometer, notifyDrivers } from './vehicles.service.js';

export async function startTrip(
  membership: CallerMembership,
  bookingId: string,
  { odometerOut, occurredAt }: StartTripInput,
): Promise<BookingResponse> {
  const { booking, vehicle } = await findBookingForUpdate(membership, bookingId);
  assertAllowed(canStartTrip(membership, booking), `start the trip of booking ${bookingId}`);
  assertBookingStatus(booking, ['reserved']);
  assertNotInMaintenance(vehicle);
  await assertNotInUse(vehicle.id);

  await advanceOdometer(vehicle, odometerOut);
  await booking.update({ status: 'active', odometerOut, tripStartedAt: occurredAt });
  return serializeBooking(membership, booking.get(), vehicle.plate);
}

export async function endTrip(
  membership: CallerMembership,
  bookingId: string,
  { odometerIn, occurredAt }: EndTripInput,
): Promise<BookingResponse> {
  const { booking, vehicle } = await findBookingForUpdate(membership, bookingId);
  assertAllowed(canEditBooking(membership, booking), `end the trip of booking ${bookingId}`);
  assertBookingStatus(booking, ['active']);
  const { odometerOut, tripStartedAt } = booking;
  if (odometerOut !== null && odometerIn < odometerOut) {
    throw new ApiError(
      422,
      'odometer_in_below_odometer_out',
      `odometerIn (${odometerIn}) is less than odometerOut (${odometerOut})`,
      { odometerOut },
    );
  }

  // The two instants can come from different phones' clocks.
  const tripEndedAt = tripStartedAt && tripStartedAt > occurredAt ? tripStartedAt : occurredAt;
  await advanceOdometer(vehicle, odometerIn);
  await booking.update({ status: 'finished', odometerIn, tripEndedAt });
  await notifyDrivers(membership, 'vehicle_trip_ended', vehicle, [booking]);
  return serializeBooking(membership, booking.get(), vehicle.plate);
}
