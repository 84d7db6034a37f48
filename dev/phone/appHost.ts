import { startApp } from "../../src/app/startApp";
import type { Core } from "../../src/core/core";
import type { SystemEvent } from "../../src/core/platform/events";
import type { Alert, Scheduler } from "../../src/core/platform/scheduler";
import type { Services } from "../../src/core/platform/services";
import { type Holder, plainServices } from "./appServices";
import { createFileSystem } from "./fileSystem";
import type { Hardware, Ring } from "./hardware";
import { type AppProcess, createProcess, type Fault } from "./process";
import { type Connect, throughRadio } from "./radio";
import type { Speaker } from "./speaker";

export interface HostOptions {
  connect: Connect;
  holder: Holder;
  /** For runs that must repeat exactly. */
  randomBytes?: (count: number) => Uint8Array;
  /** Starts a process of the app. */
  start?: (services: Services) => Core;
}

interface Running {
  process: AppProcess;
  core: Core;
  reconnect(): void;
  /** Events that the app is still handling, each of which keeps it awake. */
  tasks: number;
  hasScreens: boolean;
  staysAlive: boolean;
}

/** Starts, wakes and ends the app's process as a phone does. One woken unseen is killed as soon as it is idle. */
export function createAppHost(
  hardware: Hardware,
  speaker: Speaker,
  scheduler: () => Scheduler,
  options: HostOptions,
) {
  const { data, time, rings, changed } = hardware;
  const {
    connect,
    holder,
    start = startApp,
    randomBytes = (count) => crypto.getRandomValues(new Uint8Array(count)),
  } = options;
  const files = createFileSystem(hardware);
  const linkHandlers = new Set<(link: string) => void>();
  let running: Running | null = null;
  let presented: Ring[] = [];
  let initialLink: string | null = null;

  const isAwake = () =>
    host.foreground ||
    presented.length > 0 ||
    Boolean(running?.tasks || running?.staysAlive);
  const canRun = () => data.power === "on" && !host.broken;

  function present(alerts: Alert[]) {
    const before = presented;
    presented = alerts.map((alert) => {
      const ring = before.find((shown) => shown.alert.target === alert.target);
      return ring
        ? Object.assign(ring, { alert })
        : { alert, by: "app", from: time.now(), until: null };
    });
    for (const ring of before)
      if (!presented.includes(ring)) ring.until = time.now();
    rings.push(...presented.filter((ring) => !before.includes(ring)));
    changed();
  }

  /** Keeps the process awake until `task` is done. */
  async function keepAwake(run: Running, task: () => Promise<void>) {
    run.tasks += 1;
    run.process.thaw();
    await task();
    run.tasks -= 1;
    if (run === running && !run.hasScreens && !isAwake()) kill();
  }

  function launch(): Running {
    const process = createProcess(isAwake, (call, moment) =>
      host.fault?.(call, moment),
    );
    const plain = plainServices(hardware, process, files, holder, randomBytes);
    const { connection, reconnect } = throughRadio(
      connect({ keystore: plain.keystore, files }),
      hardware,
      process,
    );
    const windDown = () => keepAwake(run, () => run.core.work.settled());
    const core = start({
      ...plain,
      ...connection,
      scheduler: process.guard("scheduler", scheduler()),
      sound: speaker.serviceFor(process),
      presenter: process.guard<Services["presenter"]>("presenter", {
        async present(alerts) {
          present(alerts);
          if (alerts.length === 0) windDown();
        },
      }),
      background: process.guard<Services["background"]>("background", {
        async stayAlive(notice) {
          run.staysAlive = data.model === "android" && notice !== null;
          windDown();
        },
      }),
      crashReports: {
        record: (error, where) => host.crashes.push({ error, where }),
      },
      links: {
        initial: async () => initialLink,
        listen(handler) {
          linkHandlers.add(handler);
          return () => linkHandlers.delete(handler);
        },
      },
    });
    const run: Running = {
      process,
      core,
      reconnect,
      tasks: 0,
      hasScreens: false,
      staysAlive: false,
    };
    return run;
  }

  function send(event: SystemEvent) {
    if (!canRun()) return;
    const run = (running ??= launch());
    run.hasScreens ||= host.foreground;
    keepAwake(run, () => run.core.handle(event));
    changed();
  }

  function kill() {
    running?.process.kill();
    running = null;
    host.foreground = false;
    linkHandlers.clear();
    present([]);
  }

  const host = {
    foreground: false,
    /** JavaScript fails to start. */
    broken: false,
    fault: undefined as Fault | undefined,
    crashes: [] as { error: unknown; where: string }[],
    core: () => running?.core ?? null,
    alerts: () => presented.map(({ alert }) => alert),
    reconnect: () => running?.reconnect(),
    canRun,
    isAwake,
    send,
    kill,
    open(link?: string) {
      host.foreground = canRun();
      initialLink = link ?? null;
      send({ type: "foreground" });
      if (link) linkHandlers.forEach((handler) => handler(link));
    },
    leave() {
      if (!host.foreground) return;
      host.foreground = false;
      send({ type: "background" });
    },
  };
  return host;
}
