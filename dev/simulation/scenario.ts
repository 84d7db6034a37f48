import fc from "fast-check";

import { dayMs, minuteMs } from "./oracle/tolerances";
import type { PhoneSetup } from "./participant";
import { alarmSteps } from "./steps/alarms";
import { deviceSteps } from "./steps/device";
import { groupSteps } from "./steps/groups";
import { type StepDefinition, zoneArbitrary } from "./steps/step";
import { timerSteps } from "./steps/timers";

const definitions = {
  ...alarmSteps,
  ...timerSteps,
  ...groupSteps,
  ...deviceSteps,
};
type StepName = keyof typeof definitions;
export const stepDefinitions: Record<StepName, StepDefinition> = definitions;

export interface Step {
  /** Relative to the previous step, or to the next ring that the OS holds on this step's phone. */
  start: { delayMs: number } | { nextRingOffsetMs: number };
  phoneIndex: number;
  name: StepName;
  params: unknown;
  /** If set, the app dies at this call boundary, counted from the start of the step. */
  deathBoundary: number | null;
}

/** Plain JSON, which determines a run on the fake backend completely. */
export interface Scenario {
  startDate: string;
  phones: PhoneSetup[];
  steps: Step[];
}

const maxPhoneCount = 4;

const phoneArbitrary: fc.Arbitrary<PhoneSetup> = fc.record({
  model: fc.constantFrom("android", "android", "ios", "olderIos"),
  zone: zoneArbitrary,
  cap: fc.constantFrom(20, 50),
  seed: fc.nat(),
});

/** A few days before the DST changes of North America, Europe and the southern zones, and one period with none. */
const startDateArbitrary = fc.constantFrom(
  "2027-03-10",
  "2027-03-24",
  "2027-03-30",
  "2027-09-01",
  "2027-09-23",
  "2027-10-28",
  "2027-12-27",
);

const createDelayOption = (weight: number, min: number, max: number) => ({
  weight,
  arbitrary: fc.record({ delayMs: fc.integer({ min, max }) }),
});

/** Steps come in bursts, often next to a ring, with idle days between them. */
const startArbitrary: fc.Arbitrary<Step["start"]> = fc.oneof(
  createDelayOption(3, 1, 10_000),
  createDelayOption(4, 10_000, 40 * minuteMs),
  createDelayOption(2, 40 * minuteMs, dayMs / 2),
  createDelayOption(1, dayMs / 2, 8 * dayMs),
  {
    weight: 3,
    arbitrary: fc.record({
      nextRingOffsetMs: fc.constantFrom(
        -900_000,
        -70_000,
        -500,
        0,
        1500,
        200_000,
      ),
    }),
  },
);

const deathBoundaryArbitrary = fc.oneof(
  { weight: 12, arbitrary: fc.constant(null) },
  { weight: 1, arbitrary: fc.nat(50) },
  { weight: 1, arbitrary: fc.nat(250) },
);

function createStepArbitrary(
  name: StepName,
  overrides: Partial<Step> = {},
): fc.Arbitrary<Step> {
  return fc
    .record({
      start: startArbitrary,
      phoneIndex: fc.nat(11),
      name: fc.constant(name),
      params: stepDefinitions[name].params,
      deathBoundary: deathBoundaryArbitrary,
    })
    .map((step) => ({ ...step, ...overrides }));
}

function createWeightedArbitrary(
  steps: Partial<Record<StepName, StepDefinition>>,
): fc.Arbitrary<Step> {
  return fc.oneof(
    ...Object.entries(steps).map(([name, { weight }]) => ({
      weight,
      arbitrary: createStepArbitrary(name as StepName),
    })),
  );
}

const anyStepArbitrary = createWeightedArbitrary(stepDefinitions);

/** A device step, and then another step on the same phone while the first one's fault lasts. */
const overlappingStepsArbitrary = fc
  .tuple(
    createWeightedArbitrary(deviceSteps),
    anyStepArbitrary,
    fc.integer({ min: 1, max: 30_000 }),
  )
  .map(([first, second, delayMs]) => [
    first,
    { ...second, phoneIndex: first.phoneIndex, start: { delayMs } },
  ]);

/** Causes late and missed rings, which independent steps seldom do. */
const rebootAtRingArbitrary = createStepArbitrary("reboot", {
  start: { nextRingOffsetMs: -30_000 },
});

/** Each step needs a short-lived state that the previous one creates, which independent steps seldom find. */
const dependentStepNames: StepName[][] = [
  ["startTimer", "changeCountdown", "changeCountdown", "resetTimer"],
  ["startGroupCountdown", "changeCountdown", "changeCountdown"],
  ["startGroupCountdown", "leaveOrRejoinCountdown", "leaveOrRejoinCountdown"],
  ["skipNextRing", "pauseAlarm", "undoSkipOrPause"],
];

/** Runs the steps `names` on one phone, each within 5 minutes of the previous one. */
function createSequenceArbitrary(names: StepName[]): fc.Arbitrary<Step[]> {
  return fc
    .tuple(fc.nat(11), fc.integer({ min: 1000, max: 5 * minuteMs }))
    .chain(([phoneIndex, delayMs]) =>
      fc.tuple(
        ...names.map((name) =>
          createStepArbitrary(name, { phoneIndex, start: { delayMs } }),
        ),
      ),
    );
}

const stepGroupArbitrary = fc.oneof(
  {
    weight: 2,
    arbitrary: fc.oneof(...dependentStepNames.map(createSequenceArbitrary)),
  },
  { weight: 18, arbitrary: anyStepArbitrary.map((step) => [step]) },
  { weight: 12, arbitrary: overlappingStepsArbitrary },
  { weight: 1, arbitrary: rebootAtRingArbitrary.map((step) => [step]) },
);

const createSetupStep = (name: StepName, phoneIndex: number) =>
  createStepArbitrary(name, {
    phoneIndex,
    start: { delayMs: 2000 },
    deathBoundary: null,
  });

/** Every scenario starts with one group that all phones have joined, and one profile file to import. */
const setupArbitrary = fc.tuple(
  createSetupStep("createGroup", 0),
  createSetupStep("createAlarm", 0),
  createSetupStep("saveGroupTimer", 0),
  ...Array.from({ length: maxPhoneCount - 1 }, (_, index) =>
    createSetupStep("joinGroup", index + 1),
  ),
  createSetupStep("createAlarm", 1),
  createSetupStep("exportProfile", 1),
);

/** Shrinking removes steps. It keeps the phones and each remaining step's values. */
export const scenarioArbitrary: fc.Arbitrary<Scenario> = fc
  .record({
    startDate: fc.noShrink(startDateArbitrary),
    phones: fc.noShrink(
      fc.array(phoneArbitrary, { minLength: 2, maxLength: maxPhoneCount }),
    ),
    setupSteps: fc.noShrink(setupArbitrary),
    stepGroups: fc.array(fc.noShrink(stepGroupArbitrary), {
      maxLength: 100,
      size: "max",
    }),
  })
  .map(({ startDate, phones, setupSteps, stepGroups }) => ({
    startDate,
    phones,
    steps: [...setupSteps, ...stepGroups.flat()].map((step) => ({
      ...step,
      phoneIndex: step.phoneIndex % phones.length,
    })),
  }));
