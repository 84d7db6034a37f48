import { setTimeout as sleep } from "node:timers/promises";

import { feed } from "@social-clock/contract";
import type { FastifyInstance } from "fastify";
import { type RawData, type WebSocket, WebSocketServer } from "ws";

import type { Database } from "../database/tables.ts";
import { createHub, FeedSocket } from "./hub.ts";
import { listen } from "./listener.ts";

const sweepMs = 5000;
const tokenWaitMs = 10_000;
const longestSilenceMs = 3 * feed.heartbeatMs;
const closeTimeoutMs = 1000;
const restartCloseCode = 1012;

export interface FeedStatus {
  connected(): boolean;
  socketCount(): number;
}

export async function serveFeed(
  app: FastifyInstance,
  db: Database,
  databaseUrl: string,
): Promise<FeedStatus> {
  const hub = createHub(db);
  const listener = await listen(databaseUrl, hub, app.log);
  const server = new WebSocketServer({
    noServer: true,
    path: feed.path,
    maxPayload: 1024,
    WebSocket: FeedSocket,
  });

  function onMessage(this: WebSocket, data: RawData) {
    const socket = this as FeedSocket;
    const text = data.toString();
    socket.silentMs = 0;
    if (!socket.session) hub.signIn(socket, text);
    else if (text === feed.ping) socket.push(feed.pong);
  }
  function onClose(this: WebSocket) {
    hub.remove(this as FeedSocket);
  }
  app.server.on("upgrade", (request, stream, head) => {
    server.handleUpgrade(request, stream, head, (socket) => {
      socket.on("message", onMessage);
      socket.on("close", onClose);
      socket.on("error", socket.terminate);
    });
  });

  const sweep = setInterval(() => {
    for (const socket of server.clients) {
      socket.silentMs += sweepMs;
      const allowed = socket.session ? longestSilenceMs : tokenWaitMs;
      if (socket.silentMs > allowed) socket.terminate();
    }
  }, sweepMs);

  app.addHook("preClose", async () => {
    clearInterval(sweep);
    server.close();
    server.clients.forEach((socket) => socket.close(restartCloseCode));
    // An unreachable client never completes the closing handshake.
    sleep(closeTimeoutMs, undefined, { ref: false }).then(() =>
      server.clients.forEach((socket) => socket.terminate()),
    );
    await listener.close();
  });

  return {
    connected: () => listener.connected,
    socketCount: () => server.clients.size,
  };
}
