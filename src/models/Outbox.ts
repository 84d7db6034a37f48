import { routes } from "@social-clock/contract";
import * as v from "valibot";

function write<Name extends keyof typeof routes>(route: Name) {
  return v.object({
    route: v.literal(route),
    input: routes[route].input as (typeof routes)[Name]["input"],
  });
}

/** The calls that queue while offline. Managing a group needs a connection. */
export const Write = v.variant("route", [
  write("putAlarm"),
  write("deleteAlarm"),
  write("putChoice"),
  write("postResponse"),
  write("putPreset"),
  write("deletePreset"),
  write("startCountdown"),
  write("changeCountdown"),
]);
export type Write = v.InferOutput<typeof Write>;

export const OutboxEntry = v.object({
  /** The idempotency key. */
  key: v.string(),
  write: Write,
  /** On the server's clock. */
  queuedAt: v.number(),
  /** On the steady clock: a deletion waits until its Undo has gone. */
  heldUntil: v.optional(v.number()),
  /** It was made on top of the queued edit before it, and falls if that one is refused. */
  follows: v.optional(v.boolean()),
  /** Sent with the input, to identify the base row where `expectedVersion` is ambiguous. */
  precondition: v.optional(
    v.union([
      v.object({ expectedUpdatedAt: v.number() }),
      v.object({ expectedUpdatedBy: v.string() }),
    ]),
  ),
  /** The server has taken it. It stays laid over the groups until a sync brings its result. */
  acknowledged: v.optional(v.boolean()),
});
export type OutboxEntry = v.InferOutput<typeof OutboxEntry>;

/** How long a snackbar, and so its Undo, stays. */
export const undoMs = 6000;
