import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { DriveNowForm } from './components/DriveNowForm';
import { VehicleLoader } from './components/VehicleLoader';
import type { FleetRoutes } from './routes';

export function DriveNowScreen({
  route,
}: StaticScreenProps<FleetRoutes['DriveNow']>): ReactElement {
  return (
    <VehicleLoader vehicleId={route.params.vehicleId}>
      {(vehicle) => <DriveNowForm vehicle={vehicle} />}
    </VehicleLoader>
  );
}
