import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Booking } from '../../../api/fleet/booking-queries';
import type { Vehicle } from '../../../api/fleet/vehicle-queries';
import { useDomainScope } from '../../../api/scope';
import { Card } from '../../../components/Card';
import { SectionHeader } from '../../../components/lists/SectionHeader';
import { Touchable } from '../../../components/Touchable';
import { useNow } from '../../../hooks/useNow';
import { formatTimeRange } from '../../../i18n/format-dates';
import type { Synced } from '../../../offline/pending-overlay';
import { spacing } from '../../../theme';
import { findNextBooking, isTripActionDue } from '../schedule';
import { BookingBadge } from './BookingBadge';
import { PlateHeading } from './PlateHeading';
import { TripButton } from './TripButton';

interface NextBookingCardProps {
  bookings: Synced<Booking>[];
  vehicles: Vehicle[];
}

/** The user's active trip or next booking, if they have one. */
export function NextBookingCard({ bookings, vehicles }: NextBookingCardProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const scope = useDomainScope();
  const now = useNow();
  const booking = findNextBooking(
    bookings.filter(({ userId }) => userId === scope.userId),
    now,
  );
  const vehicle = vehicles.find(({ id }) => id === booking?.vehicleId);
  if (!booking || !vehicle) {
    return null;
  }

  return (
    <>
      <SectionHeader
        title={booking.status === 'active' ? t('fleet.trip.current') : t('fleet.booking.next')}
      />
      <Card isPadded style={styles.card}>
        <Touchable onPress={() => navigation.navigate('BookingDetail', { bookingId: booking.id })}>
          <PlateHeading
            plate={vehicle.plate}
            badge={<BookingBadge booking={booking} />}
            title={vehicle.model}
            caption={formatTimeRange(booking.startAt, booking.endAt, now)}
          />
        </Touchable>
        {isTripActionDue(booking, vehicle, now) && <TripButton booking={booking} />}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
