import type { PushMessage } from "@social-clock/contract";
import { type RawBuilder, sql } from "kysely";

import type { Database } from "../database/tables.ts";

export const channel = "feed";

/**
 * What instances tell each other, when a write commits. A notice names its recipients, so no
 * instance keeps a list of members that could be out of date.
 */
export type Notice =
  | { to: string[]; message: PushMessage }
  | { profileId: string; revokedSessions: string[] };

export function sessionOf(tokenHash: Buffer): string {
  return tokenHash.toString("base64", 0, 12);
}

/** An expression that sends a message to a group's present members. */
export function buildMemberNotification(
  groupId: RawBuilder<unknown>,
  messageJson: RawBuilder<unknown>,
) {
  return sql`pg_notify(${sql.lit(channel)}, json_build_object(
    'to', array(select m.profile_id from memberships m where m.group_id = ${groupId}),
    'message', ${messageJson})::text)`;
}

async function send(db: Database, notice: Notice): Promise<void> {
  await sql`select pg_notify(${channel}, ${JSON.stringify(notice)})`.execute(
    db,
  );
}

export function askToSync(db: Database, profileIds: string[]): Promise<void> {
  return send(db, { to: profileIds, message: { type: "sync" } });
}

export function closeSockets(
  db: Database,
  profileId: string,
  devices: { token_hash: Buffer }[],
): Promise<void> {
  const revokedSessions = devices.map((device) => sessionOf(device.token_hash));
  return send(db, { profileId, revokedSessions });
}
