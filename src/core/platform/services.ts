import type { ComponentType } from "react";

import type { Permissions } from "../../models/Permissions";
import type { Credentials } from "../../models/Profile";
import type { SoundSource } from "../../models/Sound";
import type { WidgetSnapshot } from "../../models/WidgetSnapshot";
import type { Backend, Billing, PushChannel } from "./backend";
import type { Files, Picker, Share } from "./files";
import type { Background, Notifications } from "./notifications";
import type { RingPresenter, Scheduler } from "./scheduler";

export interface Clock {
  /** The wall clock, which the user can set. */
  now(): number;
  /** Milliseconds since boot, deep sleep included. */
  monotonic(): number;
  /** Differs after every restart. */
  bootId(): string;
  zone(): string;
  /** A timer that dies with the process. Returns the way to cancel it. */
  after(ms: number, callback: () => void): () => void;
}

export interface Device {
  os: "android" | "ios";
  /** Such as "de-DE". */
  locale(): string;
  uses24h(): boolean;
  /** Day 0 is Sunday. */
  firstWeekday(): number;
  /** From the OS's secure source. */
  randomBytes(count: number): Uint8Array;
}

export interface Playback {
  /** Scales the volume, from 0 to 1. */
  setGain(gain: number): void;
  stop(): void;
}

export interface PlayOptions {
  /** 0 to 100. Android sets the alarm stream to it, and restores the stream afterwards. */
  volume: number;
  gain: number;
  loop: boolean;
  /** It stopped by itself: at its end or, if it loops, through a fault. */
  onEnd(): void;
}

export interface SoundPlayer {
  /** Rejects if the sound cannot be played. */
  play(source: SoundSource, options: PlayOptions): Promise<Playback>;
  /** Readies a file for ringing, which on iOS makes a converted copy. Rejects if the phone cannot play it. */
  prepare(path: string): Promise<void>;
  vibrate(on: boolean): void;
}

export interface Keystore {
  /** Null only when nothing is stored. A failed read rejects. */
  read(): Promise<Credentials | null>;
  write(credentials: Credentials): Promise<void>;
}

export interface Storage {
  readAll(): Promise<Record<string, string>>;
  /** All of the rows or none. */
  write(rows: Record<string, string>): Promise<void>;
  remove(keys: string[]): Promise<void>;
}

export interface PermissionService {
  check(): Promise<Permissions>;
  /** Shows the OS's own questions. */
  request(): Promise<void>;
  openSettings(permission: keyof Permissions): Promise<void>;
}

export interface Links {
  /** The link that opened the app. */
  initial(): Promise<string | null>;
  listen(handler: (link: string) => void): () => void;
}

/** A picker is shown for as long as it is mounted. */
export interface PickerProps<Value> {
  value: Value;
  onPick(value: Value): void;
  onCancel(): void;
  dark: boolean;
  locale: string;
  confirmLabel: string;
  cancelLabel: string;
}
export type TimePickerProps = PickerProps<{ hour: number; minute: number }> & {
  use24h: boolean;
};
/** Dates are as "2027-01-31". */
export type DatePickerProps = PickerProps<string> & { earliest?: string };

/** Everything outside the app. An entry point hands it in. */
export interface Services {
  backend: Backend;
  push: PushChannel;
  billing: Billing;
  clock: Clock;
  device: Device;
  scheduler: Scheduler;
  presenter: RingPresenter;
  notifications: Notifications;
  background: Background;
  sound: SoundPlayer;
  keystore: Keystore;
  storage: Storage;
  files: Files;
  picker: Picker;
  share: Share;
  permissions: PermissionService;
  network: { isOnline(): Promise<boolean> };
  /** `where` is a fixed word, never a user's text. */
  crashReports: { record(error: unknown, where: string): void };
  widgets: { publish(snapshot: WidgetSnapshot): Promise<void> };
  links: Links;
  TimePicker: ComponentType<TimePickerProps>;
  DatePicker: ComponentType<DatePickerProps>;
}
