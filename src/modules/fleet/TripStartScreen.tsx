import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { BookingLoader } from './components/BookingLoader';
import { TripStartForm } from './components/TripStartForm';
import type { FleetRoutes } from './routes';

export function TripStartScreen({
  route,
}: StaticScreenProps<FleetRoutes['TripStart']>): ReactElement {
  return (
    <BookingLoader bookingId={route.params.bookingId}>
      {(records) => <TripStartForm {...records} />}
    </BookingLoader>
  );
}
