import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { TRANSIENT_QUERY_OPTIONS } from '../api/lists';
import { ACCOUNT_SCOPE } from '../api/query-keys';
import { useDeviceServices } from '../device/device-services';
import type { NotificationPermission } from '../device/notification-service';
import { showErrorToast } from './toast';

const PERMISSION_KEY = [ACCOUNT_SCOPE, 'notificationPermission'];

interface PermissionState {
  /** Undefined until the system has answered. */
  permission: NotificationPermission | undefined;
  requestPermission: () => void;
}

/** The system's permission. It is read again when the app returns from the system settings. */
export function useNotificationPermission(): PermissionState {
  const { notifications } = useDeviceServices();
  const queryClient = useQueryClient();
  const { data: permission } = useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: () => notifications.getPermission(),
    refetchOnWindowFocus: 'always',
    ...TRANSIENT_QUERY_OPTIONS,
  });
  const requestPermission = useCallback(() => {
    notifications
      .requestPermission()
      .then((result) => queryClient.setQueryData(PERMISSION_KEY, result), showErrorToast);
  }, [notifications, queryClient]);
  return { permission, requestPermission };
}
