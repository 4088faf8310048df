import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Vehicle } from '../../../api/fleet/vehicle-queries';
import { buildVehicleUpdate } from '../../../api/fleet/vehicle-writes';
import { ActionMenu } from '../../../components/sheets/ActionMenu';
import { useConfirmedAction } from '../../../hooks/useConfirmedAction';
import { useWrites } from '../../../hooks/useWrites';

export function VehicleMenu({ vehicle }: { vehicle: Vehicle }): ReactElement {
  const { t } = useTranslation(undefined, { keyPrefix: 'fleet.vehicle' });
  const navigation = useNavigation();
  const queueConfirmedAction = useConfirmedAction();
  const { queueAction } = useWrites();
  const { plate, isArchived, isInMaintenance } = vehicle;

  function handleStartMaintenance(): Promise<void> {
    return queueConfirmedAction(buildVehicleUpdate(vehicle, { status: 'maintenance' }), {
      title: t('maintenanceTitle', { plate }),
      message: t('maintenanceMessage'),
      confirmLabel: t('startMaintenance'),
      isDestructive: false,
      successMessage: t('toasts.maintenanceStarted'),
    });
  }

  function handleArchive(): Promise<void> {
    return queueConfirmedAction(buildVehicleUpdate(vehicle, { isArchived: true }), {
      title: t('archiveTitle', { plate }),
      message: t('archiveMessage'),
      confirmLabel: t('archive'),
      successMessage: t('toasts.archived'),
    });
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
