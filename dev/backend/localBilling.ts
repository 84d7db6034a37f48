import type { Billing } from "../../src/core/platform/backend";
import { localReceipt } from "./localReceipts";

export interface StoreAccount {
  id: string;
  /** Set it by hand to let a pending purchase go through. */
  owned: boolean;
  finished: boolean;
  /** How a purchase ends. While it is "unreachable", every call fails. */
  next: "paid" | "cancelled" | "pending" | "unreachable";
}

/** A store that takes no money: it flips the flags of `account`. */
export function createLocalBilling(account: StoreAccount): Billing {
  const receipt = () => localReceipt(account.id);

  function online<T>(reply: () => T): () => Promise<T> {
    return async () => {
      if (account.next === "unreachable")
        throw new Error("The store is unreachable");
      return reply();
    };
  }

  return {
    price: online(() => "€4.99"),
    purchase: online(() => {
      const { owned, next } = account;
      if (!owned && (next === "cancelled" || next === "pending"))
        return { outcome: next };
      account.owned = true;
      return { outcome: "paid", receipt: receipt() };
    }),
    restore: online(() =>
      account.owned
        ? { outcome: "paid", receipt: receipt() }
        : { outcome: "none" },
    ),
    isSupporter: online(() => account.owned),
    unfinished: online(() =>
      account.owned && !account.finished ? receipt() : null,
    ),
    finish: online(() => {
      account.finished = true;
    }),
  };
}
