import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { VehicleForm } from './components/VehicleForm';
import { VehicleLoader } from './components/VehicleLoader';
import type { FleetRoutes } from './routes';

export function VehicleFormScreen({
  route,
}: StaticScreenProps<FleetRoutes['VehicleForm']>): ReactElement {
  const { vehicleId } = route.params;
  return vehicleId ? (
    <VehicleLoader vehicleId={vehicleId}>
      {(vehicle) => <VehicleForm vehicle={vehicle} />}
    </VehicleLoader>
  ) : (
    <VehicleForm />
  );
}
