import { type Receipt, Refusal } from "@social-clock/contract";

import type { Database } from "./database/tables.ts";
import { type BatchSaver, createBatchSaver } from "./groups/batchSaver.ts";
import type { RateLimits } from "./http/rateLimits.ts";
import { createSummaryLoader, type SummaryLoader } from "./sync/summary.ts";

/** Asks the store about a receipt, and throws a `Refusal` unless it is paid for. */
export type ReceiptChecker = (
  receipt: Receipt,
) => Promise<{ transactionId: string }>;

export const refuseReceipts: ReceiptChecker = async () => {
  throw new Refusal(
    "receipt_refused",
    "This server is not set up to check purchases.",
  );
};

/** What every handler works with. */
export interface Context {
  db: Database;
  loadSummary: SummaryLoader;
  saveInBatch: BatchSaver;
  /** The source of every instant that is stored or sent. */
  now: () => number;
  checkReceipt: ReceiptChecker;
  rateLimits: RateLimits;
}

export function createContext(
  db: Database,
  {
    now,
    checkReceipt,
    rateLimits,
  }: Pick<Context, "now" | "checkReceipt" | "rateLimits">,
): Context {
  return {
    db,
    loadSummary: createSummaryLoader(db),
    saveInBatch: createBatchSaver(db),
    now: () => Math.floor(now()),
    checkReceipt,
    rateLimits,
  };
}
