import { Refusal } from "@social-clock/contract";

/** The bundle id on the App Store, and the package name on Google Play. */
export const appId = "app.socialclock";

export function receiptRefused(reason: string): Refusal {
  return new Refusal("receipt_refused", reason, "proof");
}

/** No verdict on the receipt, so the phone keeps it and asks again. */
export function storeUnavailable(reason: string): Refusal {
  return new Refusal("unavailable", reason);
}
