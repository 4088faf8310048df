import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { buildMarkRead, type Notification } from '../../../api/notifications/notification-reads';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/lists/ListRow';
import { RECORD_APPEARANCES } from '../../../components/record-appearance';
import { Text } from '../../../components/Text';
import { useDirectory } from '../../../contexts/domain';
import { useOpenRecord } from '../../../hooks/useOpenRecord';
import { useWrites } from '../../../hooks/useWrites';
import { formatTime } from '../../../i18n/format-dates';
import { createStyles, radius, spacing } from '../../../theme';

export function NotificationRow({ notification }: { notification: Notification }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { getMemberName } = useDirectory();
  const { queueAction } = useWrites();
  const openRecord = useOpenRecord();
  const { id, domainId, type, title, actorId, recordType, readAt, createdAt } = notification;
  const isUnread = readAt === null;
  const canOpenRecord = type !== 'event_cancelled';

  function handlePress(): void {
    if (isUnread) {
      void queueAction(buildMarkRead(domainId, id, title));
    }
    if (canOpenRecord) {
      openRecord(notification);
    }
  }

  return (
    <ListRow
      title={title}
      isEmphasized={isUnread}
      subtitle={t(`notifications.types.${type}`, { name: getMemberName(actorId) })}
      leading={<IconTile {...RECORD_APPEARANCES[recordType]} />}
      trailing={
        <View style={styles.status}>
          <Text variant="caption" color="textMuted" isTabular>
            {formatTime(createdAt)}
          </Text>
          {isUnread && (
            <View role="img" aria-label={t('notifications.unread')} style={styles.unreadMark} />
          )}
        </View>
      }
      onPress={isUnread || canOpenRecord ? handlePress : undefined}
    />
  );
}

const useStyles = createStyles((colors) => ({
  status: { alignSelf: 'flex-start', alignItems: 'flex-end', gap: spacing.sm, paddingTop: 1 },
  unreadMark: { width: 10, height: 10, borderRadius: radius.pill, backgroundColor: colors.accent },
}));
