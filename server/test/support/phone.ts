import { once } from "node:events";

import { emptyTables, feed, PushMessage } from "@social-clock/contract";
import * as v from "valibot";
import { WebSocket } from "ws";

import { waitUntil } from "./server.ts";

/** What a phone would know from syncing as `person`. */
function createReplica(person) {
  const groups = {};
  let epoch = "";
  async function sync(via = person) {
    const revisions = Object.fromEntries(
      Object.keys(groups).map((id) => [id, groups[id].revision]),
    );
    const reply = await via.call("sync", { cursor: { epoch, revisions } });
    epoch = reply.epoch;
    for (const id of Object.keys(groups)) {
      if (!reply.groupIds.includes(id)) delete groups[id];
    }
    for (const { group, revision, full, rows, removed } of reply.changes) {
      const state = {
        ...(full ? emptyTables() : groups[group.id]),
        group,
        revision,
      };
      for (const name of Object.keys(rows)) {
        for (const row of rows[name]) state[name][row.id] = row;
      }
      for (const { collection, id } of removed) delete state[collection][id];
      groups[group.id] = state;
    }
    return reply;
  }
  return { groups, sync };
}

export async function syncedReplicaOf(person) {
  const replica = createReplica(person);
  await replica.sync();
  return replica;
}

export async function connect(url) {
  const socket = new WebSocket(url + feed.path);
  const line = {
    socket,
    heard: [],
    closeCode: 0,
    closed: () => waitUntil(() => line.closeCode),
  };
  socket.on("message", (data) => {
    const text = String(data);
    line.heard.push(
      text === feed.pong
        ? { type: text }
        : v.parse(PushMessage, JSON.parse(text)),
    );
  });
  socket.on("close", (code) => {
    line.closeCode = code;
  });
  await once(socket, "open");
  return line;
}

/** A signed-in socket, past its first "sync". `next` takes messages off `heard`, up to one of a type. */
export async function listenAs({ url, token }) {
  const line = await connect(url);
  const next = (type) =>
    waitUntil(() =>
      line.heard
        .splice(0, line.heard.findIndex((message) => message.type === type) + 1)
        .at(-1),
    );
  line.socket.send(token);
  await next("sync");
  return Object.assign(line, { next });
}
