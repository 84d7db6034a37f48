import notifee from "@notifee/react-native";

import type { SystemEvent } from "../../events";
import type { Notifications } from "../../notifications";
import { unpackData } from "../notifee/notificationData";
import type { NotificationCenter } from "./notificationCenter";
import { buildLocalContent } from "./notificationContent";

async function listDeliveredNotifications() {
  const delivered = await notifee.getDisplayedNotifications();
  return delivered.map(({ notification }) => ({
    id: notification.id ?? "",
    ...unpackData(notification),
  }));
}

/** Excludes ring notifications: the core cancels ids that it does not expect, which would silence them. */
async function listLocalNotificationIds(): Promise<string[]> {
  const delivered = await listDeliveredNotifications();
  return delivered
    .filter(({ entry }) => entry?.kind !== "ring")
    .map(({ id }) => id);
}

/**
 * Removes the delivered ring notifications that `event` makes obsolete: those of the answered
 * occurrence, or all of them when the app enters the foreground and takes over the sound.
 */
export async function clearRingNotifications(
  event: SystemEvent,
): Promise<void> {
  if (event.type !== "action" && event.type !== "foreground") return;
  for (const { id, entry, target } of await listDeliveredNotifications()) {
    const isObsolete = event.type !== "action" || event.target === target;
    if (entry?.kind === "ring" && isObsolete)
      await notifee.cancelDisplayedNotification(id);
  }
}

export function createNotifications(center: NotificationCenter): Notifications {
  return {
    async show(notification) {
      const displayedIds = await listLocalNotificationIds();
      const isUpdate = displayedIds.includes(notification.id);
      await center.displayNotification(
        buildLocalContent(notification, { isUpdate }),
      );
    },
    cancel: (id) => notifee.cancelDisplayedNotification(id),
    shown: listLocalNotificationIds,
  };
}
