import notifee from "@notifee/react-native";

import type { Notifications } from "../../notifications";
import { unpackData } from "../notifee/notificationData";
import { localContent } from "./notificationContent";

export function createNotifications(
  ensureChannels: () => Promise<void>,
): Notifications {
  return {
    async show(notification) {
      await ensureChannels();
      await notifee.displayNotification(localContent(notification));
    },
    cancel: (id) => notifee.cancelDisplayedNotification(id),
    async shown() {
      const displayed = await notifee.getDisplayedNotifications();
      // Those of rings and services have no link, and are not the caller's to cancel.
      return displayed.flatMap(({ notification }) =>
        unpackData(notification).link ? (notification.id ?? []) : [],
      );
    },
  };
}
