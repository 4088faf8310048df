import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useVehicleLog } from '../../api/fleet/vehicle-log-queries';
import { useVehicle } from '../../api/fleet/vehicle-queries';
import { Card } from '../../components/Card';
import { FileThumbnail } from '../../components/files/FileThumbnail';
import { IconTile } from '../../components/IconTile';
import { MemberValueRow } from '../../components/lists/MemberValueRow';
import { SectionHeader } from '../../components/lists/SectionHeader';
import { ValueRow } from '../../components/lists/ValueRow';
import { FallbackScreen } from '../../components/screen/FallbackScreen';
import { Screen } from '../../components/screen/Screen';
import { ScrollContent } from '../../components/screen/ScrollContent';
import { SyncNotice } from '../../components/sync/SyncNotice';
import { Text } from '../../components/Text';
import { formatDay } from '../../i18n/format-dates';
import { formatMoney } from '../../i18n/format-numbers';
import { spacing } from '../../theme';
import { VehicleLogMenu } from './components/VehicleLogMenu';
import { formatKilometres, formatLogTitle, LOG_APPEARANCES } from './fleet-appearance';
import type { FleetRoutes } from './routes';

export function VehicleLogDetailScreen({
  route,
}: StaticScreenProps<FleetRoutes['VehicleLogDetail']>): ReactElement {
  const { t } = useTranslation();
  const query = useVehicleLog(route.params.vehicleId, route.params.logId);
  const vehicle = useVehicle(route.params.vehicleId).data;
  const log = query.data;
  if (!log) {
    return <FallbackScreen title={t('fleet.log.title')} query={query} />;
  }

  return (
    <Screen title={t('fleet.log.title')} headerRight={<VehicleLogMenu log={log} />}>
      <ScrollContent onRefresh={query.refetch}>
        <SyncNotice recordId={log.id} />
        <Card isPadded style={styles.summary}>
          <View style={styles.amount}>
            <Text color="textMuted">{formatLogTitle(log)}</Text>
            <Text variant="largeTitle" isTabular>
              {formatMoney(log.amount, log.currency)}
            </Text>
          </View>
          <IconTile {...LOG_APPEARANCES[log.type]} />
        </Card>
        <Card>
          {vehicle && (
            <ValueRow icon="car-outline" label={t('fleet.vehicle.title')} value={vehicle.plate} />
          )}
          <ValueRow
            icon="calendar-clear-outline"
            label={t('fleet.log.date')}
            value={formatDay(log.date)}
          />
          <ValueRow
            icon="speedometer-outline"
            label={t('fleet.odometer.name')}
            value={formatKilometres(log.odometerKm)}
          />
          <MemberValueRow label={t('fleet.log.author')} userId={log.authorId} />
        </Card>
        {Boolean(log.note) && (
          <>
            <SectionHeader title={t('fleet.log.note')} />
            <Card isPadded>
              <Text selectable>{log.note}</Text>
            </Card>
          </>
        )}
        {log.receipt && (
          <>
            <SectionHeader title={t('fleet.log.receipt')} />
            <FileThumbnail file={log.receipt} />
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: spacing.md,
  },
  amount: { flex: 1, gap: 2 },
});
