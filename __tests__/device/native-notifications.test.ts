import Constants from 'expo-constants';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createNativeNotifications } from '../../src/device/native-notifications';

jest.mock('expo-constants', () => ({ __esModule: true, default: {} }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: async () => ({ status: 'granted' }),
  getExpoPushTokenAsync: async ({ projectId }) => ({ data: `ExponentPushToken[${projectId}]` }),
  getAllScheduledNotificationsAsync: async () => [{ identifier: 'a' }, { identifier: 'b' }],
  scheduleNotificationAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));

function buildLocalNotification(delayMs) {
  const triggerAt = new Date(Date.now() + delayMs);
  return { id: 'a', title: 'Review', body: 'Today', url: 'worklane://event', triggerAt };
}

it('shows notifications that arrive in the foreground', async () => {
  createNativeNotifications();

  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;

  expect(await handleNotification()).toMatchObject({ shouldShowBanner: true });
});

it.each([
  ['granted', true, 'granted'],
  ['undetermined', true, 'undetermined'],
  ['denied', true, 'undetermined'],
  ['denied', false, 'denied'],
])('reads status %s with canAskAgain %s as %s', async (status, canAskAgain, expectedPermission) => {
  Notifications.getPermissionsAsync.mockResolvedValue({ status, canAskAgain });

  expect(await createNativeNotifications().getPermission()).toBe(expectedPermission);
});

it('creates channels for the permission request on Android only', async () => {
  await createNativeNotifications().requestPermission();

  expect(Notifications.setNotificationChannelAsync.mock.calls.map(([id]) => id)).toEqual(
    Platform.select({ android: ['updates', 'reminders'], ios: [] }),
  );
});

it.each([
  ['project', 'ExponentPushToken[project]'],
  [undefined, null],
])('with projectId %s the push token is %s', async (projectId, expectedToken) => {
  Constants.expoConfig = { extra: { eas: { projectId } } };

  expect(await createNativeNotifications().getPushToken()).toBe(expectedToken);
});

it('schedules a future notification with its link', async () => {
  await createNativeNotifications().replaceSchedule([buildLocalNotification(60_000)]);

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'a',
    content: { title: 'Review', body: 'Today', data: { url: 'worklane://event' }, sound: true },
    trigger: { type: 'date', date: new Date('2027-01-14T08:42:00Z'), channelId: 'reminders' },
  });
});

it('does not schedule a past notification', async () => {
  await createNativeNotifications().replaceSchedule([buildLocalNotification(-1)]);

  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});

it('cancels only the notifications that are no longer listed', async () => {
  await createNativeNotifications().replaceSchedule([buildLocalNotification(-1)]);

  expect(Notifications.cancelScheduledNotificationAsync.mock.calls).toEqual([['b']]);
});

it('consumes the tap that launched the app', () => {
  const data = { url: 'worklane://task' };
  const listener = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValue({
    notification: { request: { content: { data } } },
  });

  createNativeNotifications().addTapListener(listener);

  expect(listener.mock.calls).toEqual([[data]]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});
