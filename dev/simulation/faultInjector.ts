import type { Phone } from "../phone/phone";
import type { Environment } from "./environment";
import type { Random } from "./random";
import type { Recorder } from "./recorder";

const storageCalls = ["storage.write", "storage.remove", "keystore.write"];

/** A launch makes a few hundred calls. Virtual time cannot advance while the app loops. */
const maxBoundariesPerInstant = 20_000;

class InjectedFault extends Error {}

export function isInjectedFault(error: unknown): boolean {
  return (
    error instanceof InjectedFault ||
    (error instanceof Error && isInjectedFault(error.cause))
  );
}

/** Kills the app at a chosen service call, and makes its storage writes fail. */
export function createFaultInjector(
  { time, count }: Environment,
  phone: Phone,
  recorder: Recorder,
  random: Random,
) {
  const injector = {
    /** The process dies at this call boundary, counting one before and one after each awaited service call. */
    boundariesUntilDeath: Infinity,
    /** The chance of an error at each boundary of a write. After the call, the write has taken effect. */
    storageFailurePercent: 0,

    /** Call it before anything that ends the process. */
    recordProcessDeath(call?: string) {
      recorder.detachApp();
      recorder.recordEvent({ type: "fault", kind: "processDeath", call });
    },
  };

  let currentInstant = { at: 0, boundaryCount: 0 };

  function detectInfiniteLoop(call: string) {
    if (currentInstant.at !== time.now())
      currentInstant = { at: time.now(), boundaryCount: 0 };
    if (++currentInstant.boundaryCount < maxBoundariesPerInstant) return;
    phone.app.crashes.push({
      error: `infinite loop at ${new Date(time.now()).toISOString()}`,
      where: call,
    });
    injector.recordProcessDeath(call);
    phone.kill();
  }

  phone.app.fault = (call, boundary) => {
    detectInfiniteLoop(call);
    if (injector.boundariesUntilDeath-- === 0) {
      injector.boundariesUntilDeath = Infinity;
      count("fault: process death at an await");
      injector.recordProcessDeath(`${boundary} ${call}`);
      phone.kill();
    } else if (
      injector.storageFailurePercent > 0 &&
      storageCalls.includes(call) &&
      random.nextBoolean(injector.storageFailurePercent)
    ) {
      count("fault: storage write failed");
      recorder.recordEvent({
        type: "fault",
        kind: "storageFailure",
        call: `${boundary} ${call}`,
      });
      throw new InjectedFault(`${call} failed`);
    }
  };
  return injector;
}
