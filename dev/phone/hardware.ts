import type { LocalNotification } from "../../src/core/platform/notifications";
import type {
  Alert,
  RingRecord,
  ScheduleEntry,
} from "../../src/core/platform/scheduler";
import { allGranted, type Permissions } from "../../src/models/Permissions";
import type { Credentials } from "../../src/models/Profile";
import type { WidgetSnapshot } from "../../src/models/WidgetSnapshot";
import type { WorldTime } from "./worldTime";

/** "ios" has AlarmKit; "olderIos" has only notifications. */
export type PhoneModel = "android" | "ios" | "olderIos";

/** All of a phone that outlives the app's process. It is plain data, so a browser can keep it. */
export interface PhoneData {
  model: PhoneModel;
  zone: string;
  locale: string;
  uses24h: boolean;
  /** How far the phone's clock is ahead of true time. */
  clockLead: number;
  bootedAt: number;
  boots: number;
  /** "locked" is after a restart and before the first unlock, when no JavaScript can run. */
  power: "on" | "locked" | "off";
  airplane: boolean;
  /** The ringer is off. It silences notifications, but not the alarm stream. */
  silent: boolean;
  permissions: Permissions;
  storage: Record<string, string>;
  keystore: Credentials | null;
  files: Record<string, Uint8Array>;
  entries: Record<
    string,
    {
      entry: ScheduleEntry;
      armed: boolean;
      /** Native code has rung it. */
      sounded: boolean;
      /** Native code scheduled it, so it sends no "fired" event. */
      isNativeSnooze?: boolean;
      /** It was added without the AlarmKit permission, and remains a notification after a grant. */
      isNotification?: boolean;
    }
  >;
  records: RingRecord[];
  notifications: Record<string, LocalNotification>;
  widgets: WidgetSnapshot | null;
  storeAccount: {
    id: string;
    owned: boolean;
    finished: boolean;
    next: "paid" | "cancelled" | "pending" | "unreachable";
  };
}

export function newPhoneData(name: string, now: number): PhoneData {
  return {
    model: "android",
    zone: "Europe/Berlin",
    locale: "en-GB",
    uses24h: true,
    clockLead: 0,
    bootedAt: now - 3_600_000,
    boots: 1,
    power: "on",
    airplane: false,
    silent: false,
    permissions: { ...allGranted },
    storage: {},
    keystore: null,
    files: {},
    entries: {},
    records: [],
    notifications: {},
    widgets: null,
    storeAccount: { id: name, owned: false, finished: false, next: "paid" },
  };
}

/** From when to when, in true time. `until` is null while it lasts. */
export interface Span {
  from: number;
  until: number | null;
}

/** A ring as its owner meets it. */
export interface Ring extends Span {
  alert: Alert;
  by: "app" | "backstop" | "system" | "notification";
}

/** What the parts of one phone share. */
export interface Hardware {
  data: PhoneData;
  time: WorldTime;
  /** The phone's own clock. */
  wall(): number;
  /** Every ring so far. */
  rings: Ring[];
  /** Tells whoever draws the phone. */
  changed(): void;
}

/** As across a bridge: neither side keeps the other's object. */
export function copyOf<Value>(value: Value): Value {
  return JSON.parse(JSON.stringify(value)) as Value;
}
