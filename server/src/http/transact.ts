import { Refusal } from "@social-clock/contract";
import { sql } from "kysely";

import type { Database } from "../database/tables.ts";
import type { Write } from "../groups/groupEdit.ts";
import { saveEdits } from "../groups/saveEdits.ts";
import { digest } from "../profiles/secrets.ts";
import { type Call, callerQuery, unauthorized } from "./call.ts";
import type { Caller } from "./caller.ts";

export function getKeyHash({ idempotencyKey }: Call): Buffer | null {
  return idempotencyKey ? digest(idempotencyKey) : null;
}

/** Selects the caller, and locks their profile against other writes and their token against replacement. */
export function buildCallerLock(call: Call) {
  return sql`${callerQuery(call)} for no key update of p for key share of d`;
}

/** Checks the token, locks the profile and claims the key, in one round trip. */
async function begin(db: Database, call: Call, keyHash: Buffer | null) {
  const { rows } = await sql<Caller & { claimed: boolean }>`
    with caller as (${buildCallerLock(call)}),
    claim as (
      insert into idempotency_keys (profile_id, key_hash, route, created_at)
      select "profileId", ${keyHash}::bytea, ${call.route}::text, ${call.now}::bigint
      from caller where ${keyHash !== null}
      on conflict do nothing returning 1
    )
    select *, exists (select from claim) as claimed from caller`.execute(db);
  return rows[0] ?? unauthorized();
}

async function firstReply(
  { db, caller }: Write,
  route: string,
  keyHash: Buffer,
): Promise<unknown> {
  const first = await db
    .selectFrom("idempotency_keys")
    .select(["route", "reply"])
    .where("profile_id", "=", caller.profileId)
    .where("key_hash", "=", keyHash)
    .executeTakeFirst();
  if (!first)
    throw new Refusal("unavailable", "The key just expired. Try again.");
  if (first.route !== route) {
    const field = "Idempotency-Key";
    throw new Refusal("invalid", `${field}: was used on another route`, field);
  }
  return first.reply;
}

/**
 * Runs a write in one transaction, once per idempotency key, and saves the groups that it opened.
 * Every write locks its own profile first, then groups in the order of their ids, so none deadlock.
 */
export function transact<Output>(
  call: Call,
  run: (write: Write) => Promise<Output>,
): Promise<Output> {
  const keyHash = getKeyHash(call);
  return call.context.db.transaction().execute(async (db) => {
    const caller = await begin(db, call, keyHash);
    const write: Write = { db, now: call.now, caller, edits: [] };
    if (keyHash && !caller.claimed) {
      return (await firstReply(write, call.route, keyHash)) as Output;
    }

    const output = await run(write);
    const groupId = write.edits.find((edit) => !edit.deleted)?.group.id ?? null;
    const keepReply = keyHash
      ? sql`update idempotency_keys set reply = ${JSON.stringify(output)}, group_id = ${groupId}
          where profile_id = ${caller.profileId} and key_hash = ${keyHash}`
      : undefined;
    await saveEdits(write, keepReply);
    return output;
  });
}
