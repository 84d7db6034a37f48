import type { Notification } from "@notifee/react-native";

import type { ScheduleEntry } from "../../scheduler";

/** What a notification carries for the app. */
export interface Carried {
  /** What a tap opens. */
  link?: string;
  /** What its buttons act on. */
  target?: string;
  /** The entry that it was scheduled for. */
  entry?: ScheduleEntry;
}

/** One string, because Notifee's data loses nulls and number precision on its way through the OS. */
export function packData(carried: Carried): Notification["data"] {
  return { carried: JSON.stringify(carried) };
}

export function unpackData(notification: Notification | undefined): Carried {
  const carried = notification?.data?.carried;
  return typeof carried === "string" ? JSON.parse(carried) : {};
}
