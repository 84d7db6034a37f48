import type { ScheduleEntry } from "./scheduler";

/** What an assistant or another app asks of the phone's clock. */
export type ClockRequest =
  | {
      kind: "setAlarm";
      hour: number;
      minute: number;
      repeatDays: number[];
      label: string;
      vibrate: boolean | null;
    }
  | { kind: "setTimer"; durationSec: number; label: string };

/** What the OS tells the app. An entry point passes each to `Core.handle`, and stays awake until that resolves. */
export type SystemEvent =
  | { type: "fired"; entry: ScheduleEntry }
  /** A notification's button. `entry` is given when the OS itself showed it. */
  | { type: "action"; action: string; target: string; entry?: ScheduleEntry }
  | { type: "request"; request: ClockRequest }
  | { type: "foreground" | "background" }
  /** The phone restarted, or the app was updated. */
  | { type: "boot" | "update" }
  /** The zone, clock, language, network or a permission may have changed, or there are new ring records. */
  | { type: "changed" }
  /** The OS grants a moment in the background. */
  | { type: "backgroundFetch" };
