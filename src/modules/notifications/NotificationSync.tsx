import { useEffect } from 'react';
import { useAccountEventPrefetch } from '../../api/notifications/account-events';
import { subscribeToSentReads } from '../../api/notifications/notification-reads';
import { useAccount } from '../../api/scope';
import { useDeviceServices } from '../../device/device-services';
import { usePushRegistration } from './usePushRegistration';
import { useReminderSchedule } from './useReminderSchedule';

/** Keeps push registration, reminders and unread counts current. Mount it once per session. */
export function NotificationSync(): null {
  const account = useAccount();
  const { notifications } = useDeviceServices();
  usePushRegistration();
  useAccountEventPrefetch();
  useReminderSchedule();

  useEffect(() => subscribeToSentReads(account), [account]);
  useEffect(
    () => notifications.addReceivedListener(() => void account.queryClient.invalidateQueries()),
    [account, notifications],
  );
  return null;
}
