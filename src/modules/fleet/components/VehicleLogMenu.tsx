import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { VehicleLog } from '../../../api/fleet/vehicle-log-queries';
import { buildVehicleLogDelete } from '../../../api/fleet/vehicle-log-writes';
import { ActionMenu } from '../../../components/sheets/ActionMenu';
import { useDeleteRecord } from '../../../hooks/useDeleteRecord';
import { formatLogTitle } from '../fleet-appearance';

export function VehicleLogMenu({ log }: { log: VehicleLog }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deleteRecord = useDeleteRecord();

  async function handleDelete(): Promise<void> {
    await deleteRecord(buildVehicleLogDelete(log), {
      title: t('fleet.log.deleteTitle'),
      message: t('fleet.log.deleteMessage'),
      successMessage: t('fleet.log.toasts.deleted'),
    });
  }

  return (
    <ActionMenu
      placement="header"
      title={formatLogTitle(log)}
      actions={[
        {
          icon: 'pencil-outline',
          label: t('common.edit'),
          isHidden: !log.permissions.canEdit,
          onPress: () =>
            navigation.navigate('VehicleLogForm', { vehicleId: log.vehicleId, logId: log.id }),
        },
        {
          icon: 'trash-outline',
          label: t('common.delete'),
          isDestructive: true,
          isHidden: !log.permissions.canDelete,
          onPress: handleDelete,
        },
      ]}
    />
  );
}
