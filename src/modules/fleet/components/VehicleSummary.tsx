import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Booking } from '../../../api/fleet/booking-queries';
import type { Vehicle } from '../../../api/fleet/vehicle-queries';
import type { ListResult } from '../../../api/lists';
import { useDomainScope } from '../../../api/scope';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { useDirectory } from '../../../contexts/domain';
import { formatTimestamp } from '../../../i18n/format-dates';
import { formatKilometres, getVehicleBadge } from '../fleet-appearance';
import { containsInstant, findNextBooking } from '../schedule';
import { PlateHeading } from './PlateHeading';

interface VehicleSummaryProps {
  vehicle: Vehicle;
  bookings: ListResult<Booking>;
  now: Date;
}

/** The plate, status and model, and one line on who has the vehicle or how long it is free. */
export function VehicleSummary({ vehicle, bookings, now }: VehicleSummaryProps): ReactElement {
  const { t } = useTranslation(undefined, { keyPrefix: 'fleet.vehicle.summaries' });
  const scope = useDomainScope();
  const { getMemberName } = useDirectory();

  function describeBooking(booking: Booking): string {
    const { userId, startAt, endAt, tripStartedAt, odometerOut } = booking;
    const isOwn = userId === scope.userId;
    const values = { name: getMemberName(userId), time: formatTimestamp(endAt, now) };
    if (isOwn && tripStartedAt !== null && odometerOut !== null) {
      return t('ownTrip', {
        time: formatTimestamp(tripStartedAt, now),
        odometer: formatKilometres(odometerOut),
      });
    }
    if (booking.status === 'active') {
      return t(new Date(endAt) > now ? 'trip' : 'overdueTrip', values);
    }
    if (containsInstant(booking, now)) {
      return t(isOwn ? 'ownBooking' : 'booking', values);
    }
    return t(isOwn ? 'ownUpcomingBooking' : 'freeUntil', { time: formatTimestamp(startAt, now) });
  }

  function describeVehicle(): string | undefined {
    if (vehicle.isArchived) {
      return t('archived');
    }
    if (vehicle.status === 'maintenance') {
      return t('maintenance');
    }
    const nextBooking = findNextBooking(bookings.items, now);
    if (nextBooking) {
      return describeBooking(nextBooking);
    }
    return bookings.status === 'ready' ? t('free') : undefined;
  }

  return (
    <Card isPadded>
      <PlateHeading
        plate={vehicle.plate}
        badge={<Badge {...getVehicleBadge(vehicle)} />}
        title={vehicle.model}
        caption={describeVehicle()}
      />
    </Card>
  );
}
