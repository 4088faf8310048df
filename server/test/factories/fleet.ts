import { randomUUID } from 'node:crypto';
import { Booking } from '../../src/database/models/booking.js';
import { Vehicle } from '../../src/database/models/vehicle.js';

const HOUR_MS = 3_600_000;

export function getInstantInHours(hourCount) {
  return new Date(Date.now() + hourCount * HOUR_MS).toISOString();
}

/** A range between two UTC times (HH:mm) of one future day. */
export function buildTimeRange(startTime, endTime) {
  return { startAt: `2100-05-10T${startTime}:00.000Z`, endAt: `2100-05-10T${endTime}:00.000Z` };
}

export function createVehicle({ domain, ...fields }) {
  return Vehicle.create({
    domainId: domain.id,
    plate: randomUUID().slice(0, 8),
    model: 'Test van',
    odometerKm: 10_000,
    ...fields,
  });
}

/** A booking from 09:00 to 12:00, of `vehicle` or of a new one. */
export async function createBooking({ driver, vehicle, status = 'reserved', ...fields }) {
  const { id: vehicleId } = vehicle ?? (await createVehicle({ domain: driver.domain }));
  const isFinished = status === 'finished';
  return Booking.create({
    domainId: driver.domainId,
    userId: driver.userId,
    vehicleId,
    status,
    ...buildTimeRange('09:00', '12:00'),
    ...((status === 'active' || isFinished) && {
      odometerOut: 10_000,
      tripStartedAt: '2020-01-01T09:00:00.000Z',
    }),
    ...(isFinished && { odometerIn: 10_100, tripEndedAt: '2020-01-01T12:00:00.000Z' }),
    ...fields,
  });
}
