import { useCallback } from 'react';
import { registerPushToken } from '../../api/notifications/push-settings';
import { useAccount, useIsOnline } from '../../api/scope';
import { useDeviceServices } from '../../device/device-services';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { useForegroundTask } from './useForegroundTask';

export function usePushRegistration(): void {
  const account = useAccount();
  const { notifications } = useDeviceServices();
  const { permission } = useNotificationPermission();
  const canRegister = useIsOnline() && permission === 'granted';

  useForegroundTask(
    useCallback(async () => {
      const pushToken = canRegister ? await notifications.getPushToken() : null;
      if (pushToken) {
        await registerPushToken(account, pushToken);
      }
    }, [account, notifications, canRegister]),
  );
}
