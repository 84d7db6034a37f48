import { spawn } from "node:child_process";
import { once } from "node:events";
import { fileURLToPath } from "node:url";

import { waitUntil } from "./server.ts";

const main = fileURLToPath(new URL("../../src/main.ts", import.meta.url));

/** The production entry point, in a process of its own until the test ends. */
export function launch(t, settings) {
  const child = spawn(process.execPath, ["--import", "tsx", main], {
    env: {
      ...process.env,
      HOST: "127.0.0.1",
      PORT: "0",
      LOG_LEVEL: "info",
      ...settings,
    },
  });
  const instance = {
    child,
    log: "",
    exited: once(child, "close").then(([code]) => code),
  };
  for (const stream of [child.stdout, child.stderr]) {
    stream.on("data", (text) => {
      instance.log += text;
    });
  }
  t.after(() => child.kill("SIGKILL"));
  return instance;
}

export async function startInstance(t, databaseUrl, settings = {}) {
  const instance = launch(t, { DATABASE_URL: databaseUrl, ...settings });
  const url = await waitUntil(() => {
    if (instance.child.exitCode !== null) throw new Error(instance.log);
    return /listening at (http:[^"]+)/.exec(instance.log)?.[1];
  }, 60_000);
  return Object.assign(instance, { url });
}
