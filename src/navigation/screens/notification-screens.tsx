import { NotificationSettingsScreen } from '../../modules/notifications/NotificationSettingsScreen';
import { NotificationsScreen } from '../../modules/notifications/NotificationsScreen';
import { Stack } from '../stack';

export const notificationScreens = (
  <>
    <Stack.Screen name="Notifications" component={NotificationsScreen} />
    <Stack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
  </>
);
