import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { BookingForm } from './components/BookingForm';
import { BookingLoader } from './components/BookingLoader';
import { VehicleLoader } from './components/VehicleLoader';
import type { FleetRoutes } from './routes';

export function BookingFormScreen({
  route,
}: StaticScreenProps<FleetRoutes['BookingForm']>): ReactElement {
  const { vehicleId, bookingId } = route.params;
  return bookingId ? (
    <BookingLoader bookingId={bookingId}>{(records) => <BookingForm {...records} />}</BookingLoader>
  ) : (
    <VehicleLoader vehicleId={vehicleId}>
      {(vehicle) => <BookingForm vehicle={vehicle} />}
    </VehicleLoader>
  );
}
