import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { buildTripEnd } from '../../../api/fleet/booking-writes';
import { FormScreen } from '../../../components/forms/FormScreen';
import { useForm } from '../../../components/forms/useForm';
import { StatRow } from '../../../components/StatRow';
import { useWrites } from '../../../hooks/useWrites';
import { formatKilometres } from '../fleet-appearance';
import { createOdometerSchema, describeUnlikelyReading, useReadingConfirmation } from '../odometer';
import type { VehicleBooking } from './BookingLoader';
import { OdometerField } from './OdometerField';
import { VehicleCard } from './VehicleCard';

export function TripEndForm({ vehicle, booking }: VehicleBooking): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { submitForm } = useWrites();
  const confirmReading = useReadingConfirmation();
  const odometerOut = booking.odometerOut ?? vehicle.odometerKm;
  const odometer = formatKilometres(odometerOut);
  const readingSchema = createOdometerSchema().refine(
    (readingKm) => readingKm >= odometerOut,
    t('fleet.odometer.belowStart', { odometer }),
  );

  const form = useForm({
    initialValues: { odometerIn: String(Math.max(odometerOut, vehicle.odometerKm)) },
    schema: z.object({ odometerIn: readingSchema }),
    confirmSubmit: ({ odometerIn }) =>
      confirmReading(
        odometerIn,
        odometerIn === odometerOut
          ? t('fleet.odometer.unchangedMessage')
          : describeUnlikelyReading(odometerIn, odometerOut),
      ),
    onSubmit: ({ odometerIn }) =>
      submitForm(buildTripEnd(booking, odometerIn), t('fleet.trip.toasts.ended')),
  });
  const typedReadingKm = readingSchema.safeParse(form.values.odometerIn).data;
  const distanceText =
    typedReadingKm === undefined
      ? t('fleet.vehicle.stats.unknown')
      : formatKilometres(typedReadingKm - odometerOut);

  return (
    <FormScreen
      form={form}
      title={t('fleet.trip.end')}
      submitLabel={t('fleet.trip.end')}
      onSubmitted={() =>
        navigation.dispatch(StackActions.popTo('BookingDetail', { bookingId: booking.id }))
      }
    >
      <VehicleCard vehicle={vehicle} />
      <OdometerField
        {...form.getTextProps('odometerIn')}
        hint={t('fleet.odometer.startReading', { odometer })}
        autoFocus
      />
      <StatRow stats={[{ value: distanceText, label: t('fleet.trip.distance') }]} />
    </FormScreen>
  );
}
