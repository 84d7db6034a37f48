import { spawn } from "node:child_process";
import { once } from "node:events";
import { fileURLToPath } from "node:url";

import { waitUntil } from "./server.ts";

const rootDirectory = fileURLToPath(new URL("../../..", import.meta.url));
const nodeCommand = [process.execPath, "--import", "tsx", "server/src/main.ts"];

/** Runs the production entry point in a child process until the test ends. */
export function spawnServer(t, settings, [program, ...args] = nodeCommand) {
  const child = spawn(program, args, {
    cwd: rootDirectory,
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

export async function startInstance(t, databaseUrl, settings = {}, command?) {
  const instance = spawnServer(
    t,
    { DATABASE_URL: databaseUrl, ...settings },
    command,
  );
  const url = await waitUntil(() => {
    if (instance.child.exitCode !== null) throw new Error(instance.log);
    return /listening at (http:[^"]+)/.exec(instance.log)?.[1];
  }, 60_000);
  return Object.assign(instance, { url });
}
