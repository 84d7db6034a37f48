import type { Notification } from "@notifee/react-native";

import type {
  LocalNotification,
  NotificationButton,
  NotificationCategory,
} from "../../notifications";
import type { RingEntry, ScheduleEntry } from "../../scheduler";
import { packData } from "../notifee/notificationData";

export interface NotificationContent {
  notification: Notification;
  buttons: NotificationButton[];
}

const silentCategories: NotificationCategory[] = ["running", "upcoming"];

export function buildLocalContent(
  { id, category, title, body, link, target, buttons = [] }: LocalNotification,
  { entry, isUpdate }: { entry?: ScheduleEntry; isUpdate?: boolean },
): NotificationContent {
  const isAudible = !isUpdate && !silentCategories.includes(category);
  return {
    buttons,
    notification: {
      id,
      title,
      body,
      data: packData({ link, target, entry }),
      ios: {
        threadId: category,
        interruptionLevel: isAudible ? "active" : "passive",
        ...(isAudible && { sound: "default" }),
        foregroundPresentationOptions: { banner: isAudible, sound: isAudible },
      },
    },
  };
}

export function buildRingContent(
  entry: RingEntry,
  soundName: string,
): NotificationContent {
  const { title, body, target, buttons } = entry.alert;
  return {
    buttons,
    notification: {
      id: entry.id,
      title,
      body,
      data: packData({ target, entry }),
      ios: {
        threadId: target,
        interruptionLevel: "timeSensitive",
        sound: soundName,
        // In the foreground the app shows the ringing screen and plays the sound itself.
        foregroundPresentationOptions: {
          alert: false,
          banner: false,
          list: false,
          sound: false,
        },
      },
    },
  };
}
