import { feed, type PushMessage } from "@social-clock/contract";
import type { ClientBase } from "pg";
import { WebSocket } from "ws";

import type { Database } from "../database/tables.ts";
import { digest } from "../profiles/secrets.ts";
import { type Notice, sessionOf } from "./notices.ts";

const mostUnsentBytes = 64 * 1024;
/** Room for each of a profile's devices to reconnect before its old socket is found dead. */
const mostSocketsPerProfile = 30;
const tryAgainCloseCode = 1013;
const syncMessage = JSON.stringify({ type: "sync" } satisfies PushMessage);

/** Its state is a few fields and its listeners are shared, which keeps an idle socket light. */
export class FeedSocket extends WebSocket {
  session: string | undefined;
  profileId: string | undefined;
  silentMs = 0;

  /** A phone that has stopped reading is dropped; it syncs when it comes back. */
  push(text: string | Buffer): void {
    if (this.bufferedAmount > mostUnsentBytes) this.terminate();
    else this.send(text, { binary: false });
  }
}

/** This instance's signed-in sockets, by profile. */
export function createHub(db: Database) {
  const byProfile = new Map<string, FeedSocket[]>();
  const signingIn = new Set<FeedSocket>();
  const socketsOf = (profileId: string) => byProfile.get(profileId) ?? [];

  function remove(socket: FeedSocket): void {
    if (!socket.profileId) return;
    const others = socketsOf(socket.profileId).filter(
      (other) => other !== socket,
    );
    if (others.length > 0) byProfile.set(socket.profileId, others);
    else byProfile.delete(socket.profileId);
  }

  function add(socket: FeedSocket, profileId: string): void {
    const sockets = socketsOf(profileId).concat(socket);
    if (sockets.length > mostSocketsPerProfile) sockets.shift()?.terminate();
    socket.profileId = profileId;
    byProfile.set(profileId, sockets);
    socket.push(syncMessage);
  }

  async function signIn(socket: FeedSocket, token: string): Promise<void> {
    const tokenHash = digest(token);
    socket.session = sessionOf(tokenHash);
    signingIn.add(socket);
    try {
      const device = await db
        .selectFrom("devices")
        .select("profile_id")
        .where("token_hash", "=", tokenHash)
        .executeTakeFirst();
      if (!device) socket.close(feed.unauthorizedCloseCode);
      else if (socket.readyState === socket.OPEN)
        add(socket, device.profile_id);
    } catch {
      socket.close(tryAgainCloseCode);
    } finally {
      signingIn.delete(socket);
    }
  }

  function deliverNotice(notice: Notice): void {
    if ("message" in notice) {
      const text = Buffer.from(JSON.stringify(notice.message));
      for (const profileId of notice.to) {
        for (const socket of socketsOf(profileId)) socket.push(text);
      }
      return;
    }
    for (const socket of [...socketsOf(notice.profileId), ...signingIn]) {
      if (notice.revokedSessions.includes(socket.session ?? "")) {
        socket.close(feed.unauthorizedCloseCode);
      }
    }
  }

  /** A lost notice may have been a change, or a sign-out. */
  async function catchUp(client: ClientBase): Promise<void> {
    const sockets = [...byProfile.values()].flat();
    if (sockets.length === 0) return;
    const { rows } = await client.query<{ token_hash: Buffer }>(
      "select token_hash from devices where profile_id = any ($1)",
      [[...byProfile.keys()]],
    );
    const valid = new Set(rows.map((device) => sessionOf(device.token_hash)));
    for (const socket of sockets) {
      if (valid.has(socket.session ?? "")) socket.push(syncMessage);
      else socket.close(feed.unauthorizedCloseCode);
    }
  }

  return { signIn, remove, deliverNotice, catchUp };
}
