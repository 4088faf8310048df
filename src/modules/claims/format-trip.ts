import { t } from 'i18next';
import type { Booking } from '../../api/fleet/booking-queries';
import { formatNumber } from '../../i18n/format-numbers';
import { joinCaption } from '../../utils/text';

/** "NF-204-KT · 120 km". */
export function formatTrip({ vehiclePlate, distanceKm }: Booking): string {
  return joinCaption(
    vehiclePlate,
    distanceKm !== null && t('fleet.kilometres', { value: formatNumber(distanceKm) }),
  );
}
