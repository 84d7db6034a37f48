import type { TimerFields } from "@social-clock/contract";
import type { TFunction } from "i18next";

import type { Phase } from "../../../core/ringing/phases";
import type { Format, TimeOfDay } from "../../../core/time/format";
import type { PersonalCountdown } from "../../../models/Countdown";

type Timer = TimerFields & Pick<PersonalCountdown, "began">;

/** `timer.label`, or a default such as "5 min timer" if it is empty. */
export function formatTimerTitle(
  t: TFunction,
  format: Format,
  timer: Timer,
): string {
  if (timer.label) return timer.label;
  if (timer.rounds) return t("timers.rounds.title");
  return t("timers.untitled", {
    length: format.duration((timer.began ?? timer).durationSec),
  });
}

/** "5 min", or "4 × 25 min, 5 min breaks". */
export function formatTimerDuration(
  t: TFunction,
  format: Format,
  { rounds, durationSec }: Timer,
): string {
  return rounds
    ? t("timers.rounds.summary", {
        rounds: rounds.count,
        work: format.duration(rounds.workSec),
        rest: format.duration(rounds.breakSec),
      })
    : format.duration(durationSec);
}

/** "Ends at 07:30". The text for rounds names the last round, because the digits beside it count one phase. */
export function formatEndTime(
  t: TFunction,
  format: Format,
  { rounds }: Timer,
  endTime: TimeOfDay,
): string {
  return t(rounds ? "timers.rounds.endsAt" : "timers.endsAt", {
    time: format.time(endTime),
  });
}

/** "Round 2 of 4", or "Break after round 2 of 4". */
export function formatRound(
  t: TFunction,
  { kind, round, count }: Phase,
): string {
  return t(`timers.rounds.now.${kind}`, { round, total: count });
}
