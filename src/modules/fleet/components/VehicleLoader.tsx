import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useVehicle, type Vehicle } from '../../../api/fleet/vehicle-queries';
import { FallbackScreen } from '../../../components/screen/FallbackScreen';
import { useLastDefined } from '../../../hooks/useLastDefined';
import { useActivityOverlay } from '../fleet-hooks';

interface VehicleLoaderProps {
  vehicleId: string;
  children: (vehicle: Vehicle) => ReactElement;
}

/** Renders a form once its vehicle is known, and keeps it open if the vehicle disappears. */
export function VehicleLoader({ vehicleId, children }: VehicleLoaderProps): ReactElement {
  const { t } = useTranslation();
  const query = useVehicle(vehicleId);
  const applyActivity = useActivityOverlay();
  const vehicle = useLastDefined(query.data);
  return vehicle ? (
    children(applyActivity(vehicle))
  ) : (
    <FallbackScreen title={t('fleet.vehicle.title')} query={query} />
  );
}
