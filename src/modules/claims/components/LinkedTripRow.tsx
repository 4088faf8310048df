import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBooking } from '../../../api/fleet/booking-queries';
import { ValueRow } from '../../../components/lists/ValueRow';
import { formatTrip } from '../format-trip';

interface LinkedTripRowProps {
  bookingId: string;
  /** By default, the row opens the trip. */
  onPress?: () => void;
}

export function LinkedTripRow({ bookingId, onPress }: LinkedTripRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const trip = useBooking(bookingId).data;
  const openTrip = (): void => navigation.navigate('BookingDetail', { bookingId });
  return (
    <ValueRow
      icon="car-outline"
      label={t('claims.fields.trip')}
      value={trip ? formatTrip(trip) : t('claims.trip.linked')}
      onPress={onPress ?? openTrip}
    />
  );
}
