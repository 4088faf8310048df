import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Booking } from '../../../api/fleet/booking-queries';
import { Button } from '../../../components/Button';

/** Ends an active trip, or starts the trip of a reservation. */
export function TripButton({ booking }: { booking: Booking }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const params = { bookingId: booking.id };
  return booking.status === 'active' ? (
    <Button label={t('fleet.trip.end')} onPress={() => navigation.navigate('TripEnd', params)} />
  ) : (
    <Button
      label={t('fleet.trip.start')}
      onPress={() => navigation.navigate('TripStart', params)}
    />
  );
}
