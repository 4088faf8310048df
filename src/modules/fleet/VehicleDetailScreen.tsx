import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { startOfMonth } from 'date-fns/startOfMonth';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useVehicleTrips } from '../../api/fleet/booking-queries';
import { useVehicleLogs } from '../../api/fleet/vehicle-log-queries';
import { FallbackScreen } from '../../components/screen/FallbackScreen';
import { Screen } from '../../components/screen/Screen';
import { ScrollContent } from '../../components/screen/ScrollContent';
import { SyncNotice } from '../../components/sync/SyncNotice';
import { useNow } from '../../hooks/useNow';
import { spacing } from '../../theme';
import { BookingRow } from './components/BookingRow';
import { PreviewSection } from './components/PreviewSection';
import { ScheduleSections } from './components/ScheduleSections';
import { VehicleActions } from './components/VehicleActions';
import { VehicleLogRow } from './components/VehicleLogRow';
import { VehicleMenu } from './components/VehicleMenu';
import { VehicleStats } from './components/VehicleStats';
import { VehicleSummary } from './components/VehicleSummary';
import { useLiveVehicle, useOpenBookings } from './fleet-hooks';
import type { FleetRoutes } from './routes';

export function VehicleDetailScreen({
  route,
}: StaticScreenProps<FleetRoutes['VehicleDetail']>): ReactElement {
  const { vehicleId } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const vehicleQuery = useLiveVehicle(vehicleId);
  const bookings = useOpenBookings(vehicleId);
  const logs = useVehicleLogs(vehicleId);
  const trips = useVehicleTrips(vehicleId);
  const monthTrips = useVehicleTrips(vehicleId, startOfMonth(now).toISOString());
  const vehicle = vehicleQuery.data;
  if (!vehicle) {
    return <FallbackScreen title={t('fleet.vehicle.title')} query={vehicleQuery} />;
  }

  const queries = [vehicleQuery, bookings, logs, trips, monthTrips];
  const addLogAction = {
    label: t('common.add'),
    onPress: () => navigation.navigate('VehicleLogForm', { vehicleId }),
  };
  return (
    <Screen
      title={t('fleet.vehicle.title')}
      headerRight={vehicle.permissions.canEdit && <VehicleMenu vehicle={vehicle} />}
      footer={
        !vehicle.isArchived && (
          <VehicleActions vehicle={vehicle} bookings={bookings.items} now={now} />
        )
      }
    >
      <ScrollContent onRefresh={() => Promise.all(queries.map((query) => query.refetch()))}>
        <SyncNotice recordId={vehicleId} />
        <View style={styles.overview}>
          <VehicleSummary vehicle={vehicle} bookings={bookings} now={now} />
          <VehicleStats vehicle={vehicle} logs={logs.items} monthTrips={monthTrips} now={now} />
        </View>
        {!vehicle.isArchived && (
          <ScheduleSections vehicle={vehicle} bookings={bookings} now={now} />
        )}
        <PreviewSection
          title={t('fleet.log.section')}
          action={vehicle.isArchived ? undefined : addLogAction}
          list={logs}
          historyParams={{ vehicleId, list: 'logs' }}
          emptyMessage={t('fleet.log.none')}
          renderItem={(log) => <VehicleLogRow key={log.id} log={log} />}
        />
        <PreviewSection
          title={t('fleet.trip.past')}
          list={trips}
          historyParams={{ vehicleId, list: 'trips' }}
          emptyMessage={t('fleet.history.trips.emptyMessage')}
          renderItem={(trip) => <BookingRow key={trip.id} booking={trip} />}
        />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  overview: { gap: spacing.sm },
});
