import { isRefusal } from "@social-clock/contract";
import type fc from "fast-check";

import type { Core } from "../../../src/core/core";
import { ExplainedFailure, StorageFailure } from "../../../src/core/failure";
import { NoAnswer } from "../../../src/core/sync/failures";
import { readQueuedWrites } from "../appView";
import { defineStep, type StepContext, type StepDefinition } from "./step";

export interface ActionContext extends StepContext {
  core: Core;
}

/** The screens would not offer the action in the current state. */
class NotApplicable extends Error {}

export function requireApplicable(condition: unknown): asserts condition {
  if (!condition) throw new NotApplicable();
}

export function pickItem<Item>(items: Item[], index: number): Item {
  const item = items[index % items.length];
  requireApplicable(item !== undefined);
  return item;
}

/** Ends the action if the app is no longer in the foreground after `durationMs`. */
export async function waitInApp(
  { time, participant: { phone }, core }: ActionContext,
  durationMs: number,
) {
  await new Promise<void>((resolve) => time.after(durationMs, resolve));
  requireApplicable(phone.app.core() === core && phone.app.foreground);
}

/** The processes in which an action is in progress. A user performs one action at a time. */
const busyCores = new WeakSet<Core>();

/** The errors that a screen turns into a message for the user. */
function isExpectedError(error: unknown): boolean {
  return (
    isRefusal(error) ||
    [ExplainedFailure, StorageFailure, NoAnswer].some(
      (type) => error instanceof type,
    )
  );
}

async function runAction(
  context: ActionContext,
  name: string,
  perform: () => Promise<unknown>,
) {
  const { core, count } = context;
  const { phone, recorder } = context.participant;
  busyCores.add(core);
  try {
    await core.ready;
    recorder.recordEvent({ type: "actionStarted" });
    await perform();
    if (phone.app.core() !== core) return;
    count(`action: ${name}`);
    recorder.recordEvent({
      type: "actionConfirmed",
      view: recorder.readView(core),
      writes: readQueuedWrites(core),
    });
  } catch (error) {
    if (isExpectedError(error)) count("action: failed with a message");
    else if (!(error instanceof NotApplicable))
      phone.app.crashes.push({ error, where: name });
  } finally {
    busyCores.delete(core);
  }
}

/** A step in which the user opens the app and calls a feature's service functions. The next step does not wait for it. */
export function defineUserAction<Params>(
  weight: number,
  paramsArbitrary: fc.Arbitrary<Params>,
  perform: (context: ActionContext, params: Params) => Promise<unknown>,
): StepDefinition<Params> {
  return defineStep(weight, paramsArbitrary, (stepContext, params, name) => {
    const { phone, openApp, userRandom } = stepContext.participant;
    openApp(userRandom.nextInteger(1000, 40_000));
    const core = phone.app.core();
    if (!core || busyCores.has(core)) return;
    const context = { ...stepContext, core };
    runAction(context, name, () => perform(context, params));
  });
}
