import {
  Duration,
  Rounds,
  roundsSeconds,
  type TimerFields,
  TimerPreset,
} from "@social-clock/contract";
import * as v from "valibot";

export const durationUnits = ["hours", "minutes", "seconds"] as const;

export const keypadDigitCount = 6;

/** A duration as entered. A part may be empty or exceed its unit, such as 90 minutes. */
const DurationInput = v.object(v.entriesFromList(durationUnits, v.string()));
type DurationInput = v.InferOutput<typeof DurationInput>;

/** Returns seconds, or NaN if a part is not an integer. NFKC converts full-width digits. */
export function parseDuration(input: DurationInput): number {
  return durationUnits.reduce((total, unit) => {
    const text = input[unit].normalize("NFKC").trim();
    return total * 60 + (/^\d*$/.test(text) ? Number(text) : NaN);
  }, 0);
}

function splitDuration(seconds: number): DurationInput {
  const formatPart = (value: number) => String(Math.floor(value) || "");
  return {
    hours: formatPart(seconds / 3600),
    minutes: formatPart((seconds / 60) % 60),
    seconds: formatPart(seconds % 60),
  };
}

/** Right-aligns `digits` as HHMMSS: "130" is 1 minute 30 seconds. */
export function splitKeypadDigits(digits: string): DurationInput {
  const padded = digits.padStart(keypadDigitCount, "0");
  return {
    hours: padded.slice(0, 2),
    minutes: padded.slice(2, 4),
    seconds: padded.slice(4),
  };
}

export type DurationError =
  "notWhole" | "tooShort" | "tooLong" | "roundsTooLong";

export function validateDuration(seconds: number): DurationError | null {
  if (v.safeParse(Duration, seconds).success) return null;
  if (Number.isNaN(seconds)) return "notWhole";
  return seconds <= 0 ? "tooShort" : "tooLong";
}

const TimerFormValues = v.object({
  ...v.pick(TimerPreset, ["label", "soundId", "vibrate", "groupId"]).entries,
  inRounds: v.boolean(),
  /** The total duration or, if `inRounds`, the duration of one work phase. */
  work: DurationInput,
  rest: DurationInput,
  count: Rounds.entries.count,
});
export type TimerFormValues = v.InferInput<typeof TimerFormValues>;

type DurationFieldName = "work" | "rest" | "count";

export function parseRounds({
  work,
  rest,
  count,
}: Pick<TimerFormValues, DurationFieldName>): Rounds {
  return { workSec: parseDuration(work), breakSec: parseDuration(rest), count };
}

/** The message of each duration issue is a `DurationError`. */
export const TimerForm = v.pipe(
  TimerFormValues,
  v.rawCheck(({ dataset, addIssue }) => {
    if (!dataset.typed) return;
    const input = dataset.value;
    const rounds = parseRounds(input);

    function reportError(key: DurationFieldName, message: DurationError) {
      addIssue({
        message,
        path: [
          { type: "object", origin: "value", input, key, value: input[key] },
        ],
      });
    }

    const workError = validateDuration(rounds.workSec);
    if (workError) reportError("work", workError);
    if (!input.inRounds) return;
    const breakError = validateDuration(rounds.breakSec);
    if (breakError) reportError("rest", breakError);
    if (!workError && !breakError && validateDuration(roundsSeconds(rounds)))
      reportError("count", "roundsTooLong");
  }),
  v.transform(({ inRounds, work, rest, count, ...fields }) => {
    const rounds = inRounds ? parseRounds({ work, rest, count }) : null;
    return {
      ...fields,
      rounds,
      durationSec: rounds ? roundsSeconds(rounds) : parseDuration(work),
    };
  }),
);
export type ParsedTimer = v.InferOutput<typeof TimerForm>;

export function createFormValues(
  timer: TimerFields & Pick<TimerPreset, "groupId">,
): TimerFormValues {
  const { label, soundId, vibrate, groupId, rounds, durationSec } = timer;
  return {
    label,
    soundId,
    vibrate,
    groupId,
    inRounds: rounds !== null,
    work: splitDuration(rounds?.workSec ?? durationSec),
    rest: splitDuration(rounds?.breakSec ?? 300),
    count: rounds?.count ?? 4,
  };
}
