import * as v from "valibot";

/** Ties the steady clock to the phone's two clocks and to the server's. */
export const ClockAnchor = v.object({
  bootId: v.nullable(v.string()),
  steadyAtBoot: v.number(),
  /** Steady minus wall. */
  steadyLead: v.number(),
  /** Server minus steady. */
  serverLead: v.number(),
});
export type ClockAnchor = v.InferOutput<typeof ClockAnchor>;

export const unanchored: ClockAnchor = {
  bootId: null,
  steadyAtBoot: 0,
  steadyLead: 0,
  serverLead: 0,
};
