import { type Context, createContext } from "./context";
import { observePhone } from "./observePhone";
import type { SystemEvent } from "./platform/events";
import type { Services } from "./platform/services";
import { createRinging, type Ringing } from "./ringing/ringing";
import { createSync, type Sync } from "./sync/sync";

/** The whole app but for its screens. There is one in each process. */
export interface Core extends Context {
  ringing: Ringing;
  sync: Sync;
  /** Storage has been tried and "launch" has gone out. It waits for no network. */
  ready: Promise<void>;
  /** Resolves when all that the event set off is done. It never rejects. */
  handle(event: SystemEvent): Promise<void>;
}

export function createCore(services: Services): Core {
  const context = createContext(services);
  const { store, work, emit } = context;
  const ringing = createRinging(context);
  const sync = createSync(context, () =>
    observePhone(context).then(ringing.reconcile),
  );

  async function catchUp() {
    await store.load();
    await work.track(observePhone(context), "observePhone");
  }

  async function findSounds() {
    const soundFiles = await services.files.listSounds();
    store.apply(({ live }) => Object.assign(live, { soundFiles }));
  }

  const ready = Promise.all([
    catchUp(),
    work.track(findSounds(), "findSounds"),
  ]).then(() => emit({ type: "launch" }));
  let delivered = ready;

  async function deliver(event: SystemEvent) {
    await catchUp();
    if (event.type === "foreground" || event.type === "background") {
      store.apply(({ live }) =>
        Object.assign(live, { foreground: event.type === "foreground" }),
      );
    }
    emit(event);
  }

  return {
    ...context,
    ringing,
    sync,
    ready,
    async handle(event) {
      delivered = work.track(
        delivered.then(() => deliver(event)),
        "deliver",
      );
      await work.settled();
    },
  };
}
