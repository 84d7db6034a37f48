import { Platform } from "react-native";

import { resetStore, store } from "./nativeStore";

// The library looks for its native module as it loads, so it must load after that is in place.
const { createStoreBilling } = require("../../../../clients/storeBilling");

describe.each([
  ["android", "google"],
  ["ios", "apple"],
])("billing on %s", (os, storeName) => {
  const receipt = { store: storeName, proof: "proof" };
  const paid = { outcome: "paid", receipt };
  let billing;

  beforeEach(() => {
    jest.replaceProperty(Platform, "OS", os);
    // The library logs each failure that it passes on.
    jest.spyOn(console, "error").mockImplementation();
    resetStore();
    billing = createStoreBilling();
  });
  afterEach(() => jest.restoreAllMocks());

  test("an unreachable store rejects, and does not spoil a later purchase", async () => {
    store.online = false;
    for (const call of Object.values(billing))
      await expect(call(receipt)).rejects.toMatchObject({
        code: "init-connection",
      });
    store.online = true;
    expect(await billing.purchase()).toEqual(paid);
  });

  test("the price is as the store prints it", async () => {
    expect(await billing.price()).toBe("4,99 €");
  });

  test("a purchase stays unfinished until the app finishes it", async () => {
    expect(await billing.isSupporter()).toBe(false);
    expect(await billing.purchase()).toEqual(paid);
    expect(await billing.unfinished()).toEqual(receipt);
    await createStoreBilling().finish(receipt);
    expect(await billing.unfinished()).toBeNull();
    expect(await billing.isSupporter()).toBe(true);
  });

  test.each([
    ["user-cancelled", "cancelled"],
    ["deferred-payment", "pending"],
    ["pending", "pending"],
  ])("%s gives nothing", async (next, outcome) => {
    store.next = next;
    expect(await billing.purchase()).toEqual({ outcome });
    expect(await billing.isSupporter()).toBe(false);
    expect(await billing.unfinished()).toBeNull();
  });

  test("a purchase that went through while the app was closed is found", async () => {
    store.state = "purchased";
    expect(await billing.unfinished()).toEqual(receipt);
  });

  test("a purchase that fails rejects", async () => {
    store.next = "network-error";
    await expect(billing.purchase()).rejects.toMatchObject({
      code: "network-error",
    });
  });

  test("restoring, or buying again, gives the purchase that is owned at no charge", async () => {
    expect(await billing.restore()).toEqual({ outcome: "none" });
    Object.assign(store, { state: "purchased", finished: true });
    expect(await billing.restore()).toEqual(paid);
    expect(await billing.purchase()).toEqual(paid);
    expect(store.charges).toBe(0);
  });

  test("closing Apple's sign-in cancels a restore, which on Android asks nothing", async () => {
    store.next = "user-cancelled";
    expect(await billing.restore()).toEqual({
      outcome: os === "ios" ? "cancelled" : "none",
    });
  });
});
