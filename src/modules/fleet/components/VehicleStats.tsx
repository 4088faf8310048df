import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Booking } from '../../../api/fleet/booking-queries';
import type { VehicleLog } from '../../../api/fleet/vehicle-log-queries';
import type { Vehicle } from '../../../api/fleet/vehicle-queries';
import type { ListResult } from '../../../api/lists';
import { StatRow } from '../../../components/StatRow';
import { formatDate } from '../../../i18n/format-dates';
import { formatNumber } from '../../../i18n/format-numbers';
import { calculateFuelConsumption } from '../fuel-consumption';

interface VehicleStatsProps {
  vehicle: Vehicle;
  logs: VehicleLog[];
  monthTrips: ListResult<Booking>;
  now: Date;
}

export function VehicleStats({ vehicle, logs, monthTrips, now }: VehicleStatsProps): ReactElement {
  const { t } = useTranslation(undefined, { keyPrefix: 'fleet.vehicle.stats' });
  const consumption = calculateFuelConsumption(logs);
  const monthDistanceKm = monthTrips.items.reduce(
    (totalKm, trip) => totalKm + (trip.distanceKm ?? 0),
    0,
  );
  const consumptionStats =
    consumption === undefined
      ? []
      : [
          {
            value: formatNumber(consumption, {
              minimumFractionDigits: 1,
              maximumFractionDigits: 1,
            }),
            label: t('consumption'),
          },
        ];

  return (
    <StatRow
      stats={[
        { value: formatNumber(vehicle.odometerKm), label: t('total') },
        ...consumptionStats,
        {
          value: monthTrips.status === 'ready' ? formatNumber(monthDistanceKm) : t('unknown'),
          label: t('month', { month: formatDate(now, { month: 'short' }) }),
        },
      ]}
    />
  );
}
