import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { VehicleLog } from '../../../api/fleet/vehicle-log-queries';
import { Icon } from '../../../components/Icon';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/lists/ListRow';
import { Text } from '../../../components/Text';
import { formatDay } from '../../../i18n/format-dates';
import { formatMoney } from '../../../i18n/format-numbers';
import type { Synced } from '../../../offline/pending-overlay';
import { joinCaption } from '../../../utils/text';
import { formatKilometres, formatLogTitle, LOG_APPEARANCES } from '../fleet-appearance';
import { RowCaption } from './RowCaption';

export function VehicleLogRow({ log }: { log: Synced<VehicleLog> }): ReactElement {
  const navigation = useNavigation();
  return (
    <ListRow
      title={formatLogTitle(log)}
      titleAccessory={log.receipt && <Icon name="receipt-outline" size={15} />}
      subtitle={
        <RowCaption
          text={joinCaption(formatDay(log.date), formatKilometres(log.odometerKm))}
          syncState={log.syncState}
        />
      }
      leading={<IconTile {...LOG_APPEARANCES[log.type]} />}
      trailing={
        <Text weight="semibold" isTabular>
          {formatMoney(log.amount, log.currency)}
        </Text>
      }
      onPress={() =>
        navigation.navigate('VehicleLogDetail', { vehicleId: log.vehicleId, logId: log.id })
      }
    />
  );
}
