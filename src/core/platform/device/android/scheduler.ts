import notifee, {
  AlarmType,
  type Notification,
  TriggerType,
} from "@notifee/react-native";

import { lateLimitMs } from "../../../ringing/rules";
import NativeBackstop, {
  type BackstopRing,
  type BackstopSnooze,
} from "../../native/NativeAndroidBackstop";
import type { RingEntry, ScheduleEntry, Scheduler } from "../../scheduler";
import { listTriggerEntries } from "../notifee/notifeeLists";
import { localContent, onChannel } from "./notificationContent";

/** Notifee documents 50. Android itself allows 500. */
const cap = 50;

function contentOf(entry: ScheduleEntry): Notification {
  const { id } = entry;
  return entry.kind === "notification"
    ? localContent({ ...entry.notification, id, entry })
    : onChannel(
        "triggers",
        { id, title: "", body: "", entry },
        { timeoutAfter: 1000 },
      );
}

function toBackstop(entry: RingEntry): BackstopRing {
  const { id, at, payload, alert } = entry;
  const { title, volume, vibrate, timeoutMs } = alert;
  const canSnooze = alert.buttons.some((button) => button.id === "snooze");
  return {
    id,
    at,
    title,
    volume,
    vibrate,
    snoozeMs: alert.snoozeMin * 60_000,
    snoozesLeft: canSnooze ? alert.snoozesLeft : 0,
    timeoutMs,
    lateLimitMs,
    payload,
    entry: JSON.stringify(entry),
  };
}

function fromBackstop({ entry, at, snoozesLeft }: BackstopSnooze): RingEntry {
  const first: RingEntry = JSON.parse(entry);
  return { ...first, at, alert: { ...first.alert, snoozesLeft } };
}

export function createScheduler(ensureChannels: () => Promise<void>): Scheduler {
  return {
    traits: async () => ({ cap, rungBy: "app" }),
    async list() {
      const entries = [
        ...(await listTriggerEntries()),
        ...(await NativeBackstop.snoozed()).map(fromBackstop),
      ];
      return [...new Map(entries.map((entry) => [entry.id, entry])).values()];
    },
    async add(entry) {
      await ensureChannels();
      await notifee.createTriggerNotification(contentOf(entry), {
        type: TriggerType.TIMESTAMP,
        timestamp: entry.at,
        alarmManager: {
          // An alarm-clock trigger shows as the phone's next alarm, so only rings use one.
          type:
            entry.kind === "ring"
              ? AlarmType.SET_ALARM_CLOCK
              : AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE,
        },
      });
      if (entry.kind === "ring") await NativeBackstop.arm(toBackstop(entry));
    },
    async remove(id) {
      // In this order, a ring is listed for as long as the backstop holds it.
      await NativeBackstop.disarm(id);
      await notifee.cancelTriggerNotification(id);
    },
    claim: (id) => NativeBackstop.claim(id),
    records: () => NativeBackstop.records(),
    forgetRecords: (ids) => NativeBackstop.forgetRecords(ids),
  };
}
