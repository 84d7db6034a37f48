/**
 * Called before and after each awaited service call, such as "storage.write". It may kill the
 * app, or throw to make the call fail.
 */
export type Fault = (call: string, moment: "before" | "after") => void;

export type AppProcess = ReturnType<typeof createProcess>;

/** One run of the app. Once it is killed, nothing that it waits for returns and nothing that it does has an effect. */
export function createProcess(isRunnable: () => boolean, fault: Fault) {
  let alive = true;
  let frozen: (() => void)[] = [];
  const cleanUps = new Set<() => void>();
  const forever = () => new Promise<never>(() => undefined);

  return {
    isAlive: () => alive,

    /** Wraps a service whose methods all return promises. */
    guard<Service extends object>(name: string, service: Service): Service {
      const methods = Object.entries(service).map(([method, call]) => [
        method,
        async (...args: unknown[]) => {
          if (alive) fault(`${name}.${method}`, "before");
          if (!alive) return forever();
          try {
            return await call(...args);
          } finally {
            if (alive) fault(`${name}.${method}`, "after");
            if (!alive) await forever();
          }
        },
      ]);
      return Object.fromEntries(methods) as Service;
    },

    /** An app in the background with nothing to keep it awake is frozen: its callbacks wait. */
    run(callback: () => void) {
      if (!alive) return;
      if (isRunnable()) callback();
      else frozen.push(callback);
    },

    thaw() {
      const waiting = frozen;
      frozen = [];
      for (const callback of waiting) if (alive) callback();
    },

    /** Returns the way to withdraw it. */
    onDeath(cleanUp: () => void) {
      cleanUps.add(cleanUp);
      return () => cleanUps.delete(cleanUp);
    },

    kill() {
      alive = false;
      for (const cleanUp of [...cleanUps]) cleanUp();
    },
  };
}
