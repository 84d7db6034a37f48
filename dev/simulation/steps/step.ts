import fc from "fast-check";

import type { Environment } from "../environment";
import type { Participant } from "../participant";

export interface StepContext extends Environment {
  /** The phone that the step acts on. */
  participant: Participant;
  participants: Participant[];
  /** Runs `callback` after `delayMs`, unless the scenario's last step has run by then. */
  scheduleTask(delayMs: number, callback: () => void): void;
}

export interface StepDefinition<Params = unknown> {
  /** Relative frequency among all steps. */
  weight: number;
  params: fc.Arbitrary<Params>;
  /** `name` is the step's key in `stepDefinitions`. */
  run(context: StepContext, params: Params, name: string): void;
}

export function defineStep<Params>(
  weight: number,
  params: fc.Arbitrary<Params>,
  run: StepDefinition<Params>["run"],
): StepDefinition<Params> {
  return { weight, params, run };
}

/** Selects one of the items that exist when the step runs: see `pickItem`. */
export const indexArbitrary = fc.nat(59);

/** Half-hour and 45-minute offsets, DST at midnight, a 30-minute DST shift, and both sides of the date line. */
export const zoneArbitrary = fc.oneof(
  fc.constantFrom(
    "Europe/Berlin",
    "Europe/Berlin",
    "Europe/London",
    "America/New_York",
  ),
  fc.constantFrom(
    "America/Los_Angeles",
    "America/Santiago",
    "America/St_Johns",
    "Asia/Kathmandu",
    "Asia/Kolkata",
    "Asia/Tokyo",
    "Australia/Lord_Howe",
    "Europe/Athens",
    "Pacific/Auckland",
    "Pacific/Honolulu",
  ),
);
