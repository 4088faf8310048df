import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { Text } from '../../../components/Text';
import { useDeviceServices } from '../../../device/device-services';
import { showErrorToast } from '../../../hooks/toast';
import { useNotificationPermission } from '../../../hooks/useNotificationPermission';
import { spacing } from '../../../theme';

const APPEARANCES = {
  undetermined: { icon: 'notifications', tone: 'accent' },
  denied: { icon: 'notifications-off', tone: 'warning' },
} as const;

/** Offers the system's permission dialog or, after a refusal, the system settings. */
export function PermissionCard({ style }: { style?: StyleProp<ViewStyle> }): ReactElement | null {
  const { t } = useTranslation();
  const { notifications } = useDeviceServices();
  const { permission, requestPermission } = useNotificationPermission();
  if (!permission || permission === 'granted') {
    return null;
  }
  const openSettings = (): void => void notifications.openSystemSettings().catch(showErrorToast);
  return (
    <Card isPadded style={style}>
      <View style={styles.explanation}>
        <IconTile {...APPEARANCES[permission]} />
        <View style={styles.texts}>
          <Text variant="rowTitle" weight="semibold">
            {t(`notifications.permission.${permission}.title`)}
          </Text>
          <Text variant="caption" color="textMuted">
            {t(`notifications.permission.${permission}.message`)}
          </Text>
        </View>
      </View>
      <Button
        variant="secondary"
        label={t(`notifications.permission.${permission}.action`)}
        onPress={permission === 'denied' ? openSettings : requestPermission}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  explanation: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
});
