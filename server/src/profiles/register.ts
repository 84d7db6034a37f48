import { randomUUID, timingSafeEqual } from "node:crypto";

import {
  limits,
  Refusal,
  reportRenewalMs,
  type RouteRequest,
} from "@social-clock/contract";

import type { Database } from "../database/tables.ts";
import { closeSockets } from "../feed/notices.ts";
import type { Write } from "../groups/groupEdit.ts";
import { saveEdits } from "../groups/saveEdits.ts";
import type { Handler } from "../http/handler.ts";
import { forgetDevice } from "./devices.ts";
import { digest, newToken } from "./secrets.ts";

/** Creates the profile or checks its secret, and locks it. */
async function claimProfile(
  db: Database,
  input: RouteRequest<"register">,
  now: number,
) {
  const { id, displayName } = input;
  const secretHash = digest(input.recoverySecret);
  const profile = await db
    .insertInto("profiles")
    .values({
      id,
      secret_hash: secretHash,
      display_name: displayName,
      created_at: now,
    })
    .onConflict((conflict) =>
      conflict
        .column("id")
        .doUpdateSet((held) => ({
          created_at: held.ref("profiles.created_at"),
        })),
    )
    .returning(["secret_hash", "display_name"])
    .executeTakeFirstOrThrow();
  // After the lock, so that a deletion which held it is seen.
  const deleted = await db
    .selectFrom("deleted_profiles")
    .selectAll()
    .where("id_hash", "=", digest(id))
    .executeTakeFirst();
  if (deleted)
    throw new Refusal("profile_deleted", "This profile was deleted.");
  if (!timingSafeEqual(profile.secret_hash, secretHash)) {
    throw new Refusal(
      "wrong_secret",
      "That is not this profile's recovery secret.",
    );
  }
  return profile;
}

export const register: Handler<"register"> = (input, { context, now }) =>
  context.db.transaction().execute(async (db) => {
    const { id: profileId, deviceId = randomUUID(), deviceZone: zone } = input;
    const { display_name: displayName } = await claimProfile(db, input, now);
    const caller = { profileId, deviceId, displayName, zone };
    const write: Write = { db, now, caller, edits: [] };

    const devices = await db
      .selectFrom("devices")
      .select(["id", "token_hash"])
      .where("profile_id", "=", profileId)
      .orderBy("seen_at")
      .orderBy("serial")
      .execute();
    const known = devices.find(({ id }) => id === deviceId);
    if (known) await closeSockets(db, profileId, [known]);
    else if (devices[0] && devices.length >= limits.devicesPerProfile) {
      await forgetDevice(write, devices[0].id);
      await saveEdits(write);
    }

    const token = newToken();
    const session = { token_hash: digest(token), zone, seen_at: now };
    await db
      .insertInto("devices")
      .values({
        profile_id: profileId,
        id: deviceId,
        renew_at: now + reportRenewalMs,
        ...session,
      })
      .onConflict((conflict) =>
        conflict.columns(["profile_id", "id"]).doUpdateSet(session),
      )
      .execute();
    return { token };
  });
