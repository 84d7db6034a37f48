import * as v from "valibot";

export const Stopwatch = v.object({
  /** On the steady clock; null while stopped. */
  startedAt: v.nullable(v.number()),
  accumulatedMs: v.number(),
  /** The total at the end of each lap, oldest first. */
  laps: v.array(v.number()),
});
export type Stopwatch = v.InferOutput<typeof Stopwatch>;

export const clearedStopwatch: Stopwatch = {
  startedAt: null,
  accumulatedMs: 0,
  laps: [],
};
