import { Refusal } from "@social-clock/contract";

import {
  isSupporter,
  unlock,
} from "../../../src/features/profile/services/purchase";
import {
  createScene,
  failEvery,
  setOffline,
  stateOf,
} from "../../core/sync/scene";
import { snapshotDevice } from "./support";

const isUnlocked = (phone) => isSupporter(stateOf(phone));

async function createFixture() {
  const scene = createScene();
  const phone = await scene.openPhone();
  return { scene, phone, account: phone.data.storeAccount };
}

describe("a purchase", () => {
  it("unlocks uploads and is finished with the store", async () => {
    const { phone, account } = await createFixture();
    expect(await unlock(phone.core, "purchase")).toBe("unlocked");
    expect(isUnlocked(phone)).toBe(true);
    expect(account.finished).toBe(true);
  });

  it.each(["cancelled", "pending"])(
    "changes nothing when it is %s",
    async (outcome) => {
      const { scene, phone, account } = await createFixture();
      const snapshot = snapshotDevice(phone);
      account.next = outcome;
      expect(await unlock(phone.core, "purchase")).toBe(outcome);
      await scene.time.settle();
      expect(snapshotDevice(phone)).toBe(snapshot);
      expect(phone.sent("recordPurchase")).toEqual([]);
    },
  );

  it("reports an unreachable store", async () => {
    const { phone, account } = await createFixture();
    account.next = "unreachable";
    await expect(unlock(phone.core, "purchase")).rejects.toThrow(
      "The store can't be reached",
    );
  });

  it("is recorded at the next launch after a pending payment completes", async () => {
    const { scene, phone, account } = await createFixture();
    account.next = "pending";
    await unlock(phone.core, "purchase");
    account.owned = true;
    await scene.restart(phone);
    expect(isUnlocked(phone)).toBe(true);
  });

  it("is not looked up in the store during a background fetch", async () => {
    const { phone } = await createFixture();
    await phone.core.handle({ type: "background" });
    const getUnfinished = jest.spyOn(phone.core.services.billing, "unfinished");
    await phone.core.handle({ type: "backgroundFetch" });
    expect(getUnfinished).not.toHaveBeenCalled();
    await phone.core.handle({ type: "foreground" });
    expect(getUnfinished).toHaveBeenCalledTimes(1);
  });

  it("is recorded, and only then finished, once the server is reachable again", async () => {
    const { scene, phone, account } = await createFixture();
    scene.backend.switches.unreachable = true;
    expect(await unlock(phone.core, "purchase")).toBe("later");
    await scene.time.advance(60_000);
    expect([isUnlocked(phone), account.finished]).toEqual([false, false]);
    scene.backend.switches.unreachable = false;
    await scene.time.advance(5 * 60_000);
    expect([isUnlocked(phone), account.finished]).toEqual([true, true]);
  });

  it("is recorded from the stored receipt after a restart without the store", async () => {
    const { scene, phone, account } = await createFixture();
    await setOffline(phone);
    await unlock(phone.core, "purchase");
    await scene.time.settle();
    account.next = "unreachable";
    await scene.restart(phone);
    await setOffline(phone, false);
    expect(isUnlocked(phone)).toBe(true);
  });

  it("is finished at the next launch if the store call failed", async () => {
    const { scene, phone, account } = await createFixture();
    failEvery(phone, "billing.finish");
    await unlock(phone.core, "purchase");
    await scene.time.settle();
    expect(account.finished).toBe(false);
    phone.app.fault = undefined;
    await scene.restart(phone);
    expect(account.finished).toBe(true);
  });

  it("unlocks nothing when the server refuses the receipt", async () => {
    const { phone } = await createFixture();
    const refusal = new Refusal("receipt_refused", "Unknown receipt");
    phone.wire.tamper.recordPurchase = () => Promise.reject(refusal);
    await expect(unlock(phone.core, "purchase")).rejects.toMatchObject({
      code: "receipt_refused",
    });
    expect(stateOf(phone).profile).toMatchObject({
      supporter: false,
      pendingReceipt: null,
    });
  });
});

describe("restore", () => {
  it("finds nothing on a store account without the purchase", async () => {
    const { phone } = await createFixture();
    expect(await unlock(phone.core, "restore")).toBe("none");
  });

  it("moves the purchase from the earlier profile to this one", async () => {
    const { scene, phone, account } = await createFixture();
    await unlock(phone.core, "purchase");
    const newPhone = await scene.openPhone({ storeAccount: account });
    expect([phone, newPhone].map(isUnlocked)).toEqual([true, false]);
    await unlock(newPhone.core, "restore");
    await scene.restart(phone);
    expect([phone, newPhone].map(isUnlocked)).toEqual([false, true]);
  });
});
