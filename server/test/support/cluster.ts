import { execFile } from "node:child_process";
import { existsSync, readdirSync } from "node:fs";
import { rm } from "node:fs/promises";
import { join } from "node:path";
import { promisify } from "node:util";

import { findFreePort } from "../../../dev/server/findFreePort.ts";

const debianDirectory = "/usr/lib/postgresql";

/** Debian keeps the server programs in a directory per version. Other systems have them on PATH. */
function findProgram(name) {
  const versions = existsSync(debianDirectory)
    ? readdirSync(debianDirectory)
    : [];
  const binDirectory = versions
    .sort((a, b) => b - a)
    .map((version) => join(debianDirectory, version, "bin"))
    .find((directory) => existsSync(join(directory, "initdb")));
  return binDirectory ? join(binDirectory, name) : name;
}

/** PostgreSQL refuses to run as root, so root runs the command as the `postgres` user. */
async function runAsOwner(...command) {
  const prefix =
    process.getuid() === 0 ? ["runuser", "-u", "postgres", "--"] : [];
  const [program, ...args] = [...prefix, ...command];
  const { stdout } = await promisify(execFile)(program, args, { cwd: "/" });
  return stdout.trim();
}

/** Starts a private PostgreSQL cluster that the test may stop and restore. It is deleted when `t` ends. */
export async function startCluster(t) {
  const directory = await runAsOwner(
    "mktemp",
    "-d",
    "/tmp/social-clock-XXXXXX",
  );
  const dataDirectory = join(directory, "data");
  const port = await findFreePort();
  const url = `postgres://postgres@127.0.0.1:${port}/postgres`;

  const runProgram = (name, ...args) => runAsOwner(findProgram(name), ...args);
  const runPgCtl = (...args) =>
    runProgram("pg_ctl", "-D", dataDirectory, ...args);
  const serverOptions = `-h 127.0.0.1 -p ${port} -k ${directory}`;
  const start = () =>
    runPgCtl("-l", join(directory, "log"), "-o", serverOptions, "start");
  /** The mode "immediate" skips the checkpoint, so the next start runs crash recovery. */
  const stop = (mode) => runPgCtl("-m", mode, "stop");

  t.after(async () => {
    if (existsSync(join(dataDirectory, "postmaster.pid")))
      await stop("immediate");
    await rm(directory, { recursive: true });
  });
  await runProgram(
    "initdb",
    ...["-D", dataDirectory, "-U", "postgres", "-A", "trust"],
    ...["-E", "UTF8", "--no-locale", "--no-sync"],
  );
  await start();
  return { url, directory, dataDirectory, runProgram, start, stop };
}
