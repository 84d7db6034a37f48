import { Countdown, Duration } from "@social-clock/contract";
import * as v from "valibot";

export const PersonalCountdown = v.object({
  ...Countdown.entries,
  /** As it was started. Pauses and added minutes change the countdown's own fields. */
  began: v.optional(v.object({ at: v.number(), durationSec: Duration })),
  /** While paused, the amount by which `pausedRemainingSec` was rounded up. */
  pauseRoundingMs: v.optional(v.number()),
});
export type PersonalCountdown = v.InferOutput<typeof PersonalCountdown>;
