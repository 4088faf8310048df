import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { buildTripStart } from '../../../api/fleet/booking-writes';
import { Card } from '../../../components/Card';
import { FormScreen } from '../../../components/forms/FormScreen';
import { useForm } from '../../../components/forms/useForm';
import { ValueRow } from '../../../components/lists/ValueRow';
import { Notice } from '../../../components/Notice';
import { useNow } from '../../../hooks/useNow';
import { useWrites } from '../../../hooks/useWrites';
import { formatDayAndTime } from '../../../i18n/format-dates';
import { formatKilometres } from '../fleet-appearance';
import { createOdometerSchema, describeUnlikelyReading, useReadingConfirmation } from '../odometer';
import { containsInstant, hasOverlap } from '../schedule';
import { useAvailability } from '../useAvailability';
import type { VehicleBooking } from './BookingLoader';
import { OdometerField } from './OdometerField';
import { VehicleCard } from './VehicleCard';

export function TripStartForm({ vehicle, booking }: VehicleBooking): ReactElement {
  const { t } = useTranslation();
  const { submitForm } = useWrites();
  const confirmReading = useReadingConfirmation();
  const now = useNow();
  const { otherBookings, describeConflict } = useAvailability(vehicle.id, booking.id);
  // A trip that starts outside its booked times can run into someone else's reservation.
  const drivenRange = { startAt: now.toISOString(), endAt: booking.endAt };
  const conflict = otherBookings.items.find(
    (other) => containsInstant(other, now) || hasOverlap(other, drivenRange),
  );

  const form = useForm({
    initialValues: { odometerOut: String(vehicle.odometerKm) },
    schema: z.object({ odometerOut: createOdometerSchema() }),
    confirmSubmit: ({ odometerOut }) =>
      confirmReading(odometerOut, describeUnlikelyReading(odometerOut, vehicle.odometerKm)),
    onSubmit: ({ odometerOut }) =>
      submitForm(buildTripStart(booking, odometerOut), t('fleet.trip.toasts.started')),
  });
  return (
    <FormScreen form={form} title={t('fleet.trip.start')} submitLabel={t('fleet.trip.start')}>
      <VehicleCard vehicle={vehicle} />
      {conflict && <Notice tone="warning" message={describeConflict(conflict)} />}
      <OdometerField
        {...form.getTextProps('odometerOut')}
        hint={t('fleet.odometer.lastReading', { odometer: formatKilometres(vehicle.odometerKm) })}
      />
      <Card>
        <ValueRow
          icon="time-outline"
          label={t('fleet.booking.until')}
          value={formatDayAndTime(booking.endAt, now)}
        />
      </Card>
    </FormScreen>
  );
}
