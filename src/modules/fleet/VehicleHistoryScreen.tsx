import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useVehicleTrips } from '../../api/fleet/booking-queries';
import { useVehicleLogs } from '../../api/fleet/vehicle-log-queries';
import { useVehicle } from '../../api/fleet/vehicle-queries';
import { ChipGroup } from '../../components/ChipGroup';
import { CardList } from '../../components/lists/CardList';
import { Screen } from '../../components/screen/Screen';
import type { EmptyStateProps } from '../../components/states/EmptyState';
import { BookingRow } from './components/BookingRow';
import { VehicleLogRow } from './components/VehicleLogRow';
import { useOpenBookings } from './fleet-hooks';
import type { FleetRoutes } from './routes';

const LIST_NAMES = ['bookings', 'trips', 'logs'] as const;

export function VehicleHistoryScreen({
  route,
}: StaticScreenProps<FleetRoutes['VehicleHistory']>): ReactElement {
  const { vehicleId } = route.params;
  const { t } = useTranslation();
  const [listName, setListName] = useState(route.params.list);
  const vehicle = useVehicle(vehicleId).data;
  const bookingLists = { bookings: useOpenBookings(vehicleId), trips: useVehicleTrips(vehicleId) };
  const logs = useVehicleLogs(vehicleId);
  const empty: EmptyStateProps = {
    icon: 'car-outline',
    title: t(`fleet.history.${listName}.emptyTitle`),
    message: t(`fleet.history.${listName}.emptyMessage`),
  };

  return (
    <Screen
      title={vehicle?.plate ?? t('fleet.vehicle.title')}
      subheader={
        <ChipGroup
          isScrollable
          placement="surface"
          options={LIST_NAMES.map((value) => ({ value, label: t(`fleet.history.${value}.label`) }))}
          value={listName}
          onChange={setListName}
        />
      }
    >
      {listName === 'logs' ? (
        <CardList
          key={listName}
          query={logs}
          sections={[{ key: listName, items: logs.items }]}
          renderItem={(log) => <VehicleLogRow log={log} />}
          empty={empty}
        />
      ) : (
        <CardList
          key={listName}
          query={bookingLists[listName]}
          sections={[{ key: listName, items: bookingLists[listName].items }]}
          renderItem={(booking) => <BookingRow booking={booking} />}
          empty={empty}
        />
      )}
    </Screen>
  );
}
