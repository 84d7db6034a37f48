import { type TurboModule, TurboModuleRegistry } from "react-native";

export type AlarmRequest = {
  entryId: string;
  /** Milliseconds since the Unix epoch. */
  at: number;
  title: string;
  /** A file name in the app bundle or in Library/Sounds. */
  soundName: string;
  /** The button that the system shows beside Stop. */
  secondaryAction: "snooze" | "open" | "none";
  secondaryTitle: string;
  snoozeMs: number;
  /** Returned unchanged by `listRecords`. */
  payload: string;
  /** Returned unchanged by `listAlarms`. */
  entryJson: string;
};

/** `at` and `snoozeCount` include the snoozes that AlarmKit performed. */
export type ScheduledAlarm = {
  entryJson: string;
  at: number;
  snoozeCount: number;
};

export type AlarmRecord = {
  id: string;
  payload: string;
  outcome: "snoozed" | "stopped";
  at: number;
};

/** Without authorization, `listAlarms` is empty, `cancelAlarm` does nothing and `scheduleAlarm` rejects. */
export interface Spec extends TurboModule {
  /** "unavailable" below iOS 26.1. */
  getAuthorization(): Promise<
    "unavailable" | "notDetermined" | "denied" | "authorized"
  >;
  requestAuthorization(): Promise<void>;
  /** Replaces the alarm with the same `entryId`. */
  scheduleAlarm(request: AlarmRequest): Promise<void>;
  /** Also silences the alarm if it is alerting. */
  cancelAlarm(entryId: string): Promise<void>;
  /** The alarms that are scheduled, alerting or snoozed. */
  listAlarms(): Promise<ScheduledAlarm[]>;
  /** Oldest first. */
  listRecords(): Promise<AlarmRecord[]>;
  deleteRecords(ids: string[]): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>("AlarmKitIOS");
