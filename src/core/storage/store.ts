import { freeze, produce } from "immer";

import {
  emptyState,
  type LiveState,
  type State,
  type StoredState,
} from "../../models/State";
import { StorageFailure } from "../failure";
import type { Services } from "../platform/services";
import { createTurns, type Work } from "../work";
import { changedRows, readRows, removedRow, rowOf } from "./rows";

/** Changes a draft of the state. It may be run more than once, so it makes no ids and reads no clock. */
export type Recipe = (draft: State) => void;

export interface Store {
  get(): State;
  /** For edits: shown only once stored. If the write fails it rejects, and nothing has changed. */
  save(recipe: Recipe): Promise<void>;
  /** For what must not wait, such as a ring: true at once, and stored as soon as storage allows. */
  apply(recipe: Recipe): void;
  /** Resolves once all that was applied is stored, and rejects if it cannot be. */
  flush(): Promise<void>;
  subscribe(listener: (state: State, previous: State) => void): () => void;
  /** Reads storage, unless it has been read. It never rejects: `live.storage` tells how it went. */
  load(): Promise<void>;
}

const retryMs = 2000;

export function createStore(
  { storage, clock, crashReports }: Services,
  work: Work,
  live: LiveState,
): Store {
  let state: State = { ...emptyState, live };
  let announced = state;
  let announcing = false;
  /** What storage holds; null until it has been read. */
  let stored: StoredState | null = null;
  /** Applied before storage was read, and so applied again over what it holds. */
  let early: Recipe[] = [];
  /** The rows of a write that reported failure, and may have landed all the same. */
  let doubted: string[] = [];
  let failedReads = 0;
  let cancelRetry: (() => void) | undefined;
  const takeTurn = createTurns();
  const listeners = new Set<(state: State, previous: State) => void>();

  const after = (base: State, recipe: Recipe) =>
    produce(base, (draft) => {
      recipe(draft);
    });

  function inTurn(job: () => Promise<void>): Promise<void> {
    const turn = takeTurn(job);
    work.track(
      turn.catch(() => undefined),
      "store",
    );
    return turn;
  }

  // A listener may change the state: all hear of one change before any hears of the next.
  function publish(next: State) {
    state = next;
    if (announcing) return;
    announcing = true;
    while (announced !== state) {
      const previous = announced;
      announced = state;
      for (const listener of [...listeners]) {
        try {
          listener(announced, previous);
        } catch (error) {
          crashReports.record(error, "store.listener");
        }
      }
    }
    announcing = false;
  }

  async function write(next: State) {
    if (!stored) throw new StorageFailure("Storage has not been read");
    const rows = changedRows(stored, next);
    for (const key of doubted) rows[key] ??= rowOf(next, key);
    if (Object.keys(rows).length > 0) {
      doubted = Object.keys(rows);
      await storage.write(rows).catch((cause: unknown) => {
        throw Object.assign(new StorageFailure("A write failed"), { cause });
      });
      doubted = [];
    }
    stored = next;
    const removed = Object.keys(rows).filter((key) => rows[key] === removedRow);
    if (removed.length > 0)
      await storage
        .remove(removed)
        .catch((error) => crashReports.record(error, "store.remove"));
  }

  const flush = () => inTurn(() => write(state));

  const flushSoon = work.serial("store.write", async () => {
    cancelRetry?.();
    try {
      await flush();
    } catch (error) {
      cancelRetry = clock.after(retryMs, flushSoon);
      throw error;
    }
  });

  async function read() {
    if (stored) return;
    cancelRetry?.();
    try {
      const reading = readRows(await storage.readAll(), clock.now());
      if (Object.keys(reading.repairs).length > 0)
        await storage.write(reading.repairs);
      stored = freeze(reading.state, true);
      const caughtUp = early.reduce(after, { ...stored, live: state.live });
      early = [];
      publish({
        ...caughtUp,
        live: { ...state.live, storage: reading.damaged ? "partial" : "whole" },
      });
      flushSoon();
    } catch (error) {
      stored = null;
      crashReports.record(error, "store.read");
      cancelRetry = clock.after(
        retryMs * 2 ** Math.min(failedReads++, 10),
        load,
      );
      publish({ ...state, live: { ...state.live, storage: "unread" } });
    }
  }

  async function load() {
    if (!stored) await inTurn(read);
  }

  return {
    get: () => state,
    save: (recipe) =>
      inTurn(async () => {
        const base = state;
        const next = after(base, recipe);
        await write(next).catch((error: unknown) => {
          // A write that reported failure may have taken effect, so its rows are restored.
          if (stored) flushSoon();
          throw error;
        });
        if (state === base) return publish(next);
        publish(after(state, recipe));
        flushSoon();
      }),
    apply(recipe) {
      const next = after(state, recipe);
      if (next === state) return;
      if (stored) flushSoon();
      else early.push(recipe);
      publish(next);
    },
    flush,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    load,
  };
}
