import { Countdown, Duration } from "@social-clock/contract";
import * as v from "valibot";

export const PersonalCountdown = v.object({
  ...Countdown.entries,
  /** As it was started. Pauses and added minutes change the countdown's own fields. */
  began: v.optional(v.object({ at: v.number(), durationSec: Duration })),
});
export type PersonalCountdown = v.InferOutput<typeof PersonalCountdown>;
