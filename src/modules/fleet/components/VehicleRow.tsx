import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Vehicle } from '../../../api/fleet/vehicle-queries';
import { Badge } from '../../../components/Badge';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/lists/ListRow';
import { Text } from '../../../components/Text';
import type { Synced } from '../../../offline/pending-overlay';
import { formatKilometres, getVehicleBadge } from '../fleet-appearance';
import { RowCaption } from './RowCaption';

export function VehicleRow({ vehicle }: { vehicle: Synced<Vehicle> }): ReactElement {
  const navigation = useNavigation();
  const badge = getVehicleBadge(vehicle);
  return (
    <ListRow
      title={vehicle.plate}
      subtitle={<RowCaption text={vehicle.model} syncState={vehicle.syncState} />}
      leading={
        <IconTile icon={vehicle.status === 'maintenance' ? 'construct' : 'car'} tone={badge.tone} />
      }
      trailing={
        <View style={styles.state}>
          <View>
            <Badge {...badge} />
          </View>
          <Text variant="caption" color="textMuted" isTabular>
            {formatKilometres(vehicle.odometerKm)}
          </Text>
        </View>
      }
      onPress={() => navigation.navigate('VehicleDetail', { vehicleId: vehicle.id })}
    />
  );
}

const styles = StyleSheet.create({
  state: { alignItems: 'flex-end', gap: 2 },
});
