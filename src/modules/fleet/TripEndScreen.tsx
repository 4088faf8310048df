import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { BookingLoader } from './components/BookingLoader';
import { TripEndForm } from './components/TripEndForm';
import type { FleetRoutes } from './routes';

export function TripEndScreen({ route }: StaticScreenProps<FleetRoutes['TripEnd']>): ReactElement {
  return (
    <BookingLoader bookingId={route.params.bookingId}>
      {(records) => <TripEndForm {...records} />}
    </BookingLoader>
  );
}
