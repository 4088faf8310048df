import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Vehicle } from '../../../api/fleet/vehicle-queries';
import { buildVehicleUpdate } from '../../../api/fleet/vehicle-writes';
import { ActionMenu } from '../../../components/sheets/ActionMenu';
import { useConfirmation } from '../../../hooks/useConfirmation';
import { useWrites } from '../../../hooks/useWrites';

export function VehicleMenu({ vehicle }: { vehicle: Vehicle }): ReactElement {
  const { t } = useTranslation(undefined, { keyPrefix: 'fleet.vehicle' });
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const { queueAction } = useWrites();
  const { plate, isArchived, isInMaintenance } = vehicle;

  async function handleStartMaintenance(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('maintenanceTitle', { plate }),
      message: t('maintenanceMessage'),
      confirmLabel: t('startMaintenance'),
      isDestructive: false,
    });
    if (isConfirmed) {
      await queueAction(
        buildVehicleUpdate(vehicle, { status: 'maintenance' }),
        t('toasts.maintenanceStarted'),
      );
    }
  }

  async function handleArchive(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('archiveTitle', { plate }),
      message: t('archiveMessage'),
      confirmLabel: t('archive'),
    });
    if (isConfirmed) {
      await queueAction(buildVehicleUpdate(vehicle, { isArchived: true }), t('toasts.archived'));
    }
  }

  return (
    <ActionMenu
      placement="header"
      title={plate}
      actions={[
        {
          icon: 'pencil-outline',
          label: t('edit'),
          onPress: () => navigation.navigate('VehicleForm', { vehicleId: vehicle.id }),
        },
        {
          icon: 'construct-outline',
          label: t('startMaintenance'),
          isHidden: isInMaintenance || isArchived,
          onPress: handleStartMaintenance,
        },
        {
          icon: 'checkmark-circle-outline',
          label: t('endMaintenance'),
          isHidden: !isInMaintenance || isArchived,
          onPress: () =>
            queueAction(
              buildVehicleUpdate(vehicle, { status: 'available' }),
              t('toasts.maintenanceEnded'),
            ),
        },
        {
          icon: 'archive-outline',
          label: t('archive'),
          isDestructive: true,
          isHidden: isArchived || vehicle.status === 'in_use',
          onPress: handleArchive,
        },
        {
          icon: 'arrow-undo-outline',
          label: t('restore'),
          isHidden: !isArchived,
          onPress: () =>
            queueAction(buildVehicleUpdate(vehicle, { isArchived: false }), t('toasts.restored')),
        },
      ]}
    />
  );
}
