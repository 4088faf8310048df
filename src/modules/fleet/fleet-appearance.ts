import { t } from 'i18next';
import type { VehicleLog } from '../../api/fleet/vehicle-log-queries';
import type { Vehicle } from '../../api/fleet/vehicle-queries';
import type { IconTileProps } from '../../components/IconTile';
import { formatNumber } from '../../i18n/format-numbers';
import type { Tone } from '../../theme';
import { joinCaption } from '../../utils/text';

const VEHICLE_STATUS_TONES: Record<Vehicle['status'] | 'archived', Tone> = {
  available: 'success',
  booked: 'accent',
  in_use: 'info',
  maintenance: 'warning',
  archived: 'neutral',
};

export const LOG_APPEARANCES: Record<VehicleLog['type'], IconTileProps> = {
  fuel: { icon: 'water', tone: 'warning' },
  maintenance: { icon: 'construct', tone: 'info' },
};

export function getVehicleBadge(vehicle: Vehicle): { label: string; tone: Tone } {
  const status = vehicle.isArchived ? 'archived' : vehicle.status;
  return { label: t(`fleet.vehicle.statuses.${status}`), tone: VEHICLE_STATUS_TONES[status] };
}

export function formatKilometres(valueKm: number): string {
  return t('fleet.kilometres', { value: formatNumber(valueKm) });
}

export function formatLogTitle({ type, litres }: VehicleLog): string {
  return joinCaption(
    t(`fleet.log.types.${type}`),
    litres && t('fleet.litres', { value: formatNumber(Number(litres)) }),
  );
}
