import type { RouteInput } from "@social-clock/contract";

import { startApp } from "../../src/app/startApp";
import type { Core } from "../../src/core/core";
import type { Services } from "../../src/core/platform/services";
import type { Phone } from "../phone/phone";
import type { WorldTime } from "../phone/worldTime";
import { hasViewChanged, readAppView, readQueuedWrites } from "./appView";
import type { Sound, TraceEvent, TraceEventBody } from "./oracle/trace";

export type Recorder = ReturnType<typeof createRecorder>;

/** An alert's target is the alarm or countdown id, a colon, and the occurrence key. */
export function parseTarget(target: string) {
  const colonIndex = target.indexOf(":");
  return {
    sourceId: target.slice(0, colonIndex),
    key: target.slice(colonIndex + 1),
  };
}

export function listOsTargets(phone: Phone): string[] {
  return phone
    .armed()
    .flatMap((entry) => (entry.kind === "ring" ? entry.alert.target : []));
}

/** The rings during which the speaker played. One that is still playing ends at `now`. */
export function listSounds({ rings, speaker }: Phone, now: number): Sound[] {
  return rings
    .filter((ring) =>
      speaker.heard.some(
        ({ from, until }) => from <= ring.from && (until ?? now) >= ring.from,
      ),
    )
    .map(({ alert, by, from, until }) => ({
      ...parseTarget(alert.target),
      by,
      from,
      until: until ?? now,
    }));
}

/** The alarms that `report` declares as armed, except those that this phone's queued writes change. */
export function listReportedAlarmIds(
  core: Core,
  report: RouteInput<"putReport">,
): string[] {
  if (report.blocker) return [];
  const excludedIds = [
    ...report.held,
    ...report.unarmed,
    ...readQueuedWrites(core).map(({ targetId }) => targetId),
  ];
  return Object.values(core.store.get().groups[report.groupId]?.alarms ?? {})
    .filter(
      ({ id, revision }) =>
        revision <= report.armedThrough && !excludedIds.includes(id),
    )
    .map(({ id }) => id);
}

/** Collects the trace events of one phone. */
export function createRecorder(time: WorldTime) {
  const events: TraceEvent[] = [];
  let zone = "UTC";

  function recordEvent(event: TraceEventBody) {
    events.push({ ...event, at: time.now() });
  }

  const readView = (core: Core) => readAppView(core, zone, time.now());

  /** Starts the real app, and records its view at each OS event and each change. */
  function startObservedApp(services: Services): Core {
    const core = startApp(services);
    let isAlive = true;
    recorder.detachApp = () => (isAlive = false);

    function recordView() {
      if (isAlive && core.store.get().live.storage !== "loading")
        recordEvent({ type: "view", view: readView(core) });
    }

    core.store.subscribe(
      (state, previous) => hasViewChanged(state, previous) && recordView(),
    );
    return {
      ...core,
      handle(event) {
        zone = services.clock.zone();
        recordView();
        return core.handle(event);
      },
    };
  }

  const recorder = {
    events,
    recordEvent,
    readView,
    startObservedApp,
    /** Pending promise callbacks of a killed process still run, and must not be recorded. */
    detachApp: (): unknown => undefined,
  };
  return recorder;
}
