import { createVirtualTime } from "../phone/virtualTime";
import { answerRings } from "./answerRings";
import type { StartBackend } from "./backends";
import type { Environment } from "./environment";
import { readPhoneTrace, syncUntilQuiescent } from "./finalState";
import { dayMs } from "./oracle/tolerances";
import type { Trace } from "./oracle/trace";
import { createParticipant, type Participant } from "./participant";
import { type Scenario, type Step, stepDefinitions } from "./scenario";

/** Gives the last steps time to cause, or fail to cause, a ring. */
const idleAfterLastStepMs = dayMs / 2;

function getStartTime(
  { start }: Step,
  { phone }: Participant,
  now: number,
): number {
  if ("delayMs" in start) return now + start.delayMs;
  const nextRing = phone.armed().find(({ kind }) => kind === "ring");
  const delayMs = nextRing
    ? nextRing.at - phone.wall() + start.nextRingOffsetMs
    : 0;
  return now + (delayMs > 0 && delayMs < dayMs ? delayMs : 1000);
}

/** Resolves to the true time at which each step ran. */
async function runSteps(
  environment: Environment,
  participants: Participant[],
  steps: Step[],
): Promise<number[]> {
  const { time } = environment;
  const stepTimes: number[] = [];
  const cancellations = participants.map((participant) =>
    answerRings(environment, participant),
  );
  const scheduleTask = (delayMs: number, callback: () => void) =>
    cancellations.push(time.after(delayMs, callback));

  for (const step of steps) {
    const participant = participants[step.phoneIndex];
    if (!participant)
      throw new RangeError(`phoneIndex ${step.phoneIndex} is out of range`);
    await time.advanceTo(getStartTime(step, participant, time.now()));
    stepTimes.push(time.now());
    if (step.deathBoundary !== null)
      participant.injector.boundariesUntilDeath = step.deathBoundary;
    stepDefinitions[step.name].run(
      { ...environment, participant, participants, scheduleTask },
      step.params,
      step.name,
    );
    await time.settle();
  }
  await time.advance(idleAfterLastStepMs);
  for (const cancel of cancellations) cancel();
  return stepTimes;
}

export interface ScenarioRun {
  trace: Trace;
  stepTimes: number[];
}

export async function runScenario(
  scenario: Scenario,
  startBackend: StartBackend,
  count: Environment["count"],
): Promise<ScenarioRun> {
  const time = createVirtualTime(scenario.startDate);
  const from = time.now();
  const backend = await startBackend(time, 0);
  const environment: Environment = {
    time,
    connect: backend.connect,
    serverWrites: [],
    count,
  };
  const participants = scenario.phones.map((setup, index) =>
    createParticipant(environment, setup, index),
  );
  try {
    for (const { openApp } of participants) openApp(30_000);
    const stepTimes = await runSteps(environment, participants, scenario.steps);
    const isQuiescent = await syncUntilQuiescent(environment, participants);
    const phones = await Promise.all(
      participants.map((participant) =>
        readPhoneTrace(environment, participant),
      ),
    );
    const { serverWrites } = environment;
    return {
      stepTimes,
      trace: { from, until: time.now(), phones, serverWrites, isQuiescent },
    };
  } finally {
    for (const { phone } of participants) phone.kill();
    await backend.close();
  }
}
