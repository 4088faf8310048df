import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useNotifications } from '../../api/notifications/notification-queries';
import { buildMarkAllRead, useUnreadCount } from '../../api/notifications/notification-reads';
import { Button } from '../../components/Button';
import { CardList } from '../../components/lists/CardList';
import { groupItems } from '../../components/lists/list-entries';
import { Screen } from '../../components/screen/Screen';
import { useCurrentDomain } from '../../contexts/domain';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { useNow } from '../../hooks/useNow';
import { useWrites } from '../../hooks/useWrites';
import { formatDay } from '../../i18n/format-dates';
import { spacing } from '../../theme';
import { NotificationRow } from './components/NotificationRow';
import { PermissionCard } from './components/PermissionCard';

export function NotificationsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const { queueAction } = useWrites();
  const { permission } = useNotificationPermission();
  const unreadCount = useUnreadCount(useCurrentDomain());
  const notifications = useNotifications();
  const sections = useMemo(
    () =>
      groupItems(notifications.items, ({ createdAt }) => formatDay(createdAt, now)).map(
        ([title, items]) => ({ key: title, header: { title }, items }),
      ),
    [notifications.items, now],
  );

  const [newest] = notifications.items;
  const hasUnread = unreadCount > 0 || notifications.items.some(({ readAt }) => readAt === null);
  const hasPermissionOffer = permission === 'undetermined' && notifications.status === 'ready';
  const settingsAction = {
    label: t('notifications.settingsTitle'),
    onPress: () => navigation.navigate('NotificationSettings'),
  };

  return (
    <Screen
      title={t('notifications.title')}
      headerRight={
        newest &&
        hasUnread && (
          <Button
            variant="text"
            label={t('notifications.markAllRead')}
            onPress={() => queueAction(buildMarkAllRead(newest), t('notifications.allReadToast'))}
          />
        )
      }
    >
      <CardList
        query={notifications}
        sections={sections}
        renderItem={(notification) => <NotificationRow notification={notification} />}
        header={hasPermissionOffer ? <PermissionCard style={styles.card} /> : undefined}
        footer={<Button variant="text" icon="options-outline" {...settingsAction} />}
        empty={{
          icon: 'notifications-outline',
          title: t('notifications.emptyTitle'),
          message: t('notifications.emptyMessage'),
          action: settingsAction,
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: spacing.lg },
});
