import { supporterProductId } from "@social-clock/contract";
import { Platform } from "react-native";

/** The store's side of things, which a test sets and reads. */
export const store = {};

export function resetStore() {
  Object.assign(store, {
    online: true,
    state: null,
    finished: false,
    next: "purchased",
    charges: 0,
  });
}

const updateListeners = new Set();
const errorListeners = new Set();
/** As in the library's Kotlin and Swift, an error that nobody hears waits for the next listener. */
const unheardErrors = [];

function report(code) {
  const error = { code, message: code, responseCode: -1 };
  if (errorListeners.size === 0) unheardErrors.push(error);
  errorListeners.forEach((listener) => listener(error));
  return new Error(JSON.stringify(error));
}

const purchases = () =>
  store.state
    ? [
        {
          id: "2000001",
          transactionId: "2000001",
          productId: supporterProductId,
          transactionDate: 1,
          purchaseToken: "proof",
          store: Platform.OS === "ios" ? "apple" : "google",
          purchaseState: store.state,
          quantity: 1,
          isAutoRenewing: false,
          isAcknowledgedAndroid: store.finished,
        },
      ]
    : [];

const nativeModule = {
  async initConnection() {
    if (!store.online) throw report("init-connection");
    return true;
  },
  fetchProducts: async (skus) =>
    skus.map((id) => ({
      id,
      title: "Supporter",
      description: "",
      type: "in-app",
      platform: Platform.OS,
      displayPrice: "4,99 €",
    })),
  getAvailablePurchases: async ({ android }) =>
    android?.type === "subs" ? [] : purchases(),
  getPendingTransactionsIOS: async () => (store.finished ? [] : purchases()),
  async syncIOS() {
    if (store.next === "user-cancelled") throw report(store.next);
    return true;
  },
  async requestPurchase({ apple, google }) {
    expect(apple?.sku ?? google.skus[0]).toBe(supporterProductId);
    // The call returns first, and the result follows as an event.
    setTimeout(() => {
      if (!["purchased", "pending"].includes(store.next))
        return report(store.next);
      store.state = store.next;
      store.charges += 1;
      updateListeners.forEach((listener) => listener(purchases()[0]));
    });
  },
  async finishTransaction({ ios, android }) {
    store.finished =
      ios?.transactionId === "2000001" ||
      (android.purchaseToken === "proof" && !android.isConsumable);
    return true;
  },
  addPurchaseUpdatedListener: (listener) => updateListeners.add(listener).size,
  removePurchaseUpdatedListener: () => updateListeners.clear(),
  addPurchaseErrorListener(listener) {
    errorListeners.add(listener);
    unheardErrors.splice(0).forEach(listener);
  },
  removePurchaseErrorListener: (listener) => errorListeners.delete(listener),
};

// What Nitro's native side puts into the runtime.
globalThis.NitroModulesProxy = {
  version: require("react-native-nitro-modules/package.json").version,
  createHybridObject: () => nativeModule,
  box: (value) => ({ unbox: () => value }),
};
