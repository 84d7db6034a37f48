import { DeviceEventEmitter } from "react-native";

export const authorizationStatus = { notDetermined: -1, denied: 0, authorized: 1, provisional: 2 };
const eventTypes = { press: 1, actionPress: 2, delivered: 3 };

/** The state of UNUserNotificationCenter. */
export const notificationCenter = {};

export function resetNotificationCenter() {
  Object.assign(notificationCenter, {
    pending: new Map(),
    delivered: new Map(),
    categories: [],
    authorizationStatus: authorizationStatus.authorized,
  });
}

const getSettings = async () => ({
  authorizationStatus: notificationCenter.authorizationStatus,
});

/** Notifee's iOS module, after NotifeeCore.m. */
export const nativeNotifee = {
  createTriggerNotification: jest.fn(async (notification, trigger) =>
    notificationCenter.pending.set(notification.id, { notification, trigger }),
  ),
  getTriggerNotifications: async () => [...notificationCenter.pending.values()],
  getTriggerNotificationIds: async () => [...notificationCenter.pending.keys()],
  cancelTriggerNotification: async (id) => notificationCenter.pending.delete(id),
  displayNotification: async (notification) =>
    notificationCenter.delivered.set(notification.id, notification),
  getDisplayedNotifications: async () =>
    [...notificationCenter.delivered.values()].map((notification) => ({ notification })),
  cancelDisplayedNotification: async (id) => notificationCenter.delivered.delete(id),
  getNotificationCategories: async () => notificationCenter.categories,
  setNotificationCategories: async (categories) =>
    Object.assign(notificationCenter, { categories }),
  getInitialNotification: async () => null,
  getNotificationSettings: getSettings,
  requestPermission: jest.fn(getSettings),
  addListener() {},
  removeListeners() {},
};

/** iOS runs no app code for a delivery in the background. */
export function deliverNotification(id) {
  const { notification } = notificationCenter.pending.get(id);
  notificationCenter.pending.delete(id);
  notificationCenter.delivered.set(id, notification);
}

export function deliverInForeground(id) {
  const { notification } = notificationCenter.pending.get(id);
  notificationCenter.pending.delete(id);
  DeviceEventEmitter.emit("app.notifee.notification-event", {
    type: eventTypes.delivered,
    detail: { notification },
  });
}

/** `actionId` is "default" for a tap on the notification itself. */
export function pressNotification(id, actionId) {
  const notification = notificationCenter.delivered.get(id);
  notificationCenter.delivered.delete(id);
  DeviceEventEmitter.emit("app.notifee.notification-event-background", {
    type: actionId === "default" ? eventTypes.press : eventTypes.actionPress,
    detail: { notification, pressAction: { id: actionId } },
  });
}

export function listActionTitles(notification) {
  return notificationCenter.categories
    .find(({ id }) => id === notification.ios.categoryId)
    .actions.map(({ title }) => title);
}
