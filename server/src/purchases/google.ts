import { createHash } from "node:crypto";

import {
  androidpublisher,
  auth,
  type GlobalOptions,
} from "@googleapis/androidpublisher";
import { Refusal, supporterProductId } from "@social-clock/contract";

import type { ReceiptChecker } from "../context.ts";
import { appId, receiptRefused, storeUnavailable } from "./verdicts.ts";

const purchaseStates = { bought: 0, pending: 2 };
/** Any other failure, such as a 401 for our own key, says nothing of the purchase. */
const unknownTokenStatuses = [400, 404, 410];

export function serviceAccount(email: string, key: string): GlobalOptions {
  const scopes = "https://www.googleapis.com/auth/androidpublisher";
  return { auth: new auth.JWT({ email, key, scopes }) };
}

export function createGoogleChecker(options: GlobalOptions): ReceiptChecker {
  const { products } = androidpublisher({
    version: "v3",
    timeout: 8000,
    retry: false,
    ...options,
  }).purchases;

  return async ({ proof: token }) => {
    const purchase = {
      packageName: appId,
      productId: supporterProductId,
      token,
    };
    const { data } = await products
      .get(purchase)
      .catch(({ status = 0 }: { status?: number }) => {
        throw unknownTokenStatuses.includes(status)
          ? receiptRefused("Google Play does not know this purchase")
          : storeUnavailable(`Google Play answered ${status || "nothing"}`);
      });
    if (data.purchaseState === purchaseStates.pending)
      throw new Refusal("purchase_pending", "This purchase is not paid yet");
    if (data.purchaseState !== purchaseStates.bought)
      throw receiptRefused("This purchase was cancelled");
    if (data.productId && data.productId !== supporterProductId)
      throw receiptRefused("This purchase is of another product");
    // A purchase made with a promo code has no order id, but each has its own token.
    return { transactionId: createHash("sha256").update(token).digest("hex") };
  };
}
