import type { i18n } from "i18next";
import { v4 as uuid } from "uuid";

import { allGranted } from "../models/Permissions";
import { createI18n } from "./i18n/createI18n";
import type { SystemEvent } from "./platform/events";
import { readPhoneSettings } from "./platform/phoneSettings";
import type { Services } from "./platform/services";
import { createStore, type Store } from "./storage/store";
import { createTimeline, type Timeline } from "./time/timeline";
import { createWork, type Work } from "./work";

/** "launch" comes once in each process, after storage was read and before any other event. */
export type CoreEvent = SystemEvent | { type: "launch" };

/** What every part of the core works with. */
export interface Context {
  services: Services;
  store: Store;
  time: Timeline;
  work: Work;
  i18n: i18n;
  newId(): string;
  /** Listeners start in the order in which they were added; none waits for another. */
  on(listener: (event: CoreEvent) => unknown): void;
  emit(event: CoreEvent): void;
}

export function createContext(services: Services): Context {
  const work = createWork(services.crashReports);
  const store = createStore(services, work, {
    ...readPhoneSettings(services),
    storage: "loading",
    foreground: false,
    permissions: allGranted,
    online: true,
    reachable: true,
    listening: false,
    reports: {},
    heard: [],
    soundFiles: [],
  });
  const listeners: ((event: CoreEvent) => unknown)[] = [];

  return {
    services,
    store,
    work,
    time: createTimeline(services.clock, store),
    i18n: createI18n(store.get().live.locale),
    newId: () => uuid({ random: services.device.randomBytes(16) }),
    on: (listener) => listeners.push(listener),
    emit(event) {
      for (const listener of listeners)
        work.track((async () => listener(event))(), `event.${event.type}`);
    },
  };
}
