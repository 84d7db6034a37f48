import { type TurboModule, TurboModuleRegistry } from "react-native";

export type BackstopRing = {
  id: string;
  at: number;
  title: string;
  volume: number;
  vibrate: boolean;
  snoozeMs: number;
  snoozesLeft: number;
  timeoutMs: number;
  /** Any later than this, it is recorded as missed and stays silent. */
  lateLimitMs: number;
  /** Comes back in the ring's records. */
  payload: string;
  /** Comes back in `snoozed`. */
  entry: string;
};

export type BackstopSnooze = { entry: string; at: number; snoozesLeft: number };

export type BackstopRecord = {
  id: string;
  payload: string;
  outcome: "sounded" | "snoozed" | "stopped" | "missed";
  at: number;
};

/** Sounds a ring that JavaScript has not claimed. */
export interface Spec extends TurboModule {
  arm(ring: BackstopRing): Promise<void>;
  disarm(id: string): Promise<void>;
  /** Disarms the ring if it is due, so a snooze under the same id stands. */
  claim(id: string): Promise<void>;
  snoozed(): Promise<BackstopSnooze[]>;
  records(): Promise<BackstopRecord[]>;
  forgetRecords(ids: string[]): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>("BackstopAndroid");
