import {
  type Receipt,
  supporterProductId as sku,
} from "@social-clock/contract";
import { Platform } from "react-native";
import {
  ErrorCode,
  type EventSubscription,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  getPendingTransactionsIOS,
  initConnection,
  type Purchase,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
} from "react-native-iap";

import type { Billing, PurchaseResult } from "../src/core/platform/backend";

const isOurs = ({ productId }: Purchase) => productId === sku;

function receiptOf(purchase: Purchase | undefined): Receipt | null {
  const proof =
    purchase?.purchaseState === "purchased" && purchase.purchaseToken;
  const store = Platform.OS === "ios" ? "apple" : "google";
  return proof ? { store, proof } : null;
}

function resultOf(purchase: Purchase | undefined): PurchaseResult {
  const receipt = receiptOf(purchase);
  if (receipt) return { outcome: "paid", receipt };
  return { outcome: purchase ? "pending" : "none" };
}

async function ownedPurchase() {
  return (await getAvailablePurchases()).find(isOurs);
}

async function unfinishedPurchase() {
  if (Platform.OS === "ios")
    return (await getPendingTransactionsIOS()).find(isOurs);
  const owned = await ownedPurchase();
  const finished =
    owned && "isAcknowledgedAndroid" in owned && owned.isAcknowledgedAndroid;
  return finished ? undefined : owned;
}

async function product() {
  const [found] = (await fetchProducts({ skus: [sku], type: "in-app" })) ?? [];
  if (!found) throw new Error(`The store does not sell ${sku}`);
  return found;
}

/** The stores report some ordinary endings as errors. */
async function resultOfError(error: unknown): Promise<PurchaseResult> {
  switch ((error as { code?: ErrorCode }).code) {
    case ErrorCode.UserCancelled:
      return { outcome: "cancelled" };
    case ErrorCode.Pending:
    case ErrorCode.DeferredPayment:
      return { outcome: "pending" };
    case ErrorCode.AlreadyOwned:
    case ErrorCode.DuplicatePurchase:
      return resultOf(await ownedPurchase());
    default:
      throw error;
  }
}

async function buy(): Promise<PurchaseResult> {
  // iOS reports a transaction only once, so buying it again might never be answered.
  const owned = await ownedPurchase();
  if (owned) return resultOf(owned);
  await product();
  const subscriptions: EventSubscription[] = [];
  return new Promise<Purchase>((resolve, reject) => {
    subscriptions.push(
      purchaseUpdatedListener((bought) => isOurs(bought) && resolve(bought)),
      purchaseErrorListener(reject),
    );
    requestPurchase({
      type: "in-app",
      request: { apple: { sku }, google: { skus: [sku] } },
    }).catch(reject);
  })
    .then(resultOf, resultOfError)
    .finally(() => subscriptions.forEach((listener) => listener.remove()));
}

export function createStoreBilling(): Billing {
  let drain: EventSubscription | undefined;

  /** Connecting again is harmless, so every call does, and one failure is not final. */
  async function connected<T>(work: () => Promise<T>): Promise<T> {
    // Errors that nobody hears are kept for the next listener, and would fail a later purchase.
    drain ??= purchaseErrorListener(() => {});
    if (!(await initConnection())) throw new Error("The store is unavailable");
    return work();
  }

  return {
    price: async () => (await connected(product)).displayPrice,
    purchase: () => connected(buy),
    restore: () =>
      connected(restorePurchases)
        .then(ownedPurchase)
        .then(resultOf, resultOfError),
    isSupporter: async () => receiptOf(await connected(ownedPurchase)) !== null,
    unfinished: async () => receiptOf(await connected(unfinishedPurchase)),
    // There is one product, so one purchase. Apple may have signed it anew since the receipt was taken.
    async finish() {
      const purchase = await connected(unfinishedPurchase);
      if (purchase?.purchaseState === "purchased")
        await finishTransaction({ purchase, isConsumable: false });
    },
  };
}
