import type { Receipt } from "@social-clock/contract";

import type { Core } from "../../../core/core";
import { ExplainedFailure } from "../../../core/failure";
import { isFinalRefusal } from "../../../core/sync/failures";
import { createLane } from "../../../core/sync/lane";
import type { State } from "../../../models/State";

/** "later": it is paid for, and the server has yet to hear of it. */
export type UnlockOutcome =
  "unlocked" | "later" | "cancelled" | "pending" | "none";

export function isSupporter({ profile }: State): boolean {
  return profile?.supporter ?? false;
}

function keepReceipt({ store }: Core, pendingReceipt: Receipt | null) {
  store.apply(
    ({ profile }) => profile && Object.assign(profile, { pendingReceipt }),
  );
}

/** The store is told last, so it goes on offering a purchase that the server has not recorded. */
async function record(core: Core, receipt: Receipt) {
  try {
    await core.sync.call("recordPurchase", receipt);
  } catch (error) {
    keepReceipt(core, isFinalRefusal(error) ? null : receipt);
    throw error;
  }
  // Google refunds a purchase that is never finished, so the receipt stays until it is.
  await core.services.billing.finish(receipt).then(
    () => keepReceipt(core, null),
    () => keepReceipt(core, receipt),
  );
}

/** Buys the unlock, or moves the one that this store account has to this profile. */
export async function unlock(
  core: Core,
  way: "purchase" | "restore",
): Promise<UnlockOutcome> {
  const result = await core.services.billing[way]().catch(() => {
    throw new ExplainedFailure(core.i18n.t("profile.supporter.storeFailure"));
  });
  if (result.outcome !== "paid") return result.outcome;
  try {
    await record(core, result.receipt);
    return "unlocked";
  } catch (error) {
    if (isFinalRefusal(error)) throw error;
    return "later";
  }
}

/** Records a purchase that was paid for while the server was out of reach, or that went through later. */
export function recordLatePurchases(core: Core): void {
  const { store, services } = core;
  const lane = createLane(core, "purchase", async () => {
    const { profile, live } = store.get();
    if (!profile || !live.online) return;
    // Connecting starts the store's process, which a background fetch would do every 15 minutes.
    if (!profile.pendingReceipt && !live.foreground) return;
    const receipt =
      profile.pendingReceipt ??
      (await services.billing.unfinished().catch(() => null));
    if (!receipt) return;
    await record(core, receipt).catch((error: unknown) => {
      if (!isFinalRefusal(error)) throw error;
    });
  });

  const canSend = ({ profile, live }: State) =>
    Boolean(profile?.pendingReceipt) && live.online;

  core.on(
    ({ type }) =>
      ["foreground", "backgroundFetch"].includes(type) && lane.run(),
  );
  store.subscribe((state, previous) => {
    if (canSend(state) && !canSend(previous)) lane.run();
    else if (state.live.reachable && !previous.live.reachable) lane.resume();
  });
}
