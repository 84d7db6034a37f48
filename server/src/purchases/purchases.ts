import type { Database } from "../database/tables.ts";
import { askToSync } from "../feed/notices.ts";
import { authenticate } from "../http/call.ts";
import type { Handlers } from "../http/handler.ts";
import { transact } from "../http/transact.ts";

export async function isSupporter(
  db: Database,
  profileId: string,
): Promise<boolean> {
  const purchase = await db
    .selectFrom("purchases")
    .select("store")
    .where("profile_id", "=", profileId)
    .executeTakeFirst();
  return purchase !== undefined;
}

export const purchaseHandlers = {
  async recordPurchase(receipt, call) {
    await authenticate(call);
    // The store may be slow, so no transaction waits for it.
    const { transactionId } = await call.context.checkReceipt(receipt);
    const purchase = { store: receipt.store, transaction_id: transactionId };
    return transact(call, async ({ db, now, caller: { profileId } }) => {
      const former = await db
        .selectFrom("purchases")
        .select("profile_id")
        .where((where) => where.and(purchase))
        .forUpdate()
        .execute();
      const holder = { profile_id: profileId, recorded_at: now };
      await db
        .insertInto("purchases")
        .values({ ...purchase, ...holder })
        .onConflict((held) =>
          held.columns(["store", "transaction_id"]).doUpdateSet(holder),
        )
        .execute();
      const told = new Set([profileId, ...former.map((row) => row.profile_id)]);
      await askToSync(db, [...told]);
      return { supporter: true };
    });
  },
} satisfies Partial<Handlers>;
