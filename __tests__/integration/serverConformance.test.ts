import { WebSocket } from "ws";

import { createHttpBackend } from "../../clients/httpBackend";
import { createSocketPush } from "../../clients/socketPush";
import { createScratchDatabase } from "../../dev/server/database";
import { startDevServer } from "../../dev/server/startDevServer";
import { describeBackend } from "./conformance/suite";

describeBackend("the server, through the real clients", async (now) => {
  const database = await createScratchDatabase();
  const server = await startDevServer({ databaseUrl: database.url, now });
  return {
    connect: ({ keystore, files }) => ({
      backend: createHttpBackend(server.url, files),
      push: createSocketPush(server.url, keystore, { WebSocket }),
    }),
    close: () => server.close().finally(database.drop),
  };
});
