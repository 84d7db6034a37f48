import type { SoundSource } from "../../models/Sound";
import type { LocalNotification } from "./notifications";

export type RingAction = "snooze" | "dismiss" | "up" | "extend";

/** All that the OS needs to present a ring, and to sound it if JavaScript does not run. */
export interface Alert {
  /** The occurrence; it comes back in the "action" event of a button. */
  target: string;
  title: string;
  body: string;
  /** There is always a "dismiss". */
  buttons: { id: RingAction; title: string }[];
  /** Where the system draws only Stop and one more button: that one opens the app, under this title. */
  openTitle: string | null;
  sound: SoundSource;
  /** 0 to 100. */
  volume: number;
  vibrate: boolean;
  snoozeMin: number;
  snoozesLeft: number;
  /** How long it rings unanswered. */
  timeoutMs: number;
}

interface Timed {
  id: string;
  /** On the wall clock. */
  at: number;
}

export interface RingEntry extends Timed {
  kind: "ring";
  alert: Alert;
  /** The core's own description of the occurrence, so that the entry can ring alone. Opaque to the OS. */
  payload: string;
}

export type ScheduleEntry =
  | RingEntry
  /** The OS shows it by itself. */
  | (Timed & { kind: "notification"; notification: LocalNotification })
  /** Runs the app in the background, only where `rungBy` is "app". A ring's timeout has that ring's `payload`. */
  | (Timed & { kind: "wake"; payload?: string });

/** What happened to a ring that native code sounded: Android's backstop, or AlarmKit. */
export interface RingRecord {
  id: string;
  payload: string;
  /**
   * After "snoozed", native code rings again by itself: `list()` gives the entry, under its old
   * id and at its new time, until the core removes it.
   */
  outcome: "sounded" | "snoozed" | "stopped" | "missed";
  /** On the wall clock. */
  at: number;
}

export interface SchedulerTraits {
  /** How many entries, of all kinds, the OS may hold. */
  cap: number;
  /**
   * - "app" (Android): the OS sends a "fired" event, and the app makes the sound.
   * - "system" (AlarmKit): the OS rings until answered or removed, also over the open app, and sends no event.
   * - "notification" (older iOS): an entry sounds once, for under 30 s. Only an app in the
   *   foreground gets "fired", and then makes the sound itself.
   */
  rungBy: "app" | "system" | "notification";
}

export interface Scheduler {
  /** They can change with permissions. */
  traits(): Promise<SchedulerTraits>;
  /** The entries on record, as they were added. Android may have disarmed them since. */
  list(): Promise<ScheduleEntry[]>;
  /** Replaces the entry with the same id. Rejects for a time that is past, and over the cap. */
  add(entry: ScheduleEntry): Promise<void>;
  /** Does nothing for an unknown id. */
  remove(id: string): Promise<void>;
  /** The app has dealt with a fired entry, by ringing or not, so Android's backstop stands down. */
  claim(id: string): Promise<void>;
  /** Oldest first. They stay until forgotten, so none is lost if the app dies before storing them. */
  records(): Promise<RingRecord[]>;
  forgetRecords(ids: string[]): Promise<void>;
}

/** The OS's side of a ring in progress: its notification, the screen over the lock screen, and a process that stays awake. */
export interface RingPresenter {
  /** Everything that rings now, oldest first. None ends the presentation. */
  present(alerts: Alert[]): Promise<void>;
}
