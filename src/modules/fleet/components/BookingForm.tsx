import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Booking } from '../../../api/fleet/booking-queries';
import {
  buildBookingCreate,
  buildBookingUpdate,
  type TimeRange,
} from '../../../api/fleet/booking-writes';
import type { Vehicle } from '../../../api/fleet/vehicle-queries';
import { useDomainScope } from '../../../api/scope';
import { hasStalledCreate } from '../../../api/writes';
import { FormScreen } from '../../../components/forms/FormScreen';
import { useForm } from '../../../components/forms/useForm';
import { useNow } from '../../../hooks/useNow';
import { useWrites } from '../../../hooks/useWrites';
import { getChangedFields, hasChanges } from '../../../utils/changed-fields';
import { suggestBookingRange } from '../schedule';
import { useAvailability } from '../useAvailability';
import { TimeRangeFields } from './TimeRangeFields';
import { VehicleCard } from './VehicleCard';

interface BookingFormProps {
  vehicle: Vehicle;
  /** The booking being changed, unless it is new. */
  booking?: Booking;
}

export function BookingForm({ vehicle, booking }: BookingFormProps): ReactElement {
  const { t } = useTranslation();
  const scope = useDomainScope();
  const { submitForm } = useWrites();
  const now = useNow();
  const [id] = useState(() => booking?.id ?? randomUUID());
  const availability = useAvailability(vehicle.id, id);
  const isCreating = !booking || hasStalledCreate(scope, id);

  async function handleSubmit(range: TimeRange, firstRange: TimeRange): Promise<void> {
    if (isCreating) {
      return submitForm(
        buildBookingCreate(scope, vehicle, { id, ...range }),
        t('fleet.booking.toasts.created'),
      );
    }
    const changes = getChangedFields(firstRange, range);
    if (hasChanges(changes)) {
      await submitForm(buildBookingUpdate(booking, changes), t('fleet.booking.toasts.saved'));
    }
  }

  const form = useForm({
    initialValues: booking
      ? { startAt: booking.startAt, endAt: booking.endAt }
      : suggestBookingRange(availability.otherBookings.items, now),
    schema: availability.timeRangeSchema,
    onSubmit: handleSubmit,
  });
  return (
    <FormScreen
      form={form}
      title={booking ? t('fleet.booking.changeTimes') : t('fleet.booking.new')}
      submitLabel={booking ? t('common.save') : t('fleet.booking.confirm')}
    >
      <VehicleCard vehicle={vehicle} />
      <TimeRangeFields
        range={form.values}
        availability={availability}
        isStartFixed={!isCreating && booking.status === 'active'}
        submitError={form.submitError}
        onChange={form.setValues}
      />
    </FormScreen>
  );
}
