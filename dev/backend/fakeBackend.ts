import {
  audioRoutes,
  parseRequest,
  Refusal,
  type RouteName,
} from "@social-clock/contract";
import { v4 as uuid } from "uuid";

import { inspectAudio } from "../../server/src/sounds/inspectAudio.ts";
import type { Backend, PushChannel } from "../../src/core/platform/backend";
import type { Keystore } from "../../src/core/platform/services";
import type { BackendClock, Host } from "./context";
import { type BackendData, emptyData, overTheWire } from "./data";
import { answer, reads, signIn } from "./handlers";
import { addSound, asUploader, readSound } from "./handlers/sounds";
import { createLocalPush } from "./localPush";

interface Switches {
  /** Each request, reply and push message takes `slowMs` on its way. */
  slow: boolean;
  /** Calls fail unheard, and push is down. */
  unreachable: boolean;
  /** Every change to a group is refused with a 403. */
  refusing: boolean;
}

interface ByteFiles {
  readBytes(path: string): Promise<Uint8Array>;
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
}

export interface FakeBackend {
  switches: Switches;
  connect(phone: { keystore: Pick<Keystore, "read">; files: ByteFiles }): {
    backend: Backend;
    push: PushChannel;
  };
  save(): BackendData;
}

interface Options {
  clock: BackendClock;
  randomBytes?: (count: number) => Uint8Array;
  saved?: BackendData;
}

export const slowMs = 1500;

type CallName = RouteName | keyof typeof audioRoutes;

const neverRefused: readonly CallName[] = [
  ...reads,
  "register",
  "updateProfile",
  "signOut",
  "putReport",
  "downloadSound",
];

/** The whole backend in memory, for Node and the browser. */
export function createFakeBackend({
  clock,
  randomBytes = (count) => crypto.getRandomValues(new Uint8Array(count)),
  saved,
}: Options): FakeBackend {
  const newId = () => uuid({ random: randomBytes(16) });
  const data = saved ? overTheWire(saved) : emptyData(newId(), clock.now());

  let unreachable = false;
  const switches: Switches = {
    slow: false,
    refusing: false,
    get unreachable() {
      return unreachable;
    },
    set unreachable(value) {
      unreachable = value;
      push.review();
    },
  };

  async function travel(): Promise<void> {
    if (switches.slow) await new Promise<void>((go) => clock.after(slowMs, go));
  }

  const push = createLocalPush(data, { isDown: () => unreachable, travel });
  const host: Host = {
    data,
    now: () => clock.now(),
    newId,
    pick: (below) => (randomBytes(1)[0] ?? 0) % below,
    push: push.send,
  };

  async function roundTrip<T>(name: CallName, serve: () => T | Promise<T>) {
    await travel();
    if (unreachable) throw new Error("The backend is unreachable");
    try {
      if (switches.refusing && !neverRefused.includes(name)) {
        throw new Refusal("forbidden", "The backend refuses every change");
      }
      return await serve();
    } finally {
      push.review();
      await travel();
    }
  }

  function backendFor(files: ByteFiles): Backend {
    return {
      call: (name, input, options = {}) =>
        roundTrip(name, () => JSON.parse(answer(host, name, input, options))),

      async uploadSound({ file, ...input }, { token, onProgress }) {
        const bytes = await files.readBytes(file.path);
        onProgress?.(0.5);
        return roundTrip("uploadSound", async () => {
          const context = signIn(host, token);
          const checked = parseRequest(audioRoutes.uploadSound.input, input);
          asUploader(context, checked.groupId);
          onProgress?.(1);
          const facts = await inspectAudio(bytes);
          const sound = { ...input, ...checked };
          return overTheWire(addSound(context, sound, bytes, facts));
        });
      },

      async downloadSound({ id, toPath }, { token }) {
        const bytes = await roundTrip("downloadSound", () => {
          const context = signIn(host, token);
          const checked = parseRequest(audioRoutes.downloadSound.input, { id });
          return readSound(context, checked.id);
        });
        await files.writeBytes(toPath, bytes);
      },
    };
  }

  return {
    switches,
    connect: ({ keystore, files }) => ({
      backend: backendFor(files),
      push: push.open(keystore),
    }),
    save: () => overTheWire(data),
  };
}
