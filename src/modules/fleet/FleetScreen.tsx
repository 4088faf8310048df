import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Vehicle } from '../../api/fleet/vehicle-queries';
import { ExportButton } from '../../components/ExportButton';
import { SearchField } from '../../components/forms/SearchField';
import { CardList } from '../../components/lists/CardList';
import { Screen } from '../../components/screen/Screen';
import { useCurrentDomain } from '../../contexts/domain';
import { formatNumber } from '../../i18n/format-numbers';
import { spacing } from '../../theme';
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
      headerRight={canAdminister && <ExportButton type="trips" />}
      subheader={
        vehicles.items.length >= MIN_SEARCHABLE_COUNT && (
          <View style={styles.search}>
            <SearchField
              label={t('fleet.searchLabel')}
              value={typedText}
              onChangeText={setTypedText}
            />
          </View>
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

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
