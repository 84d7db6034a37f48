import fc from "fast-check";

import type { StartBackend } from "./backends";
import type { Environment } from "./environment";
import { checkTrace } from "./oracle/checkTrace";
import { dayMs } from "./oracle/tolerances";
import type { Violation } from "./oracle/trace";
import { createRandom } from "./random";
import { runScenario, type ScenarioRun } from "./runScenario";
import { type Scenario, scenarioArbitrary } from "./scenario";

export interface CheckedRun extends ScenarioRun {
  scenario: Scenario;
  violations: Violation[];
}

export interface SearchOptions {
  seed: number;
  phoneDays: number;
  shrinkTimeoutMs: number;
  /** The search stops after this many scenarios with a violation. */
  maxFailureCount: number;
  startBackend: StartBackend;
  /** Receives each scenario with a violation, shrunk. */
  onFailure(run: CheckedRun, scenarioNumber: number): Promise<void>;
  onProgress(result: SearchResult): void;
}

export interface SearchResult {
  scenarioCount: number;
  phoneDays: number;
  counters: Map<string, number>;
  failureCount: number;
}

export async function checkScenario(
  scenario: Scenario,
  startBackend: StartBackend,
  count: Environment["count"] = () => undefined,
): Promise<CheckedRun> {
  const run = await runScenario(scenario, startBackend, count);
  return { ...run, scenario, violations: checkTrace(run.trace, count) };
}

const getGeneratorParameters = (seed: number) => ({
  seed,
  numRuns: 1,
  unbiased: true,
});

/** Finds the smallest scenario that violates the same rule as `failure`, which `scenarioSeed` generated. */
async function shrinkFailure(
  failure: CheckedRun,
  scenarioSeed: number,
  options: SearchOptions,
): Promise<CheckedRun> {
  const deadline = performance.now() + options.shrinkTimeoutMs;
  let smallest = failure;
  const property = fc.asyncProperty(scenarioArbitrary, async (scenario) => {
    if (performance.now() >= deadline) return true;
    const run = await checkScenario(scenario, options.startBackend);
    const isReproduced =
      run.violations[0]?.rule === failure.violations[0]?.rule;
    if (isReproduced) smallest = run;
    return !isReproduced;
  });
  await fc.check(property, getGeneratorParameters(scenarioSeed));
  return smallest;
}

/** Checks random scenarios until they total `options.phoneDays`. */
export async function searchForViolations(
  options: SearchOptions,
): Promise<SearchResult> {
  const random = createRandom(options.seed);
  const result: SearchResult = {
    scenarioCount: 0,
    phoneDays: 0,
    counters: new Map(),
    failureCount: 0,
  };
  const count = (name: string) =>
    result.counters.set(name, (result.counters.get(name) ?? 0) + 1);

  while (
    result.phoneDays < options.phoneDays &&
    result.failureCount < options.maxFailureCount
  ) {
    const scenarioSeed = random.nextInteger(0, 2 ** 31 - 1);
    for (const scenario of fc.sample(
      scenarioArbitrary,
      getGeneratorParameters(scenarioSeed),
    )) {
      const run = await checkScenario(scenario, options.startBackend, count);
      result.scenarioCount += 1;
      result.phoneDays +=
        (scenario.phones.length * (run.trace.until - run.trace.from)) / dayMs;
      options.onProgress(result);
      if (run.violations.length === 0) continue;
      result.failureCount += 1;
      await options.onFailure(
        await shrinkFailure(run, scenarioSeed, options),
        result.scenarioCount,
      );
    }
  }
  return result;
}
