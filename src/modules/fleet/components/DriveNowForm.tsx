import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  buildBookingCancel,
  buildBookingCreate,
  buildTripStart,
  type TimeRange,
} from '../../../api/fleet/booking-writes';
import type { Vehicle } from '../../../api/fleet/vehicle-queries';
import { useDomainScope } from '../../../api/scope';
import { submitWrite } from '../../../api/writes';
import { FormScreen } from '../../../components/forms/FormScreen';
import { useForm } from '../../../components/forms/useForm';
import { useNow } from '../../../hooks/useNow';
import { useWrites } from '../../../hooks/useWrites';
import { formatKilometres } from '../fleet-appearance';
import { createOdometerSchema, describeUnlikelyReading, useReadingConfirmation } from '../odometer';
import { suggestImmediateRange } from '../schedule';
import { useAvailability } from '../useAvailability';
import { OdometerField } from './OdometerField';
import { TimeRangeFields } from './TimeRangeFields';
import { VehicleCard } from './VehicleCard';

export function DriveNowForm({ vehicle }: { vehicle: Vehicle }): ReactElement {
  const { t } = useTranslation();
  const scope = useDomainScope();
  const { queueAction, submitForm } = useWrites();
  const confirmReading = useReadingConfirmation();
  const now = useNow();
  const [bookingId, setBookingId] = useState(() => randomUUID());
  const availability = useAvailability(vehicle.id, bookingId);

  async function handleSubmit({
    range,
    odometerOut,
  }: {
    range: TimeRange;
    odometerOut: number;
  }): Promise<void> {
    const bookingCreate = buildBookingCreate(scope, vehicle, { id: bookingId, ...range });
    await submitWrite(scope, bookingCreate);
    try {
      await submitForm(
        buildTripStart(bookingCreate.record, odometerOut),
        t('fleet.trip.toasts.started'),
      );
    } catch (error) {
      // The booking was made only for this trip, so a refused start must not leave it behind.
      await queueAction(buildBookingCancel(bookingCreate.record));
      setBookingId(randomUUID());
      throw error;
    }
  }

  const form = useForm({
    initialValues: {
      range: suggestImmediateRange(availability.otherBookings.items, now),
      odometerOut: String(vehicle.odometerKm),
    },
    schema: z.object({ range: availability.timeRangeSchema, odometerOut: createOdometerSchema() }),
    confirmSubmit: ({ odometerOut }) =>
      confirmReading(odometerOut, describeUnlikelyReading(odometerOut, vehicle.odometerKm)),
    onSubmit: handleSubmit,
  });
  return (
    <FormScreen form={form} title={t('fleet.trip.driveNow')} submitLabel={t('fleet.trip.start')}>
      <VehicleCard vehicle={vehicle} />
      <OdometerField
        {...form.getTextProps('odometerOut')}
        hint={t('fleet.odometer.lastReading', { odometer: formatKilometres(vehicle.odometerKm) })}
      />
      <TimeRangeFields
        range={form.values.range}
        availability={availability}
        isStartFixed
        submitError={form.submitError}
        onChange={(range) => form.setValues({ range })}
      />
    </FormScreen>
  );
}
