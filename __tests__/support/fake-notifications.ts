/** An event source that keeps an event until there is a listener, as the system does at launch. */
function createLaunchEvents() {
  const earlyEvents = [];
  let currentListener;
  return {
    addListener: (listener) => {
      currentListener = listener;
      earlyEvents.splice(0).forEach((event) => listener(event));
      return () => {
        currentListener = undefined;
      };
    },
    emitEvent: (event) => void (currentListener ? currentListener(event) : earlyEvents.push(event)),
  };
}

export function createFakeNotificationServices() {
  const taps = createLaunchEvents();
  const arrivals = createLaunchEvents();
  const links = createLaunchEvents();
  const notifications = {
    permission: 'undetermined',
    schedule: [],
    emitTap: taps.emitEvent,
    emitArrival: arrivals.emitEvent,
    getPermission: async () => notifications.permission,
    requestPermission: jest.fn(async () => {
      notifications.permission = 'granted';
      return 'granted';
    }),
    openSystemSettings: jest.fn().mockResolvedValue(undefined),
    getPushToken: async () => 'ExponentPushToken[phone]',
    replaceSchedule: async (schedule) => {
      notifications.schedule = schedule;
    },
    clearNotifications: () => notifications.replaceSchedule([]),
    addReceivedListener: arrivals.addListener,
    addTapListener: taps.addListener,
  };
  return { notifications, addLinkListener: links.addListener, emitLink: links.emitEvent };
}
