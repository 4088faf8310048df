import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useVehicleLog } from '../../api/fleet/vehicle-log-queries';
import type { Vehicle } from '../../api/fleet/vehicle-queries';
import { FallbackScreen } from '../../components/screen/FallbackScreen';
import { useLastDefined } from '../../hooks/useLastDefined';
import { VehicleLoader } from './components/VehicleLoader';
import { VehicleLogForm } from './components/VehicleLogForm';
import type { FleetRoutes } from './routes';

function ExistingLogForm({ vehicle, logId }: { vehicle: Vehicle; logId: string }): ReactElement {
  const { t } = useTranslation();
  const query = useVehicleLog(vehicle.id, logId);
  const log = useLastDefined(query.data);
  return log ? (
    <VehicleLogForm vehicle={vehicle} log={log} />
  ) : (
    <FallbackScreen title={t('fleet.log.edit')} query={query} />
  );
}

export function VehicleLogFormScreen({
  route,
}: StaticScreenProps<FleetRoutes['VehicleLogForm']>): ReactElement {
  const { vehicleId, logId } = route.params;
  return (
    <VehicleLoader vehicleId={vehicleId}>
      {(vehicle) =>
        logId ? (
          <ExistingLogForm vehicle={vehicle} logId={logId} />
        ) : (
          <VehicleLogForm vehicle={vehicle} />
        )
      }
    </VehicleLoader>
  );
}
