import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBooking, type Booking } from '../../../api/fleet/booking-queries';
import type { Vehicle } from '../../../api/fleet/vehicle-queries';
import { FallbackScreen } from '../../../components/screen/FallbackScreen';
import { useLastDefined } from '../../../hooks/useLastDefined';
import { VehicleLoader } from './VehicleLoader';

export interface VehicleBooking {
  vehicle: Vehicle;
  booking: Booking;
}

interface BookingLoaderProps {
  bookingId: string;
  children: (records: VehicleBooking) => ReactElement;
}

/** Renders a form once its booking and that booking's vehicle are known. */
export function BookingLoader({ bookingId, children }: BookingLoaderProps): ReactElement {
  const { t } = useTranslation();
  const query = useBooking(bookingId);
  const booking = useLastDefined(query.data);
  if (!booking) {
    return <FallbackScreen title={t('fleet.booking.title')} query={query} />;
  }
  return (
    <VehicleLoader vehicleId={booking.vehicleId}>
      {(vehicle) => children({ vehicle, booking })}
    </VehicleLoader>
  );
}
