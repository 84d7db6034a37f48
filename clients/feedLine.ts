import { feed, PushMessage } from "@social-clock/contract";

import { readJson } from "./readJson";

/** What the WebSockets of React Native, browsers and `ws` have in common. */
export type SocketClass = new (url: string) => {
  addEventListener(type: "open" | "error", listener: () => void): void;
  addEventListener(
    type: "message",
    listener: (event: { data?: unknown }) => void,
  ): void;
  addEventListener(
    type: "close",
    listener: (event: { code?: number }) => void,
  ): void;
  send(text: string): void;
  close(): void;
};

export const replyTimeoutMs = 8000;

export interface FeedLine {
  token: string;
  /** Asks for a sign of life now. */
  probe(): void;
  hangUp(): void;
}

interface Listeners {
  onMessage(message: PushMessage): void;
  /** Called at most once, and never after `hangUp`. */
  onLost(closeCode?: number): void;
}

/** One connection to the feed. A dead network closes no socket, so it keeps its own heartbeat. */
export function openFeedLine(
  socket: InstanceType<SocketClass>,
  token: string,
  { onMessage, onLost }: Listeners,
): FeedLine {
  let state: "waiting" | "resting" | "over" = "waiting";
  let timer = setTimeout(() => lose(), replyTimeoutMs);

  function hangUp() {
    state = "over";
    clearTimeout(timer);
    socket.close();
  }

  function lose(closeCode?: number) {
    if (state === "over") return;
    hangUp();
    onLost(closeCode);
  }

  function probe() {
    if (state !== "resting") return;
    state = "waiting";
    clearTimeout(timer);
    timer = setTimeout(() => lose(), replyTimeoutMs);
    socket.send(feed.ping);
  }

  socket.addEventListener("open", () => {
    // React Native's close() does not stop a socket that is still connecting.
    if (state === "over") socket.close();
    else socket.send(token);
  });
  socket.addEventListener("message", ({ data }) => {
    if (state === "over") return;
    // Messages never put off the next ping: the server drops a phone that says nothing.
    if (state === "waiting") {
      state = "resting";
      clearTimeout(timer);
      timer = setTimeout(probe, feed.heartbeatMs);
    }
    const message = readJson(PushMessage, data);
    if (message) onMessage(message);
  });
  socket.addEventListener("error", () => lose());
  socket.addEventListener("close", ({ code }) => lose(code));

  return { token, probe, hangUp };
}
