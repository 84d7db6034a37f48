import type { PushMessage } from "@social-clock/contract";

import type { PushChannel } from "../../src/core/platform/backend";
import type { Keystore } from "../../src/core/platform/services";
import { type BackendData, overTheWire } from "./data";

interface Line {
  /** The token that it connected with; null while it is down. */
  token: string | null;
  hear(message: PushMessage): void;
  redial(): Promise<void>;
}

interface Network {
  isDown(): boolean;
  /** Resolves when a message sent now would arrive. */
  travel(): Promise<void>;
}

/** Push inside the process. It sets no timer to reconnect, so idle phones cost a simulation nothing. */
export function createLocalPush(data: BackendData, network: Network) {
  const lines = new Set<Line>();
  const sessionOf = (token?: string | null) => data.sessions[token ?? ""];

  function deliver(line: Line, message: PushMessage): void {
    const copy = overTheWire(message);
    network.travel().then(() => {
      if (lines.has(line) && line.token) line.hear(copy);
    });
  }

  function send(profileIds: string[], message: PushMessage): void {
    for (const line of lines) {
      const session = sessionOf(line.token);
      if (session && profileIds.includes(session.profileId))
        deliver(line, message);
    }
  }

  /** Drops each line that the network or its token no longer carries, and dials those that are down. */
  function review(): void {
    for (const line of lines) {
      if (network.isDown()) line.token = null;
      else if (!sessionOf(line.token)) {
        // Like the socket client, it asks for a sync, which finds out why it was signed out.
        if (line.token)
          network.travel().then(() => line.hear({ type: "sync" }));
        line.token = null;
        line.redial();
      }
    }
  }

  function open(keystore: Pick<Keystore, "read">): PushChannel {
    const handlers = new Set<(message: PushMessage) => void>();
    const line: Line = {
      token: null,
      hear: (message) => handlers.forEach((handler) => handler(message)),
      async redial() {
        const token = (await keystore.read().catch(() => null))?.token;
        if (!token || token === line.token || !lines.has(line)) return;
        if (network.isDown() || !sessionOf(token)) return;
        line.token = token;
        deliver(line, { type: "sync" });
      },
    };
    return {
      async register() {
        lines.add(line);
        const credentials = await keystore.read();
        if (!credentials) throw new Error("Push needs a profile");
        line.redial();
        return credentials.deviceId;
      },
      onMessage(handler) {
        handlers.add(handler);
        return () => handlers.delete(handler);
      },
      async unregister() {
        lines.delete(line);
        line.token = null;
      },
    };
  }

  return { send, review, open };
}
