import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePendingLink } from '../../contexts/pending-link';
import { useDismissedReminders } from '../../hooks/useDismissedReminders';
import {
  describeReminder,
  isReminderDue,
  useEventReminders,
  type Reminder,
} from '../../hooks/useEventReminders';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { useNow } from '../../hooks/useNow';
import { createStyles, spacing } from '../../theme';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { ListRow } from '../lists/ListRow';

/** Shows a due reminder that the system may not show, until it is dismissed or its event ends. */
export function ReminderBanner(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const now = useNow();
  const { permission } = useNotificationPermission();
  const { setPendingLink } = usePendingLink();
  const { dismissedIds, dismissReminder } = useDismissedReminders();
  const reminders = useEventReminders(now);
  if (!permission || permission === 'granted' || !dismissedIds) {
    return null;
  }
  const reminder = reminders
    .filter((candidate) => isReminderDue(candidate, now))
    .filter(({ id }) => !dismissedIds.includes(id))
    .at(-1);
  if (!reminder) {
    return null;
  }

  function openEvent({ id, event }: Reminder): void {
    dismissReminder(id);
    setPendingLink({
      domainId: event.domainId,
      record: { recordType: 'event', recordId: event.id },
    });
  }

  return (
    <View aria-live="polite" style={styles.banner}>
      <ListRow
        title={t('notifications.reminder.title', { title: reminder.event.title })}
        subtitle={describeReminder(reminder, now)}
        leading={<Icon name="alarm" size={24} color="accent" />}
        control={
          <IconButton
            icon="close"
            size={20}
            color="textMuted"
            label={t('notifications.reminder.dismiss')}
            onPress={() => dismissReminder(reminder.id)}
          />
        }
        onPress={() => openEvent(reminder)}
      />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  banner: { paddingHorizontal: spacing.xs, backgroundColor: colors.accentTint },
}));
