import { spawnSync } from "node:child_process";
import {
  cpSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  symlinkSync,
  writeFileSync,
} from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { type Mutation, mutations } from "./mutations";

const copiedPaths = [
  "package.json",
  "tsconfig.json",
  "clients",
  "contract",
  "dev",
  "server",
  "src",
];
const simulationArgs = [
  "--seed",
  "1",
  "--days",
  "3000",
  "--shrink-seconds",
  "0",
];

/** Runs the simulation in `workDirectory` with `mutation` applied, and returns its output. */
function simulateMutation(
  workDirectory: string,
  { filePath, original, replacement }: Mutation,
): string {
  const targetPath = path.join(workDirectory, filePath);
  const source = readFileSync(targetPath, "utf8");
  if (source.split(original).length !== 2)
    throw new Error(
      `${filePath} must contain exactly one occurrence of: ${original}`,
    );

  writeFileSync(targetPath, source.replace(original, replacement));
  const { stdout, stderr } = spawnSync(
    "npm",
    ["run", "simulate", "--", ...simulationArgs],
    {
      cwd: workDirectory,
      encoding: "utf8",
      maxBuffer: Infinity,
    },
  );
  writeFileSync(targetPath, source);
  return stdout + stderr;
}

function checkMutation(workDirectory: string, mutation: Mutation): boolean {
  const output = simulateMutation(workDirectory, mutation);
  const rule = /^Violation: (.+?) at /m.exec(output)?.[1] ?? "";
  const phoneDays = /(\d+) phone-days/.exec(output)?.[1];
  const isDetected = mutation.expectedRules.includes(rule);
  console.log(
    isDetected
      ? `Detected as "${rule}" after ${phoneDays} phone-days: ${mutation.description}`
      : `NOT DETECTED: ${mutation.description}\n${output.slice(-1000)}`,
  );
  return isDetected;
}

function checkAllMutations() {
  const workDirectory = mkdtempSync(
    path.join(tmpdir(), "social-clock-mutations-"),
  );
  try {
    for (const copiedPath of copiedPaths)
      cpSync(copiedPath, path.join(workDirectory, copiedPath), {
        recursive: true,
      });
    symlinkSync(
      path.resolve("node_modules"),
      path.join(workDirectory, "node_modules"),
    );
    for (const mutation of mutations)
      if (!checkMutation(workDirectory, mutation)) process.exitCode = 1;
  } finally {
    rmSync(workDirectory, { recursive: true });
  }
}

checkAllMutations();
