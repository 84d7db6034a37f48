import { AppRegistry } from "react-native";

export const channels = new Map();
export const triggers = new Map();
export const displayed = new Map();
export const service = { notification: null };

const displayedOnly = 1;
const triggersOnly = 2;

/** Android's side of Notifee, after NotificationManager.java and ForegroundService.java. */
export const nativeNotifee = {
  ANDROID_API_LEVEL: 36,
  createChannels: async (list) =>
    list.forEach((channel) => channels.set(channel.id, channel)),
  isChannelBlocked: jest.fn(async () => false),
  createTriggerNotification: async (notification, trigger) =>
    triggers.set(notification.id, { notification, trigger }),
  getTriggerNotifications: async () => [...triggers.values()],
  displayNotification: jest.fn(async (notification) => {
    const { channelId, asForegroundService } = notification.android;
    if (asForegroundService) {
      if (service.notification && service.notification.id !== notification.id)
        return;
      if (!service.notification) {
        const task = "app.notifee.foreground-service-headless-task";
        AppRegistry.startHeadlessTask(0, task, { notification });
      }
      service.notification = notification;
    }
    if (channels.get(channelId)?.importance > 0)
      displayed.set(notification.id, notification);
  }),
  async stopForegroundService() {
    displayed.delete(service.notification?.id);
    service.notification = null;
  },
  getDisplayedNotifications: async () =>
    [...displayed.values()].map((notification) => ({ notification })),
  async cancelAllNotificationsWithIds(ids, type, tag) {
    for (const id of ids) {
      if (type !== triggersOnly && displayed.get(id)?.android.tag === tag)
        displayed.delete(id);
      if (type !== displayedOnly) triggers.delete(id);
    }
  },
  getInitialNotification: jest.fn(async () => null),
  getNotificationSettings: jest.fn(async () => ({
    authorizationStatus: 1,
    android: { alarm: 1 },
  })),
  requestPermission: jest.fn(async () => ({ authorizationStatus: 1 })),
  openNotificationSettings: jest.fn(),
  openAlarmPermissionSettings: jest.fn(),
  addListener() {},
  removeListeners() {},
};
