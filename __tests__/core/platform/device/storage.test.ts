import { randomUUID } from "node:crypto";

import { services } from "./support/adapters";
import { native } from "./support/android";

const { storage, keystore } = services;
const keychain = native.RNKeychainManager;
const credentials = {
  profileId: randomUUID(),
  deviceId: randomUUID(),
  recoverySecret: "ab".repeat(32),
  token: null,
};

test("rows are written in one batch, read back and removed", async () => {
  await storage.write({ a: "1", b: "", c: "3" });
  await storage.remove(["c"]);
  expect(native.RNAsyncStorage.setValues).toHaveBeenCalledTimes(1);
  expect(await storage.readAll()).toEqual({ a: "1", b: "" });
});

test("credentials are readable on a locked phone, and stay on it", async () => {
  expect(await keystore.read()).toBeNull();
  await keystore.write(credentials);
  expect(await keystore.read()).toEqual(credentials);
  expect(keychain.setGenericPasswordForOptions.mock.lastCall[0]).toMatchObject({
    accessible: "AccessibleAfterFirstUnlockThisDeviceOnly",
    storage: "KeystoreAESGCM_NoAuth",
  });
});

test("a failed read is never taken for an empty store", async () => {
  native.RNAsyncStorage.getValues.mockRejectedValueOnce(new Error("locked"));
  keychain.getGenericPasswordForOptions.mockRejectedValueOnce(
    new Error("locked"),
  );
  await expect(storage.readAll()).rejects.toThrow("locked");
  await expect(keystore.read()).rejects.toThrow("locked");
});

test("a refused write of credentials rejects", async () => {
  keychain.setGenericPasswordForOptions.mockResolvedValueOnce(false);
  await expect(keystore.write(credentials)).rejects.toThrow("refused");
});
