import { t } from 'i18next';
import { z } from 'zod';
import { buildEditAction, type UnsentResources } from '../../components/sync/unsent-resource';
import type { OutboxItem } from '../../offline/outbox-item';

const vehicleReferenceSchema = z.object({ vehicleId: z.string() });

function getVehicleId(item: OutboxItem): string {
  return vehicleReferenceSchema.parse(item.baseRecord).vehicleId;
}

export const fleetUnsentResources: UnsentResources = {
  vehicle: {
    icon: 'car',
    tone: 'success',
    getRecoveryAction: ({ item, navigation }) =>
      buildEditAction(item, () => navigation.navigate('VehicleForm', { vehicleId: item.recordId })),
  },
  booking: {
    icon: 'car',
    tone: 'success',
    getRecoveryAction: ({ item, navigation }) =>
      item.effect === 'create'
        ? {
            label: t('fleet.booking.changeTimes'),
            onPress: () =>
              navigation.navigate('BookingForm', {
                vehicleId: getVehicleId(item),
                bookingId: item.recordId,
              }),
          }
        : undefined,
  },
  vehicleLog: {
    icon: 'water',
    tone: 'warning',
    getRecoveryAction: ({ item, navigation }) =>
      buildEditAction(item, () =>
        navigation.navigate('VehicleLogForm', {
          vehicleId: getVehicleId(item),
          logId: item.recordId,
        }),
      ),
  },
};
