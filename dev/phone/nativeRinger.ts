import type { SystemEvent } from "../../src/core/platform/events";
import type { RingEntry, RingRecord } from "../../src/core/platform/scheduler";
import { lateLimitMs } from "../../src/core/ringing/rules";
import { defaultSound } from "../../src/models/Sound";
import type { Hardware, Ring } from "./hardware";
import type { Speaker } from "./speaker";

type Ringer = Exclude<Ring["by"], "app">;
export type NativeRinger = ReturnType<typeof createNativeRinger>;

const notificationSoundMs = 25_000;
/** Apple does not say when AlarmKit gives up. It runs no code of ours when it does. */
const systemRingMs = 15 * 60_000;

/** Rings that sound with no JavaScript: Android's backstop, AlarmKit, and an iOS notification. */
export function createNativeRinger(
  { data, time, wall, rings }: Hardware,
  speaker: Speaker,
  send: (event: SystemEvent) => void,
) {
  /** By entry id. A notification stays here, and can be answered, after its sound has ended. */
  const showing = new Map<
    string,
    { entry: RingEntry; ring: Ring; silence(): void }
  >();

  function record(entry: RingEntry, outcome: RingRecord["outcome"]) {
    data.records.push({
      id: `${entry.id}/${outcome}/${time.now()}`,
      payload: entry.payload,
      outcome,
      at: wall(),
    });
  }

  function end(id: string) {
    showing.get(id)?.silence();
    showing.delete(id);
  }

  function start(entry: RingEntry, by: Ringer): void {
    const { alert } = entry;
    if (by === "backstop" && wall() - entry.at >= lateLimitMs)
      return settle(entry, "missed");
    const usable =
      by !== "backstop" &&
      ("builtin" in alert.sound || speaker.canPlay(alert.sound.path));
    const source = usable ? alert.sound : { builtin: defaultSound };
    const muted = by === "notification" && data.silent;
    const playback = muted
      ? null
      : speaker.start(source, {
          volume: alert.volume,
          gain: 1,
          loop: true,
          onEnd: () => undefined,
        });
    const drawn = ({ id }: { id: string }) =>
      by === "notification" ||
      id === "dismiss" ||
      (id === "snooze" && !(by === "system" && alert.openTitle));
    const ring: Ring = {
      alert: { ...alert, buttons: alert.buttons.filter(drawn) },
      by,
      from: time.now(),
      until: null,
    };

    const cancelTimeout = {
      notification: () => time.after(notificationSoundMs, silence),
      system: () => time.after(systemRingMs, () => end(entry.id)),
      backstop: () =>
        time.after(alert.timeoutMs, () =>
          settle(entry, alert.snoozesLeft > 0 ? "snoozed" : "missed"),
        ),
    }[by]();

    function silence() {
      cancelTimeout();
      ring.until ??= time.now();
      playback?.stop();
    }

    rings.push(ring);
    showing.set(entry.id, { entry, ring, silence });
    if (by === "backstop") {
      record(entry, "sounded");
      send({ type: "changed" });
    }
  }

  function settle(entry: RingEntry, outcome: RingRecord["outcome"]) {
    end(entry.id);
    record(entry, outcome);
    if (outcome === "snoozed") {
      const alert = {
        ...entry.alert,
        snoozesLeft: entry.alert.snoozesLeft - 1,
      };
      data.entries[entry.id] = {
        entry: { ...entry, alert, at: wall() + alert.snoozeMin * 60_000 },
        armed: true,
        sounded: false,
        isNativeSnooze: true,
      };
    } else if (data.model === "ios" || data.entries[entry.id]?.isNativeSnooze) {
      delete data.entries[entry.id];
    }
    send({ type: "changed" });
  }

  return {
    start,
    end,
    endAll: () => [...showing.keys()].forEach(end),
    alerts: () => [...showing.values()].map(({ ring }) => ring.alert),
    /** False if no such ring shows. */
    press(action: string, target: string): boolean {
      const shown = [...showing.values()]
        .reverse()
        .find(({ entry }) => entry.alert.target === target);
      if (!shown) return false;
      if (shown.ring.by === "notification") {
        for (const { entry } of showing.values())
          if (entry.alert.target === target) end(entry.id);
        send({ type: "action", action, target, entry: shown.entry });
      } else {
        settle(shown.entry, action === "snooze" ? "snoozed" : "stopped");
      }
      return true;
    },
  };
}
