import { mkdir, readFile, writeFile } from "node:fs/promises";
import path from "node:path";
import { parseArgs } from "node:util";

import { startFakeBackend, startRealServer } from "./backends";
import { formatFailure, formatSummary, formatTotals } from "./report";
import type { Scenario } from "./scenario";
import { checkScenario, searchForViolations } from "./search";

const outputDirectory = "dist/simulation";
const scenariosPerProgressLine = 50;

function parseInteger(optionName: string, text: string, min: number): number {
  const value = Number(text);
  if (!/^\d{1,9}$/.test(text) || value < min)
    throw new RangeError(
      `--${optionName} must be an integer from ${min} to 999999999, but is "${text}"`,
    );
  return value;
}

async function saveScenario(
  scenario: Scenario,
  fileName: string,
): Promise<string> {
  const filePath = path.join(outputDirectory, fileName);
  await mkdir(outputDirectory, { recursive: true });
  await writeFile(filePath, JSON.stringify(scenario, null, 2));
  return filePath;
}

/** Resolves to the exit code: 0 for no violation, 1 for a violation. */
async function runCommand(): Promise<number> {
  const { values } = parseArgs({
    options: {
      seed: { type: "string", default: "1" },
      days: { type: "string", default: "1000" },
      server: { type: "boolean", default: false },
      "shrink-seconds": { type: "string", default: "60" },
      "max-failures": { type: "string", default: "1" },
      replay: { type: "string" },
    },
  });
  const startBackend = values.server ? startRealServer : startFakeBackend;

  if (values.replay) {
    const run = await checkScenario(
      JSON.parse(await readFile(values.replay, "utf8")),
      startBackend,
    );
    console.log(formatFailure(run));
    return Number(run.violations.length > 0);
  }

  const seed = parseInteger("seed", values.seed, 0);
  const result = await searchForViolations({
    seed,
    phoneDays: parseInteger("days", values.days, 1),
    shrinkTimeoutMs:
      parseInteger("shrink-seconds", values["shrink-seconds"], 0) * 1000,
    maxFailureCount: parseInteger("max-failures", values["max-failures"], 1),
    startBackend,
    async onFailure(run, scenarioNumber) {
      const filePath = await saveScenario(
        run.scenario,
        `seed-${seed}-scenario-${scenarioNumber}.json`,
      );
      console.log(formatFailure(run));
      console.log(
        `Replay: npm run simulate -- --replay ${filePath}${values.server ? " --server" : ""}`,
      );
    },
    onProgress(progress) {
      if (progress.scenarioCount % scenariosPerProgressLine === 0)
        console.error(formatTotals(progress));
    },
  });
  console.log(formatSummary(result));
  return Number(result.failureCount > 0);
}

runCommand().then(
  (exitCode) => {
    process.exitCode = exitCode;
  },
  (error: unknown) => {
    console.error(error);
    process.exitCode = 2;
  },
);
