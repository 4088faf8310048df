import { useCallback, useEffect } from 'react';
import { useDeviceServices } from '../../device/device-services';
import type { LocalNotification } from '../../device/notification-service';
import {
  describeReminder,
  isReminderDue,
  useEventReminders,
  type Reminder,
} from '../../hooks/useEventReminders';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { useNow } from '../../hooks/useNow';
import { buildEventLink } from '../../utils/app-links';
import { useForegroundTask } from './useForegroundTask';

// iOS keeps at most 64 scheduled notifications.
const MAX_SCHEDULED_COUNT = 60;

function buildLocalNotification(reminder: Reminder): LocalNotification {
  const { id, triggerAt, event } = reminder;
  return {
    id,
    triggerAt,
    title: event.title,
    body: describeReminder(reminder, triggerAt),
    url: buildEventLink(event.domainId, event.id),
  };
}

function buildSchedule(reminders: Reminder[], now: Date): LocalNotification[] {
  // Android may deliver late, so a due reminder stays listed, and uncancelled, until its event ends.
  const dueReminders = reminders.filter((reminder) => isReminderDue(reminder, now));
  const futureReminders = reminders.filter(({ triggerAt }) => triggerAt > now);
  return [...dueReminders, ...futureReminders.slice(0, MAX_SCHEDULED_COUNT)].map(
    buildLocalNotification,
  );
}

/** Mirrors the event reminders in the system's schedule. */
export function useReminderSchedule(): void {
  const { notifications } = useDeviceServices();
  const { permission, requestPermission } = useNotificationPermission();
  const reminders = useEventReminders(useNow());

  useForegroundTask(
    useCallback(async () => {
      if (permission) {
        await notifications.replaceSchedule(
          permission === 'granted' ? buildSchedule(reminders, new Date()) : [],
        );
      }
    }, [notifications, permission, reminders]),
  );

  // The user has just saved or accepted an event with a reminder, so the reason to ask is evident.
  const isPermissionNeeded =
    permission === 'undetermined' && reminders.some(({ event }) => event.syncState === 'pending');
  useEffect(() => {
    if (isPermissionNeeded) {
      requestPermission();
    }
  }, [isPermissionNeeded, requestPermission]);
}
