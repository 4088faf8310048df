import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Vehicle } from '../../api/fleet/vehicle-queries';
import { ExportButton } from '../../components/ExportButton';
import { CardList } from '../../components/lists/CardList';
import { Screen } from '../../components/screen/Screen';
import { SearchBar } from '../../components/search/SearchBar';
import { useCurrentDomain } from '../../contexts/domain';
import { formatNumber } from '../../i18n/format-numbers';
import { matchesSearchText } from '../../utils/text';
import { NextBookingCard } from './components/NextBookingCard';
import { VehicleRow } from './components/VehicleRow';
import { useEffectiveBookings, useLiveVehicles } from './fleet-hooks';

const MIN_SEARCHABLE_COUNT = 9;
const PLATE_SEPARATORS = /[\s-]/g;

function matchesVehicle({ plate, model }: Vehicle, searchText: string): boolean {
  return matchesSearchText(`${plate} ${plate.replace(PLATE_SEPARATORS, '')} ${model}`, searchText);
}

export function FleetScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { canAdminister } = useCurrentDomain().permissions;
  const vehicles = useLiveVehicles();
  const bookings = useEffectiveBookings();
  const [typedText, setTypedText] = useState('');
  const searchText = typedText.trim();

  const matches = vehicles.items.filter((vehicle) => matchesVehicle(vehicle, searchText));
  const activeVehicles = matches.filter((vehicle) => !vehicle.isArchived);
  const archivedVehicles = canAdminister ? matches.filter((vehicle) => vehicle.isArchived) : [];
  const createAction = canAdminister
    ? { label: t('fleet.vehicle.new'), onPress: () => navigation.navigate('VehicleForm', {}) }
    : undefined;

  return (
    <Screen
      title={t('fleet.title')}
      headerRight={canAdminister && vehicles.items.length > 0 && <ExportButton type="trips" />}
      subheader={
        vehicles.items.length >= MIN_SEARCHABLE_COUNT && (
          <SearchBar label={t('fleet.searchLabel')} value={typedText} onChangeText={setTypedText} />
        )
      }
    >
      <CardList
        query={{
          ...vehicles,
          refetch: () => Promise.all([vehicles.refetch(), bookings.refetch()]),
        }}
        header={
          searchText ? undefined : (
            <NextBookingCard bookings={bookings.items} vehicles={activeVehicles} />
          )
        }
        sections={[
          {
            key: 'active',
            header: {
              title: t('fleet.sections.vehicles'),
              detail: formatNumber(activeVehicles.length),
            },
            items: activeVehicles,
          },
          {
            key: 'archived',
            header: { title: t('fleet.sections.archived') },
            items: archivedVehicles,
          },
        ]}
        renderItem={(vehicle) => <VehicleRow vehicle={vehicle} />}
        searchText={searchText}
        empty={{
          icon: 'car-outline',
          title: t('fleet.empty.title'),
          message: canAdminister ? t('fleet.empty.adminMessage') : t('fleet.empty.memberMessage'),
          action: createAction,
        }}
        floatingAction={createAction}
      />
    </Screen>
  );
}
