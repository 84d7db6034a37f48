import equal from "fast-deep-equal";

import type { Context } from "../context";
import type { Alert } from "../platform/scheduler";
import { startTone, type Tone } from "./tone";

const retryMs = 1000;

const voiceOf = ([oldest]: Alert[]) => oldest && [oldest.sound, oldest.volume];
const vibrates = (alerts: Alert[]) => alerts.some(({ vibrate }) => vibrate);

/** Makes one sound, the oldest's, for all that rings, and has the OS present them. */
export function createSounder(context: Context) {
  const { presenter, scheduler, sound, clock } = context.services;
  let alerts: Alert[] = [];
  /** Null while unknown: a process that died may have left a ring on display. */
  let presented: Alert[] | null = null;
  let tone: Tone | undefined;
  let cancelRetry: (() => void) | undefined;
  const unclaimed = new Set<string>();

  const tellOs = context.work.serial("ringing.present", async () => {
    cancelRetry?.();
    try {
      const wanted = alerts;
      if (!equal(presented, wanted)) {
        presented = null;
        await presenter.present(wanted);
        presented = wanted;
      }
      // The backstop stands down only once the app is heard, and is being kept alive.
      if (tone?.isPlaying() === false) return;
      for (const id of [...unclaimed]) {
        await scheduler.claim(id);
        unclaimed.delete(id);
      }
    } catch (error) {
      cancelRetry = clock.after(retryMs, tellOs);
      throw error;
    }
  });

  /** `dealtWith` are the ids of the entries that led here. */
  return (next: Alert[], dealtWith: string[] = []) => {
    const before = alerts;
    alerts = next;
    for (const id of dealtWith) unclaimed.add(id);
    tellOs();
    if (vibrates(before) !== vibrates(next)) sound.vibrate(vibrates(next));
    if (equal(voiceOf(before), voiceOf(next))) return;
    tone?.stop();
    tone = next[0] && startTone(context, next[0], tellOs);
  };
}
