import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { Booking } from '../../api/fleet/booking-queries';
import type { TimeRange } from '../../api/fleet/booking-writes';
import type { ListResult } from '../../api/lists';
import { useDomainScope } from '../../api/scope';
import { useDirectory } from '../../contexts/domain';
import { useOpenBookings } from './fleet-hooks';
import { hasOverlap } from './schedule';

export interface Availability {
  /** The vehicle's open bookings, without the one that the form is about. */
  otherBookings: ListResult<Booking>;
  describeConflict: (conflict: Booking) => string;
  /** Accepts a range that ends after its start and overlaps none of `otherBookings`. */
  timeRangeSchema: z.ZodType<TimeRange, TimeRange>;
}

export function useAvailability(vehicleId: string, bookingId: string): Availability {
  const { t } = useTranslation();
  const scope = useDomainScope();
  const { getMemberName } = useDirectory();
  const bookings = useOpenBookings(vehicleId);
  const items = bookings.items.filter(({ id }) => id !== bookingId);

  function describeConflict({ userId, startAt, endAt }: Booking): string {
    return userId === scope.userId
      ? t('fleet.booking.ownOverlap', { startAt, endAt })
      : t('errors.overlap', { driverName: getMemberName(userId), startAt, endAt });
  }

  const timeRangeSchema = z
    .object({ startAt: z.string(), endAt: z.string() })
    .refine(({ startAt, endAt }) => endAt > startAt, t('errors.invalid_time_range'))
    .superRefine((range, context) => {
      const conflict = items.find((booking) => hasOverlap(booking, range));
      if (conflict) {
        context.addIssue(describeConflict(conflict));
      }
    });

  return { otherBookings: { ...bookings, items }, describeConflict, timeRangeSchema };
}
