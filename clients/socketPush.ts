import { feed, type PushMessage } from "@social-clock/contract";

import type { PushChannel } from "../src/core/platform/backend";
import type { Keystore } from "../src/core/platform/services";
import { type FeedLine, openFeedLine, type SocketClass } from "./feedLine";

const firstWaitMs = 500;
const longestWaitMs = 30_000;

export function createSocketPush(
  baseUrl: string,
  keystore: Pick<Keystore, "read">,
  options: { WebSocket?: SocketClass } = {},
): PushChannel {
  const url = baseUrl.replace(/^http/, "ws").replace(/\/$/, "") + feed.path;
  const handlers = new Set<(message: PushMessage) => void>();
  let registered = false;
  let line: FeedLine | undefined;
  let failures = 0;
  let redial: ReturnType<typeof setTimeout> | undefined;

  function tell(message: PushMessage) {
    handlers.forEach((handler) => handler(message));
  }

  function hangUp() {
    clearTimeout(redial);
    line?.hangUp();
    line = undefined;
  }

  /** Jitter keeps the phones that one restart dropped from all coming back together. */
  function dialLater() {
    hangUp();
    const waitMs = Math.min(firstWaitMs * 2 ** failures++, longestWaitMs);
    redial = setTimeout(dial, waitMs * (1 - Math.random() / 2));
  }

  function connect(token: string) {
    hangUp();
    const Socket: SocketClass = options.WebSocket ?? WebSocket;
    line = openFeedLine(new Socket(url), token, {
      onMessage(message) {
        failures = 0;
        tell(message);
      },
      onLost(closeCode) {
        dialLater();
        // A sync meets the same refusal, and renews the token.
        if (closeCode === feed.unauthorizedCloseCode) tell({ type: "sync" });
      },
    });
  }

  async function dial() {
    const credentials = await keystore.read().catch(() => null);
    if (registered) {
      const token = credentials?.token;
      if (token && token !== line?.token) connect(token);
      else if (line) line.probe();
      else dialLater();
    }
    return credentials;
  }

  return {
    async register() {
      registered = true;
      const credentials = await dial();
      if (!credentials) throw new Error("The keystore gave no profile");
      return credentials.deviceId;
    },
    onMessage(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    async unregister() {
      registered = false;
      failures = 0;
      hangUp();
    },
  };
}
