import { randomInt } from "node:crypto";

import {
  makeInviteCode,
  parseInvitation,
  Refusal,
} from "@social-clock/contract";
import { sql } from "kysely";

import type { Database } from "../database/tables.ts";
import { authenticate, type Call } from "../http/call.ts";
import { RateLimited, rateWindowMs } from "../http/rateLimits.ts";
import { digest } from "../profiles/secrets.ts";

function groupWithCode(db: Database, code: string) {
  return db
    .selectFrom("groups")
    .select(["id", "name", "invite_code"])
    .where("invite_code", "=", code)
    .executeTakeFirst();
}

export async function unusedCode(db: Database): Promise<string> {
  const code = makeInviteCode((below) => randomInt(below));
  return (await groupWithCode(db, code)) ? unusedCode(db) : code;
}

export function unknownCode(): never {
  throw new Refusal("unknown_code", "No group has this code.", "code");
}

/** Past the limit a right code is refused like a wrong one, or guessing could simply go on. */
async function countGuess(
  { context, now }: Call,
  guesser: string,
  most: number,
  wrong: boolean,
) {
  const key = digest(guesser);
  const query = wrong
    ? sql<{ earlier: number; resets_at: number }>`
        insert into code_guesses as held values (${key}, 1, ${now + rateWindowMs})
        on conflict (guesser_hash) do update set
          count = case when held.resets_at > ${now} then held.count + 1 else 1 end,
          resets_at = case when held.resets_at > ${now} then held.resets_at else excluded.resets_at end
        returning count - 1 as earlier, resets_at`
    : sql<{ earlier: number; resets_at: number }>`
        select count as earlier, resets_at from code_guesses
        where guesser_hash = ${key} and resets_at > ${now}`;
  const [guesses] = (await query.execute(context.db)).rows;
  if (guesses && guesses.earlier >= most) {
    throw new RateLimited("wrong codes", guesses.resets_at - now);
  }
}

/** The group that an invitation names. It runs outside the write, whose refusal would undo the count. */
export async function tryInvitation(call: Call, invitation: string) {
  const { db, rateLimits } = call.context;
  const { address } = call;
  const { profileId } = await authenticate(call);
  const code = parseInvitation(invitation);
  const group = code ? await groupWithCode(db, code) : undefined;
  // The profile first, so that one guesser cannot use up their neighbours' allowance.
  await countGuess(call, profileId, rateLimits.wrongCodesPerProfile, !group);
  await countGuess(call, address, rateLimits.wrongCodesPerAddress, !group);
  return group;
}
