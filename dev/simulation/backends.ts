import { WebSocket } from "ws";

import { createHttpBackend } from "../../clients/httpBackend";
import { createSocketPush } from "../../clients/socketPush";
import { createFakeBackend } from "../backend/fakeBackend";
import type { Connect } from "../phone/radio";
import type { VirtualTime } from "../phone/virtualTime";
import { createScratchDatabase } from "../server/database";
import { startDevServer } from "../server/startDevServer";
import { createRandom } from "./random";

export type StartBackend = (
  time: VirtualTime,
  seed: number,
) => Promise<{ connect: Connect; close(): Promise<void> }>;

export const startFakeBackend: StartBackend = async (time, seed) => ({
  connect: createFakeBackend({
    clock: time,
    randomBytes: createRandom(seed).nextBytes,
  }).connect,
  close: async () => undefined,
});

/** The real server on a scratch database, reached through the app's HTTP and WebSocket clients. */
export const startRealServer: StartBackend = async (time) => {
  const database = await createScratchDatabase();
  const server = await startDevServer({
    databaseUrl: database.url,
    now: time.now,
  }).catch(async (error: unknown) => {
    await database.drop();
    throw error;
  });
  return {
    connect({ keystore, files }) {
      const backend = createHttpBackend(server.url, files);
      return {
        backend: {
          ...backend,
          call: (...args) => time.hold(backend.call(...args)),
        },
        push: createSocketPush(server.url, keystore, { WebSocket }),
      };
    },
    async close() {
      await server.close();
      await database.drop();
    },
  };
};
