import notifee from "@notifee/react-native";

import NativeAlarmKit from "../../native/NativeIosAlarmKit";
import type { RingEntry, ScheduleEntry, Scheduler } from "../../scheduler";
import { createClock } from "../clock";
import { listTriggerEntries } from "../notifee/notifeeLists";
import { buildAlarmRequest, parseRingEntry } from "./alarmKitEntries";
import { prepareAlertSound } from "./alertSounds";
import type { NotificationCenter } from "./notificationCenter";
import {
  buildLocalContent,
  buildRingContent,
  type NotificationContent,
} from "./notificationContent";

/** iOS keeps 64 pending notifications and discards others without an error. AlarmKit documents no limit. */
const cap = 64;

async function isAlarmKitAuthorized(): Promise<boolean> {
  return (await NativeAlarmKit.getAuthorization()) === "authorized";
}

/** Rings go to AlarmKit while it is authorized. All other entries are notification triggers. */
export function createScheduler(center: NotificationCenter): Scheduler {
  const clock = createClock();

  async function addTrigger(
    { id, at }: ScheduleEntry,
    content: NotificationContent,
  ) {
    const pendingIds = await notifee.getTriggerNotificationIds();
    if (pendingIds.length >= cap && !pendingIds.includes(id))
      throw new RangeError(`iOS allows at most ${cap} pending notifications`);
    await center.scheduleNotification(content, at);
  }

  async function addRing(entry: RingEntry) {
    const soundName = await prepareAlertSound(entry.alert.sound);
    if (await isAlarmKitAuthorized()) {
      await NativeAlarmKit.scheduleAlarm(buildAlarmRequest(entry, soundName));
      // The entry was a trigger if it was added before AlarmKit was authorized.
      await notifee.cancelTriggerNotification(entry.id);
    } else {
      await addTrigger(entry, buildRingContent(entry, soundName));
    }
  }

  return {
    traits: async () => ({
      cap,
      rungBy: (await isAlarmKitAuthorized()) ? "system" : "notification",
    }),
    async list() {
      const [triggerEntries, alarms] = await Promise.all([
        listTriggerEntries(),
        NativeAlarmKit.listAlarms(),
      ]);
      const entries = [...triggerEntries, ...alarms.map(parseRingEntry)];
      return [...new Map(entries.map((entry) => [entry.id, entry])).values()];
    },
    async add(entry) {
      if (entry.at <= clock.now())
        throw new RangeError(`entry.at (${entry.at}) must be in the future`);
      if (entry.kind === "wake")
        throw new TypeError('entry.kind "wake" is not supported on iOS');
      if (entry.kind === "ring") return addRing(entry);
      const notification = { ...entry.notification, id: entry.id };
      await addTrigger(entry, buildLocalContent(notification, { entry }));
    },
    async remove(id) {
      await NativeAlarmKit.cancelAlarm(id);
      await notifee.cancelTriggerNotification(id);
    },
    // Only Android has a backstop that waits for a claim.
    claim: () => Promise.resolve(),
    records: () => NativeAlarmKit.listRecords(),
    forgetRecords: (ids) => NativeAlarmKit.deleteRecords(ids),
  };
}
