import {
  Duration,
  Rounds,
  roundsSeconds,
  type TimerFields,
  TimerPreset,
} from "@social-clock/contract";
import * as v from "valibot";

export const lengthUnits = ["hours", "minutes", "seconds"] as const;

/** A length as it is typed. A part may be empty, or overflow: 90 minutes is fine. */
const Length = v.object(v.entriesFromList(lengthUnits, v.string()));
export type Length = v.InferOutput<typeof Length>;

/** NaN unless each part is a whole number. Japanese keyboards give full-width digits. */
export function secondsOf(length: Length): number {
  return lengthUnits.reduce((total, unit) => {
    const typed = length[unit].normalize("NFKC").trim();
    return total * 60 + (/^\d*$/.test(typed) ? Number(typed) : NaN);
  }, 0);
}

function lengthOf(seconds: number): Length {
  const part = (value: number) => String(Math.floor(value) || "");
  return {
    hours: part(seconds / 3600),
    minutes: part((seconds / 60) % 60),
    seconds: part(seconds % 60),
  };
}

/** A keypad fills from the right: "130" is 1 minute 30. */
export function keyedLength(keys: string): Length {
  const [hours = "", minutes = "", seconds = ""] =
    keys.padStart(6, "0").match(/../g) ?? [];
  return { hours, minutes, seconds };
}

export type LengthFault = "notWhole" | "tooShort" | "tooLong" | "roundsTooLong";

export function lengthFault(seconds: number): LengthFault | null {
  if (v.safeParse(Duration, seconds).success) return null;
  if (Number.isNaN(seconds)) return "notWhole";
  return seconds === 0 ? "tooShort" : "tooLong";
}

const Typed = v.object({
  ...v.pick(TimerPreset, ["label", "soundId", "vibrate", "groupId"]).entries,
  inRounds: v.boolean(),
  /** Of the whole timer or, in rounds, of one round's work. */
  work: Length,
  rest: Length,
  count: Rounds.entries.count,
});
export type TypedTimer = v.InferInput<typeof Typed>;

export function roundsOf({
  work,
  rest,
  count,
}: Pick<TypedTimer, "work" | "rest" | "count">): Rounds {
  return { workSec: secondsOf(work), breakSec: secondsOf(rest), count };
}

/** The message of an issue with a length is a `LengthFault`. */
export const TimerForm = v.pipe(
  Typed,
  v.rawCheck(({ dataset, addIssue }) => {
    if (!dataset.typed) return;
    const input = dataset.value;
    const rounds = roundsOf(input);
    const report = (
      key: "work" | "rest" | "count",
      message: LengthFault | null,
    ) => {
      if (message)
        addIssue({
          message,
          path: [
            { type: "object", origin: "value", input, key, value: input[key] },
          ],
        });
    };
    const workFault = lengthFault(rounds.workSec);
    report("work", workFault);
    if (!input.inRounds) return;
    const restFault = lengthFault(rounds.breakSec);
    report("rest", restFault);
    if (!workFault && !restFault && lengthFault(roundsSeconds(rounds)))
      report("count", "roundsTooLong");
  }),
  v.transform(({ inRounds, work, rest, count, ...fields }) => {
    const rounds = inRounds ? roundsOf({ work, rest, count }) : null;
    return {
      ...fields,
      rounds,
      durationSec: rounds ? roundsSeconds(rounds) : secondsOf(work),
    };
  }),
);
export type ParsedTimer = v.InferOutput<typeof TimerForm>;

export function typedTimer(
  timer: TimerFields & Pick<TimerPreset, "groupId">,
): TypedTimer {
  const { label, soundId, vibrate, groupId, rounds, durationSec } = timer;
  return {
    label,
    soundId,
    vibrate,
    groupId,
    inRounds: rounds !== null,
    work: lengthOf(rounds?.workSec ?? durationSec),
    rest: lengthOf(rounds?.breakSec ?? 300),
    count: rounds?.count ?? 4,
  };
}
