import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useBooking, type Booking } from '../../api/fleet/booking-queries';
import { useDomainScope } from '../../api/scope';
import { hasStalledCreate } from '../../api/writes';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { MemberValueRow } from '../../components/lists/MemberValueRow';
import { ValueRow } from '../../components/lists/ValueRow';
import { Notice } from '../../components/Notice';
import { FallbackScreen } from '../../components/screen/FallbackScreen';
import { Screen } from '../../components/screen/Screen';
import { ScrollContent } from '../../components/screen/ScrollContent';
import { SyncNotice } from '../../components/sync/SyncNotice';
import { formatTimeRange } from '../../i18n/format-dates';
import type { Synced } from '../../offline/pending-overlay';
import { spacing } from '../../theme';
import { BookingActions } from './components/BookingActions';
import { BookingBadge } from './components/BookingBadge';
import { PlateHeading } from './components/PlateHeading';
import { TripButton } from './components/TripButton';
import { TripTimeline } from './components/TripTimeline';
import { formatKilometres } from './fleet-appearance';
import { useLiveVehicle } from './fleet-hooks';
import type { FleetRoutes } from './routes';
import { hasTripAction } from './schedule';

interface BookingDetailProps {
  booking: Synced<Booking>;
  onRefresh: () => Promise<unknown>;
}

function BookingDetail({ booking, onRefresh }: BookingDetailProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const scope = useDomainScope();
  const { id: bookingId, vehicleId, startAt, endAt, distanceKm } = booking;
  const vehicle = useLiveVehicle(vehicleId).data;
  const isClaimable = booking.status === 'finished' && booking.userId === scope.userId;
  const isReserved = booking.status === 'reserved';
  const isRefusedReservation = isReserved && hasStalledCreate(scope, bookingId);
  const footer = isClaimable ? (
    <Button
      label={t('fleet.trip.claimExpense')}
      onPress={() => navigation.navigate('ClaimForm', { bookingId })}
    />
  ) : (
    vehicle &&
    !isRefusedReservation &&
    hasTripAction(booking, vehicle) && <TripButton booking={booking} />
  );

  return (
    <Screen
      title={booking.tripStartedAt ? t('fleet.trip.title') : t('fleet.booking.title')}
      footer={footer}
    >
      <ScrollContent onRefresh={onRefresh}>
        <SyncNotice recordId={bookingId} />
        <View style={styles.sections}>
          <Card isPadded>
            <PlateHeading
              plate={booking.vehiclePlate}
              badge={<BookingBadge booking={booking} />}
              title={
                distanceKm === null ? formatTimeRange(startAt, endAt) : formatKilometres(distanceKm)
              }
              caption={
                distanceKm === null
                  ? undefined
                  : t('fleet.trip.bookedFor', { range: formatTimeRange(startAt, endAt) })
              }
            />
          </Card>
          {isReserved && vehicle?.isInMaintenance && (
            <Notice tone="warning" message={t('errors.vehicle_in_maintenance')} />
          )}
          {isReserved && booking.permissions.canStart && vehicle?.status === 'in_use' && (
            <Notice tone="info" message={t('fleet.trip.startAfterReturn')} />
          )}
          <Card>
            <MemberValueRow label={t('fleet.booking.driver')} userId={booking.userId} />
            <ValueRow
              icon="car-outline"
              label={t('fleet.vehicle.title')}
              value={vehicle?.model ?? booking.vehiclePlate}
              onPress={() => navigation.navigate('VehicleDetail', { vehicleId }, { pop: true })}
            />
          </Card>
          <TripTimeline booking={booking} />
          <BookingActions booking={booking} />
        </View>
      </ScrollContent>
    </Screen>
  );
}

export function BookingDetailScreen({
  route,
}: StaticScreenProps<FleetRoutes['BookingDetail']>): ReactElement {
  const { t } = useTranslation();
  const query = useBooking(route.params.bookingId);
  return query.data ? (
    <BookingDetail booking={query.data} onRefresh={query.refetch} />
  ) : (
    <FallbackScreen title={t('fleet.booking.title')} query={query} />
  );
}

const styles = StyleSheet.create({
  sections: { gap: spacing.md },
});
