import type { SystemEvent } from "../../src/core/platform/events";
import type {
  Scheduler,
  SchedulerTraits,
} from "../../src/core/platform/scheduler";
import { copyOf, type Hardware, type PhoneData } from "./hardware";
import type { NativeRinger } from "./nativeRinger";

interface Surroundings {
  ringer: NativeRinger;
  cap: number | undefined;
  canRunApp(): boolean;
  isForeground(): boolean;
  send(event: SystemEvent): void;
}

type Slot = PhoneData["entries"][string];

/** How long Android's backstop waits for the app to claim a ring: `CLAIM_WAIT_MS` in BackstopService.kt. */
const backstopDelayMs = 10_000;

/** The OS's list of entries, and what it does when one is due. */
export function createAlarmService(
  { data, time, wall, changed }: Hardware,
  { ringer, cap, canRunApp, isForeground, send }: Surroundings,
) {
  let cancelNext: (() => void) | undefined;
  const unclaimed = new Map<string, () => void>();

  function traits(): SchedulerTraits {
    if (data.model === "android") return { cap: cap ?? 50, rungBy: "app" };
    return {
      cap: cap ?? 64,
      rungBy:
        data.model === "ios" && data.permissions.exactAlarms
          ? "system"
          : "notification",
    };
  }

  function standDown(id: string) {
    unclaimed.get(id)?.();
    unclaimed.delete(id);
  }

  /** Before the first unlock only the backstop acts. Notifee's entries wait, and then fire however stale. */
  function isWaiting({ entry, armed, sounded, isNativeSnooze }: Slot) {
    if (!armed) return false;
    if (data.model !== "android" || isNativeSnooze) return !sounded;
    return data.power === "on" || (entry.kind === "ring" && !sounded);
  }

  function fireEntry(slot: Slot) {
    const { entry, sounded, isNativeSnooze } = slot;
    const rungBy = slot.isNotification ? "notification" : traits().rungBy;
    const isBackstopOnly =
      rungBy === "app" && (data.power === "locked" || isNativeSnooze);
    if (entry.kind === "ring" && (rungBy === "system" || isBackstopOnly)) {
      slot.sounded = true;
      return ringer.start(entry, rungBy === "app" ? "backstop" : "system");
    }

    delete data.entries[entry.id];
    if (entry.kind === "notification" && data.permissions.notifications) {
      data.notifications[entry.notification.id] = entry.notification;
    }
    if (entry.kind === "ring" && rungBy === "app" && !sounded) {
      standDown(entry.id);
      unclaimed.set(
        entry.id,
        time.after(backstopDelayMs, () => ringer.start(entry, "backstop")),
      );
    }
    if (rungBy === "app" ? canRunApp() : isForeground())
      send({ type: "fired", entry: copyOf(entry) });
    else if (
      entry.kind === "ring" &&
      rungBy === "notification" &&
      data.permissions.notifications
    )
      ringer.start(entry, rungBy);
  }

  function fireDue() {
    const due = Object.values(data.entries).filter(
      (slot) => isWaiting(slot) && slot.entry.at <= wall(),
    );
    due.sort((a, b) => a.entry.at - b.entry.at).forEach(fireEntry);
    review();
  }

  /** To be called when the entries, the clock or the power have changed. */
  function review() {
    cancelNext?.();
    let next = Infinity;
    for (const slot of Object.values(data.entries))
      if (isWaiting(slot)) next = Math.min(next, slot.entry.at);
    if (data.power !== "off" && next < Infinity)
      cancelNext = time.after(Math.max(0, next - wall()), fireDue);
    changed();
  }

  const scheduler: Scheduler = {
    traits: async () => traits(),
    list: async () => Object.values(data.entries).map(({ entry }) => entry),
    async add(entry) {
      if (entry.at <= wall()) throw new Error("The time must be in the future");
      if (
        !data.entries[entry.id] &&
        Object.keys(data.entries).length >= traits().cap
      ) {
        service.overCap += 1;
        throw new Error("The OS holds no more entries");
      }
      service.writes += 1;
      if (data.model === "ios") ringer.end(entry.id);
      // Without the permission Notifee keeps its record, arms nothing and raises no error.
      data.entries[entry.id] = {
        entry: copyOf(entry),
        armed: data.model !== "android" || data.permissions.exactAlarms,
        sounded: false,
        isNotification: traits().rungBy === "notification",
      };
      review();
    },
    async remove(id) {
      service.writes += 1;
      delete data.entries[id];
      standDown(id);
      ringer.end(id);
      review();
    },
    async claim(id) {
      standDown(id);
      if (data.model !== "android") return;
      ringer.end(id);
      const slot = data.entries[id];
      if (slot?.isNativeSnooze && slot.entry.at <= wall())
        delete data.entries[id];
    },
    records: async () => [...data.records],
    async forgetRecords(ids) {
      data.records = data.records.filter(({ id }) => !ids.includes(id));
    },
  };

  const service = {
    scheduler,
    review,
    /** How many entries the app has added or removed. */
    writes: 0,
    /** How often the app has tried to pass the cap. */
    overCap: 0,
    /** Android drops its alarms at a force-stop or a lost permission, while Notifee goes on listing them. */
    setArmed(armed: boolean) {
      if (data.model === "android")
        for (const slot of Object.values(data.entries)) slot.armed = armed;
      review();
    },
    cutPower() {
      [...unclaimed.keys()].forEach(standDown);
      ringer.endAll();
      review();
    },
  };
  return service;
}
