import notifee from "@notifee/react-native";

import type { ScheduleEntry } from "../../scheduler";
import { unpackData } from "./notificationData";

export async function listTriggerEntries(): Promise<ScheduleEntry[]> {
  const triggers = await notifee.getTriggerNotifications();
  return triggers.flatMap(
    ({ notification }) => unpackData(notification).entry ?? [],
  );
}

export async function listDisplayedIds(): Promise<string[]> {
  const displayed = await notifee.getDisplayedNotifications();
  return displayed.flatMap(({ notification }) => notification.id ?? []);
}
