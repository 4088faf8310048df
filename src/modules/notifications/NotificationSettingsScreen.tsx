import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  queueToggleChange,
  useNotificationSettings,
  type NotificationToggle,
} from '../../api/notifications/push-settings';
import { useAccount } from '../../api/scope';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { SwitchRow } from '../../components/lists/SwitchRow';
import { RECORD_APPEARANCES } from '../../components/record-appearance';
import { Screen } from '../../components/screen/Screen';
import { ScrollContent } from '../../components/screen/ScrollContent';
import { QueryFallback } from '../../components/states/QueryFallback';
import { Text } from '../../components/Text';
import { showErrorToast } from '../../hooks/toast';
import { spacing } from '../../theme';
import type { RecordType } from '../../utils/app-links';
import { PermissionCard } from './components/PermissionCard';

const TOGGLES: [toggle: NotificationToggle, recordType: RecordType][] = [
  ['tasks', 'task'],
  ['calendar', 'event'],
  ['tickets', 'ticket'],
  ['documents', 'document'],
  ['processes', 'process'],
  ['fleet', 'vehicle'],
  ['claims', 'claim'],
];

export function NotificationSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const query = useNotificationSettings();
  const settings = query.data;
  return (
    <Screen title={t('notifications.settingsTitle')}>
      <ScrollContent onRefresh={query.refetch}>
        <PermissionCard style={styles.permissionCard} />
        <QueryFallback query={query} shape="list" />
        {settings && (
          <>
            <Card>
              {TOGGLES.map(([toggle, recordType]) => (
                <SwitchRow
                  key={toggle}
                  title={t(`notifications.toggles.${toggle}.title`)}
                  subtitle={t(`notifications.toggles.${toggle}.description`)}
                  leading={<IconTile {...RECORD_APPEARANCES[recordType]} />}
                  value={settings[toggle]}
                  onChange={(isEnabled) =>
                    queueToggleChange(account, settings, toggle, isEnabled).catch(showErrorToast)
                  }
                />
              ))}
            </Card>
            <Text variant="caption" color="textMuted" style={styles.note}>
              {t('notifications.settingsNote')}
            </Text>
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  permissionCard: { marginBottom: spacing.lg },
  note: { paddingHorizontal: spacing.xs, paddingTop: spacing.md },
});
