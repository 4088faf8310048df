import { z } from 'zod';
import { BOOKING_STATUSES } from '../../database/models/booking.js';
import { pageQuerySchema } from '../../http/pagination.js';
import {
  domainParamsSchema,
  idSchema,
  instantInputSchema,
  instantSchema,
  occurredAtSchema,
} from '../../http/schemas.js';
import { odometerSchema } from './vehicles.schemas.js';

export const bookingParamsSchema = domainParamsSchema.extend({ bookingId: idSchema });

export const bookingSchema = z
  .object({
    id: z.uuid(),
    domainId: z.uuid(),
    vehicleId: z.uuid(),
    vehiclePlate: z.string(),
    userId: z.uuid(),
    startAt: instantSchema,
    endAt: instantSchema,
    status: z.enum(BOOKING_STATUSES),
    odometerOut: z.int().nullable(),
    odometerIn: z.int().nullable(),
    distanceKm: z.int().nullable(),
    tripStartedAt: instantSchema.nullable(),
    tripEndedAt: instantSchema.nullable(),
    permissions: z.object({
      canStart: z.boolean(),
      canEdit: z
        .boolean()
        .meta({ description: 'Covers changing the times, cancelling and ending the trip.' }),
    }),
  })
  .meta({ id: 'Booking' });

export const listBookingsQuerySchema = pageQuerySchema.extend({
  filter: z
    .enum(['current', 'finished'])
    .optional()
    .meta({
      description:
        'current: active trips, and uncancelled bookings whose endAt is at most 24 hours ago. ' +
        'finished: finished trips, newest first. Without it, bookings of every status are listed.',
    }),
  vehicleId: idSchema.optional(),
  userId: idSchema.optional(),
  from: instantInputSchema.optional().meta({ description: 'Selects bookings with a later endAt.' }),
  to: instantInputSchema
    .optional()
    .meta({ description: 'Selects bookings with an earlier startAt.' }),
  tripEndedSince: instantInputSchema.optional(),
});

const timeRangeSchema = z.object({ startAt: instantInputSchema, endAt: instantInputSchema });

export const createBookingSchema = timeRangeSchema
  .extend({ id: idSchema.optional(), vehicleId: idSchema })
  .meta({ id: 'CreateBookingInput' });
export const updateBookingSchema = timeRangeSchema.partial().meta({ id: 'UpdateBookingInput' });
export const startTripSchema = z.object({
  odometerOut: odometerSchema,
  occurredAt: occurredAtSchema,
});
export const endTripSchema = z.object({ odometerIn: odometerSchema, occurredAt: occurredAtSchema });

export type BookingResponse = z.infer<typeof bookingSchema>;
export type ListBookingsQuery = z.infer<typeof listBookingsQuerySchema>;
export type CreateBookingInput = z.infer<typeof createBookingSchema>;
export type UpdateBookingInput = z.infer<typeof updateBookingSchema>;
export type StartTripInput = z.infer<typeof startTripSchema>;
export type EndTripInput = z.infer<typeof endTripSchema>;
