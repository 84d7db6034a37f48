import * as v from "valibot";

/** The ringing core's memory. */
export const Ledger = v.object({});
export type Ledger = v.InferOutput<typeof Ledger>;

export const emptyLedger: Ledger = {};
