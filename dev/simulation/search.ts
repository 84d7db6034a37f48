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
  startBackend: StartBackend;
}

export interface SearchResult {
  scenarioCount: number;
  phoneDays: number;
  counters: Map<string, number>;
  /** The shrunk run of the first scenario with a violation. */
  failure: CheckedRun | null;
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

/** Checks random scenarios until they total `options.phoneDays`, or one has a violation. */
export async function searchForViolation(
  options: SearchOptions,
): Promise<SearchResult> {
  const random = createRandom(options.seed);
  const result: SearchResult = {
    scenarioCount: 0,
    phoneDays: 0,
    counters: new Map(),
    failure: null,
  };
  const count = (name: string) =>
    result.counters.set(name, (result.counters.get(name) ?? 0) + 1);

  while (result.phoneDays < options.phoneDays && !result.failure) {
    const scenarioSeed = random.nextInteger(0, 2 ** 31 - 1);
    for (const scenario of fc.sample(
      scenarioArbitrary,
      getGeneratorParameters(scenarioSeed),
    )) {
      const run = await checkScenario(scenario, options.startBackend, count);
      result.scenarioCount += 1;
      result.phoneDays +=
        (scenario.phones.length * (run.trace.until - run.trace.from)) / dayMs;
      if (run.violations.length > 0)
        result.failure = await shrinkFailure(run, scenarioSeed, options);
    }
  }
  return result;
}
