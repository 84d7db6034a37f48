import type { PushMessage } from "@social-clock/contract";

import type { Backend, PushChannel } from "../../src/core/platform/backend";
import type { Keystore } from "../../src/core/platform/services";
import type { SimulatedFiles } from "./fileSystem";
import type { Hardware } from "./hardware";
import type { AppProcess } from "./process";

export interface Connection {
  backend: Backend;
  push: PushChannel;
}

/** Makes one process's clients, for the fake backend or for a real server. */
export type Connect = (phone: {
  keystore: Keystore;
  files: SimulatedFiles;
}) => Connection;

/** Puts airplane mode and the life of the process between the app and its clients. */
export function throughRadio(
  { backend, push }: Connection,
  { data }: Hardware,
  process: AppProcess,
) {
  const handlers = new Set<(message: PushMessage) => void>();
  let registered = false;

  function requireSignal() {
    if (data.airplane) throw new TypeError("Network request failed");
  }

  async function overTheAir<Reply>(
    request: () => Promise<Reply>,
  ): Promise<Reply> {
    requireSignal();
    return request().finally(requireSignal);
  }

  function deliver(message: PushMessage) {
    if (registered && !data.airplane)
      process.run(() => handlers.forEach((handler) => handler(message)));
  }

  push.onMessage(deliver);
  process.onDeath(() => push.unregister());

  const connection: Connection = {
    backend: process.guard<Backend>("backend", {
      call: (route, input, options) =>
        overTheAir(() => backend.call(route, input, options)),
      uploadSound: (input, options) =>
        overTheAir(() => backend.uploadSound(input, options)),
      downloadSound: (input, options) =>
        overTheAir(() => backend.downloadSound(input, options)),
    }),
    push: {
      ...process.guard<Omit<PushChannel, "onMessage">>("push", {
        register() {
          registered = true;
          return push.register();
        },
        unregister() {
          registered = false;
          return push.unregister();
        },
      }),
      onMessage(handler) {
        handlers.add(handler);
        return () => handlers.delete(handler);
      },
    },
  };

  return { connection, reconnect: () => deliver({ type: "sync" }) };
}
