import { type Receipt, Refusal } from "@social-clock/contract";

const prefix = "local-purchase:";

export function localReceipt(accountId: string): Receipt {
  return { store: "google", proof: prefix + encodeURIComponent(accountId) };
}

export async function checkLocalReceipt(receipt: Receipt) {
  return { transactionId: localTransactionId(receipt) };
}

export function localTransactionId({ proof }: Receipt): string {
  if (proof.startsWith(prefix)) return proof;
  throw new Refusal("receipt_refused", "The store does not know this purchase");
}
