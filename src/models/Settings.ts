import { limits, whole } from "@social-clock/contract";
import * as v from "valibot";

export const Settings = v.object({
  volume: whole(0, 100),
  defaultSnooze: whole(1, limits.snoozeMinutes),
  defaultVibrate: v.boolean(),
  /** Null follows the phone. */
  use24h: v.nullable(v.boolean()),
  theme: v.picklist(["system", "light", "dark"]),
  notifyShared: v.boolean(),
  notifyCountdown: v.boolean(),
  notifyActivity: v.boolean(),
  /** Android only: keep the live feed open while the app is closed. */
  stayConnected: v.boolean(),
});
export type Settings = v.InferOutput<typeof Settings>;

export const defaultSettings: Settings = {
  volume: 80,
  defaultSnooze: 10,
  defaultVibrate: true,
  use24h: null,
  theme: "system",
  notifyShared: true,
  notifyCountdown: true,
  notifyActivity: true,
  stayConnected: false,
};
